import { joinDateTime } from '@calendula/domain/localTime.js';
import {
  createApiClient,
  getSuccessBody,
} from '../../../dev/createApiClient.js';
import { buildCourse, buildDoseEvent } from '../calendarData.js';

/** Syncs as another device of `customer` would, and returns the response body. */
export async function syncTestCourses(server, { customer, ...body }) {
  const api = createApiClient(server.url, customer.accessToken);

  return getSuccessBody(await api.post('/courses/sync', body));
}

/** Stores a course whose first dose is taken, and returns the course. */
export async function createTestCourse(server, { customer, ...fields }) {
  const course = buildCourse(fields);
  const doseEvent = buildDoseEvent({
    courseId: course.id,
    scheduledAt: joinDateTime(course.startDate, course.timesOfDay[0]),
  });

  await syncTestCourses(server, {
    customer,
    courses: [course],
    doseEvents: [doseEvent],
  });
  return course;
}
