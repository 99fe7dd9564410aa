import { getLocalDate } from '@calendula/domain/localTime.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/view/Button';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import StickyFooter from '../../components/view/StickyFooter';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import useNow from '../../hooks/useNow';
import { selectCalendar } from '../../redux/slices/coursesSlice';
import CalendarContent from './CalendarContent';
import EmptyCalendar from './EmptyCalendar';
import WeekStrip from './WeekStrip';

/** Without the `date` parameter it shows today, also after midnight and when a reminder opens it. */
export default function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const calendar = useSelector(selectCalendar);
  const now = useNow();

  const today = getLocalDate(now);
  const view = {
    calendar,
    now,
    today,
    selectedDate: route.params?.date ?? today,
  };
  const hasCourses = calendar.courses.length > 0;

  function handleSelect(date) {
    navigation.setParams({ date: date === today ? undefined : date });
  }

  return (
    <Screen
      offlineMessage={t('calendar.offline')}
      header={
        <ScreenHeader
          title={t(isNarrow ? 'home.shortcuts.calendar' : 'calendar.title')}
        >
          {hasCourses && <WeekStrip view={view} onSelect={handleSelect} />}
        </ScreenHeader>
      }
      footer={
        <StickyFooter>
          <Button
            icon="plus"
            label={t('calendar.addCourse')}
            onPress={() => navigation.navigate('CourseForm')}
          />
        </StickyFooter>
      }
    >
      {hasCourses ? <CalendarContent view={view} /> : <EmptyCalendar />}
    </Screen>
  );
}
