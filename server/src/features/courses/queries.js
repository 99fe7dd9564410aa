import { queryRow, queryRows } from '../../platform/database.js';

const LOCAL_DATE_TIME_FORMAT = `'YYYY-MM-DD"T"HH24:MI'`;
const UTC_TIME_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** A deletion is final. Otherwise the later `updatedAt` wins, and one after `now` counts as `now`. */
export async function upsertCourses(client, { userId, courses, now }) {
  await queryRows(
    client,
    `INSERT INTO courses (user_id, id, product_id, title, dose, times_of_day, start_date, days,
                          past_schedules, deleted_at, updated_at)
     SELECT DISTINCT ON (sent.id)
            $1::uuid, sent.id, (SELECT id FROM products WHERE id = sent."productId"),
            title, dose, "timesOfDay", "startDate", days,
            "pastSchedules", "deletedAt", least("updatedAt", $3)
     FROM jsonb_to_recordset($2) AS sent (
       id text, "productId" integer, title text, dose text, "timesOfDay" text[], "startDate" date,
       days integer, "pastSchedules" jsonb, "deletedAt" timestamp, "updatedAt" timestamptz
     )
     ORDER BY sent.id, "deletedAt" NULLS LAST, "updatedAt" DESC
     ON CONFLICT (user_id, id) DO UPDATE
     SET product_id = excluded.product_id, title = excluded.title, dose = excluded.dose,
         times_of_day = excluded.times_of_day, start_date = excluded.start_date,
         days = excluded.days, past_schedules = excluded.past_schedules,
         deleted_at = excluded.deleted_at, updated_at = excluded.updated_at
     WHERE courses.deleted_at IS NULL
       AND (excluded.deleted_at IS NOT NULL OR excluded.updated_at >= courses.updated_at)`,
    [userId, JSON.stringify(courses), now],
  );
}

export async function renewCourseRevisions(client, { userId, courseIds }) {
  await queryRows(
    client,
    `UPDATE courses
     SET revision = DEFAULT
     WHERE user_id = $1 AND id = ANY ($2)`,
    [userId, courseIds],
  );
}

export async function countCourses(client, userId) {
  const { count } = await queryRow(
    client,
    'SELECT count(*) FROM courses WHERE user_id = $1',
    [userId],
  );

  return count;
}

/**
 * The later `updatedAt` wins, and one after `now` counts as `now`. A row that wins against
 * the sent event takes a new revision too. An event of an unknown course is ignored.
 */
export async function upsertDoseEvents(client, { userId, doseEvents, now }) {
  await queryRows(
    client,
    `INSERT INTO dose_events AS stored (user_id, course_id, scheduled_at, state, updated_at)
     SELECT DISTINCT ON ("courseId", "scheduledAt")
            courses.user_id, "courseId", "scheduledAt", state, least("updatedAt", $3)
     FROM jsonb_to_recordset($2) AS sent (
       "courseId" text, "scheduledAt" timestamp, state text, "updatedAt" timestamptz
     )
     JOIN courses ON courses.user_id = $1 AND courses.id = sent."courseId"
     ORDER BY "courseId", "scheduledAt", "updatedAt" DESC
     ON CONFLICT (user_id, course_id, scheduled_at) DO UPDATE
     SET state = CASE WHEN excluded.updated_at >= stored.updated_at
                      THEN excluded.state ELSE stored.state END,
         updated_at = greatest(excluded.updated_at, stored.updated_at),
         revision = excluded.revision`,
    [userId, JSON.stringify(doseEvents), now],
  );
}

/** Returns `{revision, course, doseEvent}` rows with one of the two set. One statement reads one snapshot. */
export function listChanges(client, { userId, cursor, limit }) {
  return queryRows(
    client,
    `(SELECT revision,
             json_build_object(
               'id', id, 'userId', user_id, 'productId', product_id::text,
               'product', (SELECT json_build_object('form', form, 'images', images)
                           FROM products WHERE products.id = product_id),
               'title', title, 'dose', dose, 'timesOfDay', times_of_day,
               'startDate', start_date, 'days', days, 'pastSchedules', past_schedules,
               'deletedAt', to_char(deleted_at, ${LOCAL_DATE_TIME_FORMAT}),
               'updatedAt', to_char(updated_at AT TIME ZONE 'UTC', ${UTC_TIME_FORMAT})
             ) AS course,
             NULL::json AS "doseEvent"
      FROM courses
      WHERE user_id = $1 AND revision > $2)
     UNION ALL
     (SELECT revision,
             NULL,
             json_build_object(
               'courseId', course_id, 'state', state,
               'scheduledAt', to_char(scheduled_at, ${LOCAL_DATE_TIME_FORMAT}),
               'updatedAt', to_char(updated_at AT TIME ZONE 'UTC', ${UTC_TIME_FORMAT})
             )
      FROM dose_events
      WHERE user_id = $1 AND revision > $2
      ORDER BY revision
      LIMIT $3)
     ORDER BY revision
     LIMIT $3`,
    [userId, cursor, limit],
  );
}
