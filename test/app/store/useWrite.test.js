import { createClientError } from '@calendula/domain/client/apiErrors.js';
import { act, renderHook } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import useWrite from '../../../src/hooks/useWrite';

const REJECTION = {
  code: 'COUPON_USED',
  message: 'Купон уже использован',
  details: null,
  status: 422,
};

const showToast = jest.spyOn(Toast, 'show');

function renderWrite(sendWrite, options) {
  const [runWrite] = renderHook(() => useWrite(sendWrite, options)).result
    .current;

  return runWrite;
}

function getToast() {
  return showToast.mock.lastCall[0].props;
}

beforeEach(() => showToast.mockClear());

test('Retry repeats a failed write with the same arguments', async () => {
  const sendWrite = jest
    .fn()
    .mockResolvedValueOnce({ error: createClientError('NETWORK_ERROR') })
    .mockResolvedValueOnce({ data: 'saved' });
  const onSuccess = jest.fn();
  const runWrite = renderWrite(sendWrite, { onSuccess });
  await act(() => runWrite('order-1'));

  await act(() => getToast().action.onPress());

  expect(onSuccess.mock.calls).toEqual([['saved', 'order-1']]);
});

test("shows the server's message without Retry on a 4xx", async () => {
  const runWrite = renderWrite(async () => ({ error: REJECTION }));

  await act(() => runWrite());

  expect(getToast()).toMatchObject({
    message: 'Купон уже использован',
    action: undefined,
  });
});

test('shows no toast for an error that the screen has shown', async () => {
  const runWrite = renderWrite(async () => ({ error: REJECTION }), {
    onError: () => true,
  });

  await act(() => runWrite());

  expect(showToast).not.toHaveBeenCalled();
});

test('ignores a second tap while the write is pending', async () => {
  const sendWrite = jest.fn(async () => ({ data: null }));
  const runWrite = renderWrite(sendWrite);

  await act(() => Promise.all([runWrite(), runWrite()]));

  expect(sendWrite).toHaveBeenCalledTimes(1);
});
