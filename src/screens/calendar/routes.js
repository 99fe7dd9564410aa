import CalendarScreen from './CalendarScreen';
import CourseFormScreen from './CourseFormScreen';

export default [
  { name: 'Calendar', component: CalendarScreen },
  { name: 'CourseForm', component: CourseFormScreen },
];
