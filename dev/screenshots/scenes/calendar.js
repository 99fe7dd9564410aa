import { createDataStates } from '../createDataStates.js';
import { fetchProduct, LONG_NAME_PRODUCT } from '../sceneData.js';
import { fillField, pressControl } from '../steps.js';

const calendar = { route: 'Calendar' };
const courseForm = { route: 'CourseForm' };

export default [
  { name: 'calendar', ...calendar },
  { name: 'calendar-scrolled', ...calendar, scrollScreens: 1 },
  { name: 'calendar-empty-guest', ...calendar, login: null },
  { name: 'calendar-denied', ...calendar, permissions: 'denied' },
  {
    name: 'calendar-month-sheet',
    ...calendar,
    steps: [({ page, t }) => page.getByLabel(t('calendar.chooseDay')).click()],
  },
  ...createDataStates('calendar', calendar),
  { name: 'course-form', ...courseForm },
  {
    name: 'course-form-long-name',
    ...courseForm,
    params: async context => ({
      product: await fetchProduct(context, LONG_NAME_PRODUCT),
    }),
  },
  {
    name: 'course-form-edit',
    ...calendar,
    steps: [pressControl('calendar.courses.edit')],
    scrollScreens: 1,
  },
  {
    name: 'course-form-delete-sheet',
    ...calendar,
    steps: [
      pressControl('calendar.courses.edit'),
      pressControl('calendar.form.delete'),
    ],
  },
  {
    name: 'course-form-invalid',
    ...courseForm,
    steps: [pressControl('calendar.form.save')],
  },
  {
    name: 'course-form-discard-sheet',
    ...courseForm,
    steps: [fillField('calendar.form.dose', '1'), pressControl('common.back')],
  },
];
