import { courseSyncRequestSchema } from '@calendula/domain/schemas/courses.js';
import { parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { syncCourses } from './service.js';

export function registerCourseRoutes(app, context) {
  app.post('/courses/sync', requireUser, async ({ user, body }, response) => {
    const changes = parseInput(courseSyncRequestSchema, body);

    response.json(await syncCourses(context, { userId: user.id, ...changes }));
  });
}
