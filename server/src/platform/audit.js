import { queryRows } from './database.js';

/** Records who made a change. Call it in the change's transaction. */
export async function recordStaffAction(
  client,
  { staff, action, entityId = null, now },
) {
  await queryRows(
    client,
    `INSERT INTO staff_actions (staff_id, action, entity_id, created_at)
     VALUES ($1, $2, $3, $4)`,
    [staff.id, action, entityId, now],
  );
}
