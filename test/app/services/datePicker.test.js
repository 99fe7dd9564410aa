import './support/mockDeviceLibraries';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import AndroidDatePicker from '../../../src/services/DatePicker.android';
import IosDatePicker from '../../../src/services/DatePicker.ios';

const SELECTED_DATE = new Date('2030-03-01T21:30:00');

function createProps() {
  return {
    mode: 'time',
    value: new Date('2030-03-01T09:00:00'),
    confirmLabel: 'Готово',
    cancelLabel: 'Отмена',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

test('does not reopen the Android dialog on a re-render', () => {
  render(<AndroidDatePicker {...createProps()} />);

  screen.rerender(<AndroidDatePicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('confirms the Android dialog through the latest callback', () => {
  const props = createProps();
  render(<AndroidDatePicker {...createProps()} />);
  screen.rerender(<AndroidDatePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('closes the Android dialog on unmount', () => {
  render(<AndroidDatePicker {...createProps()} />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test.each([
  { label: 'Готово', confirmCalls: [[SELECTED_DATE]], cancelCalls: [] },
  { label: 'Отмена', confirmCalls: [], cancelCalls: [[]] },
])(
  'calls only the callback of the $label button after the iOS wheel changes',
  ({ label, confirmCalls, cancelCalls }) => {
    const props = createProps();
    render(<IosDatePicker {...props} />);

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      SELECTED_DATE,
    );
    fireEvent.press(screen.getByRole('button', { name: label }));

    expect(props.onConfirm.mock.calls).toEqual(confirmCalls);
    expect(props.onCancel.mock.calls).toEqual(cancelCalls);
  },
);
