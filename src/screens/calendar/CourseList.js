import { getEndDate } from '@calendula/domain/courses.js';
import { countDaysBetween } from '@calendula/domain/moscowTime.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/view/Button';
import ListCard from '../../components/view/ListCard';
import SectionHeader from '../../components/view/SectionHeader';
import CourseRow from './CourseRow';

const COLLAPSED_FINISHED_COUNT = 2;

/** Current courses, the one that ends first on top, then the finished ones, latest first. */
export default function CourseList({ courses, today }) {
  const { t } = useTranslation();
  const [maxFinishedCount, setMaxFinishedCount] = useState(
    COLLAPSED_FINISHED_COUNT,
  );

  const sortedCourses = courses
    .filter(course => !course.deletedAt)
    .sort((first, second) =>
      countDaysBetween(getEndDate(second), getEndDate(first)),
    );
  const isFinished = course => getEndDate(course) < today;
  const visibleCourses = [
    ...sortedCourses.filter(course => !isFinished(course)),
    ...sortedCourses.filter(isFinished).reverse().slice(0, maxFinishedCount),
  ];

  if (sortedCourses.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('calendar.courses.title')} />
      <ListCard>
        {visibleCourses.map(course => (
          <CourseRow key={course.id} course={course} today={today} />
        ))}
        {visibleCourses.length < sortedCourses.length && (
          <Button
            variant="text"
            size="small"
            label={t('calendar.courses.showFinished')}
            onPress={() => setMaxFinishedCount(Infinity)}
          />
        )}
      </ListCard>
    </>
  );
}
