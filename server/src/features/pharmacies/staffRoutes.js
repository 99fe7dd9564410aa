import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { serialIdParamsSchema } from '@calendula/domain/schemas/common.js';
import { specialHoursInputSchema } from '@calendula/domain/schemas/pharmacies.js';
import { parseInput } from '../../platform/errors.js';
import { canAccessPharmacy, requireStaff } from '../../platform/guards.js';
import { listAllPharmacies } from './queries.js';
import { removeSpecialHours, setSpecialHours } from './service.js';
import { listSpecialHours } from './specialHoursQueries.js';

export function registerPharmacyStaffRoutes(app, context) {
  const { pool, clock } = context;
  const adminGuard = requireStaff();
  const pharmacistGuard = requireStaff('pharmacist');

  app.get('/staff/pharmacies', pharmacistGuard, async ({ staff }, response) => {
    const pharmacies = await listAllPharmacies(pool, clock.getNow());

    response.json({
      items: pharmacies.filter(({ id }) => canAccessPharmacy(staff, id)),
    });
  });

  app.get('/staff/special-hours', adminGuard, async (request, response) => {
    const today = getMoscowDate(clock.getNow());

    response.json({ items: await listSpecialHours(pool, today) });
  });

  app.put(
    '/staff/special-hours',
    adminGuard,
    async ({ body, staff }, response) => {
      const specialHours = parseInput(specialHoursInputSchema, body);

      response.json(await setSpecialHours(context, { staff, specialHours }));
    },
  );

  app.delete(
    '/staff/special-hours/:id',
    adminGuard,
    async ({ params, staff }, response) => {
      const { id } = parseInput(serialIdParamsSchema, params);

      response.json(await removeSpecialHours(context, { staff, id }));
    },
  );
}
