import { View } from 'react-native';

/** A test drives it with `fireEvent(picker, 'confirm', date)` or `fireEvent(picker, 'cancel')`. */
export default function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
