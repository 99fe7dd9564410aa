import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import Notice from '../../components/view/Notice';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import CourseList from './CourseList';
import DayDoses from './DayDoses';
import ReminderNotices from './ReminderNotices';
import useCourseSync from './useCourseSync';

export default function CalendarContent({ view }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { error, startSync } = useCourseSync();

  return (
    <ScreenScrollView onRefresh={startSync}>
      <ReminderNotices />
      <DayDoses view={view} />
      <CourseList courses={view.calendar.courses} today={view.today} />
      {error && (
        <Notice
          tone="error"
          title={t('calendar.syncFailed')}
          message={error.message}
          action={{ label: t('common.retry'), onPress: startSync }}
        />
      )}
      {!isSignedIn && (
        <ListCard>
          <ListRow
            icon="cloud-upload-outline"
            title={t('calendar.guest.title')}
            subtitle={t('calendar.guest.subtitle')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </ListCard>
      )}
    </ScreenScrollView>
  );
}
