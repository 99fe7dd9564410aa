import { stockUpdateSchema } from '@calendula/domain/schemas/stock.js';
import { parseInput } from '../../platform/errors.js';
import { requireStaff } from '../../platform/guards.js';
import { updateStock } from './service.js';

export function registerStockStaffRoutes(app, context) {
  app.put(
    '/staff/stock',
    requireStaff('pharmacist'),
    async (request, response) => {
      const { items } = parseInput(stockUpdateSchema, request.body);

      response.json({
        items: await updateStock(context, { staff: request.staff, items }),
      });
    },
  );
}
