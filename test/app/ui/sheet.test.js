import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import Modal from 'react-native-modal';
import BottomSheet from '../../../src/components/modals/BottomSheet';
import Button from '../../../src/components/view/Button';
import useSheet from '../../../src/hooks/useSheet';
import '../../../src/i18n';
import { pressButton } from '../support/userActions';

function PhotoSheet({ onPick }) {
  const { sheetProps, openSheet, closeAndRun } = useSheet();

  return (
    <>
      <Button label="Фото" onPress={openSheet} />
      <BottomSheet title="Источник" {...sheetProps}>
        <Button label="Камера" onPress={() => closeAndRun(onPick)} />
      </BottomSheet>
    </>
  );
}

async function pickFromSheet(onPick) {
  render(<PhotoSheet onPick={onPick} />, { wrapper: NavigationContainer });
  await pressButton('Фото');
  await pressButton('Камера');
  await waitFor(() => expect(onPick).toHaveBeenCalled());
}

test("on iOS, calls onHidden after the native dismissal and not after the library's animation", () => {
  const onHidden = jest.fn();
  render(<BottomSheet isVisible={false} onHidden={onHidden} />);
  const { onModalHide, onDismiss } =
    screen.UNSAFE_getByType(Modal).instance.props;

  act(() => onModalHide());
  expect(onHidden).toHaveBeenCalledTimes(0);

  act(() => onDismiss());
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('does not repeat a deferred action when the sheet closes again', async () => {
  const onPick = jest.fn();
  await pickFromSheet(onPick);

  await pressButton('Фото');
  await pressButton('Закрыть');
  await waitFor(() => expect(screen.queryByText('Источник')).toBeNull());

  expect(onPick).toHaveBeenCalledTimes(1);
});
