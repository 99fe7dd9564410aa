import { AppState } from 'react-native';
import { appState } from '../../../src/services/appState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the %s state as %s', (state, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
