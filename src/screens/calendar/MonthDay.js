import DayButton from './DayButton';

/** The `dayComponent` of react-native-calendars. `marking` is absent for one render after the month changes. */
export default function MonthDay({ date, marking, onPress }) {
  return (
    <DayButton
      date={date.dateString}
      status="empty"
      {...marking}
      onPress={() => onPress(date)}
    />
  );
}
