import { requireStaff } from '../../platform/guards.js';

export function registerAuthStaffRoutes(app) {
  app.get(
    '/staff/me',
    requireStaff('pharmacist', 'pos'),
    ({ staff }, response) => {
      response.json(staff);
    },
  );
}
