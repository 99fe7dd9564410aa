import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { getLocalDate } from '@calendula/domain/localTime.js';
import {
  MAX_COURSE_TITLE_LENGTH,
  courseFieldsSchema,
} from '@calendula/domain/schemas/courses.js';
import { nanoid } from '@reduxjs/toolkit';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import useServices from '../../hooks/useServices';
import { selectAreDoseRemindersEnabled } from '../../redux/slices/settingsSlice';
import { saveCourse } from '../../redux/thunks/courseThunks';
import { DEFAULT_DAY_COUNT, TIME_PRESETS } from './coursePresets';

export const daysTextSchema = z
  .string()
  .transform(Number)
  .pipe(courseFieldsSchema.shape.days);

const formSchema = courseFieldsSchema.extend({ days: daysTextSchema });

function createInitialValues({ course, product, today }) {
  return {
    title:
      course?.title ?? product?.name.slice(0, MAX_COURSE_TITLE_LENGTH) ?? '',
    dose: course?.dose ?? '',
    timesOfDay: course?.timesOfDay ?? TIME_PRESETS[0],
    startDate: course?.startDate ?? today,
    days: String(course?.days ?? DEFAULT_DAY_COUNT),
  };
}

/** Edits `course`, or without it creates one, for `product` if that is given. */
export default function useCourseForm({ course, product }) {
  const dispatch = useDispatch();
  const { clock, notifications } = useServices();
  const areRemindersEnabled = useSelector(selectAreDoseRemindersEnabled);
  const [isSaved, setIsSaved] = useState(false);
  // One id per form, so that a double tap on Save creates one course.
  const [id] = useState(() => course?.id ?? nanoid());
  const today = getLocalDate(clock.getNow());

  async function handleSubmit(values) {
    dispatch(saveCourse({ id, product, ...formSchema.parse(values) }));

    if (
      areRemindersEnabled &&
      (await notifications.getPermissionStatus()) === 'undetermined'
    ) {
      await notifications.requestPermission();
    }
    setIsSaved(true);
  }

  const form = useFormik({
    initialValues: createInitialValues({ course, product, today }),
    validate: createFormValidator(formSchema),
    onSubmit: handleSubmit,
  });
  const { startDate } = form.values;

  return {
    form,
    isSaved,
    futureStartDate: startDate > today ? startDate : undefined,
  };
}
