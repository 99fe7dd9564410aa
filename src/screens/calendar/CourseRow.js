import {
  formatDayMonth,
  formatFullDate,
} from '@calendula/domain/client/formatDate.js';
import { getCourseProgress, getEndDate } from '@calendula/domain/courses.js';
import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import ProgressBar from '../../components/view/ProgressBar';
import { spacing } from '../../styles/layout';
import OrderAgainButton from './OrderAgainButton';

function formatCourseDate(date, today) {
  return moment(date).isSame(today, 'year')
    ? formatDayMonth(date)
    : formatFullDate(date);
}

export default function CourseRow({ course, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, dayNumber } = getCourseProgress(course, today);

  const progress = t(`calendar.courses.progress.${status}`, {
    dayNumber,
    days: course.days,
    startDate: formatCourseDate(course.startDate, today),
  });
  const schedule = [
    t('calendar.courses.frequency', { count: course.timesOfDay.length }),
    t('calendar.courses.until', {
      date: formatCourseDate(getEndDate(course), today),
    }),
  ].join(' · ');

  return (
    <View style={styles.course}>
      <View style={styles.row}>
        <AppText variant="subtitle" numberOfLines={3} style={styles.title}>
          {course.title}
        </AppText>
        <AppText
          weight="bold"
          color={status === 'finished' ? 'success' : 'text'}
        >
          {progress}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {schedule}
      </AppText>
      <ProgressBar
        progress={dayNumber / course.days}
        label={course.title}
        style={styles.bar}
      />
      <View style={styles.row}>
        <Button
          variant="text"
          size="small"
          icon="pencil-outline"
          label={t('calendar.courses.edit')}
          aria-label={`${t('calendar.courses.edit')}: ${course.title}`}
          onPress={() =>
            navigation.navigate('CourseForm', { courseId: course.id })
          }
        />
        {course.productId !== null && <OrderAgainButton course={course} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  course: { gap: spacing.xxs, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  bar: { marginTop: spacing.xs },
});
