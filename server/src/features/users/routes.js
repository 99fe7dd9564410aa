import { uuidParamsSchema } from '@calendula/domain/schemas/common.js';
import {
  addressInputSchema,
  addressUpdateSchema,
  userUpdateSchema,
} from '@calendula/domain/schemas/users.js';
import { assertFound, parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { deleteAddress, listAddresses } from './addressQueries.js';
import { createPrivacyPageHandler } from './privacyPage.js';
import {
  addAddress,
  changeAddress,
  getUser,
  updateProfile,
} from './service.js';

export function registerUserRoutes(app, context) {
  const { pool } = context;

  app.get('/privacy', createPrivacyPageHandler(context.config));

  app.get('/me', requireUser, async ({ user }, response) => {
    response.json(await getUser(pool, user.id));
  });

  app.patch('/me', requireUser, async ({ user, body }, response) => {
    const changes = parseInput(userUpdateSchema, body);

    response.json(await updateProfile(context, { userId: user.id, changes }));
  });

  app.get('/me/addresses', requireUser, async ({ user }, response) => {
    response.json({ items: await listAddresses(pool, user.id) });
  });

  app.post('/me/addresses', requireUser, async ({ user, body }, response) => {
    const address = parseInput(addressInputSchema, body);

    response
      .status(201)
      .json(await addAddress(context, { userId: user.id, address }));
  });

  app.patch('/me/addresses/:id', requireUser, async (request, response) => {
    const { id: addressId } = parseInput(uuidParamsSchema, request.params);
    const changes = parseInput(addressUpdateSchema, request.body);

    response.json(
      await changeAddress(context, {
        userId: request.user.id,
        addressId,
        changes,
      }),
    );
  });

  app.delete('/me/addresses/:id', requireUser, async (request, response) => {
    const { id: addressId } = parseInput(uuidParamsSchema, request.params);
    const address = await deleteAddress(pool, {
      userId: request.user.id,
      addressId,
    });

    response.json(assertFound(address, 'ADDRESS_NOT_FOUND'));
  });
}
