import { serialIdParamsSchema } from '@calendula/domain/schemas/common.js';
import { productImageParamsSchema } from '@calendula/domain/schemas/products.js';
import { parseInput } from '../../platform/errors.js';
import { requireStaff } from '../../platform/guards.js';
import { processUpload } from '../../platform/uploads.js';
import { addProductImage, removeProductImage } from '../products/images.js';
import { createSearchHandler, parsePricing } from './requests.js';
import { getProduct } from './service.js';

export function registerCatalogStaffRoutes(app, context) {
  const { pool } = context;

  app.get(
    '/staff/products',
    requireStaff('pharmacist'),
    createSearchHandler(context),
  );

  app.post(
    '/staff/products/:id/images',
    requireStaff(),
    async (request, response) => {
      const { id } = parseInput(serialIdParamsSchema, request.params);
      const pricing = parsePricing(context, request);

      await processUpload(request, response, bytes =>
        addProductImage(context, {
          productId: id,
          staff: request.staff,
          bytes,
        }),
      );
      response.status(201).json(await getProduct(pool, id, pricing));
    },
  );

  app.delete(
    '/staff/products/:id/images/:fileName',
    requireStaff(),
    async (request, response) => {
      const { id, fileName } = parseInput(
        productImageParamsSchema,
        request.params,
      );
      const pricing = parsePricing(context, request);

      await removeProductImage(context, {
        productId: id,
        staff: request.staff,
        fileName,
      });
      response.json(await getProduct(pool, id, pricing));
    },
  );
}
