import { randomUUID } from 'node:crypto';
import { getNextOrderStatus } from '@calendula/domain/orderStatus.js';
import { DEFAULT_LANGUAGE } from '@calendula/domain/schemas/users.js';
import express from 'express';
import { openSession } from '../../../../server/src/features/auth/sessions.js';
import { findOrder } from '../../../../server/src/features/orders/readQueries.js';
import { createErrorHandler } from '../../../../server/src/platform/errorResponses.js';
import { assertFound } from '../../../../server/src/platform/errors.js';

const MAX_CODE_COUNT = 3;

function forwardResponse(response, { status, body }) {
  response.status(status).json(body);
}

export function createPanelApi({ server, mailbox, testLogins, staffApi }) {
  const { context } = server;
  const app = express();
  app.use(express.json());

  app.get('/codes', (request, response) => {
    const codes = mailbox.messages
      .map(({ to, code }, index) => ({ id: index, email: to, code }))
      .filter(({ code }) => code);

    response.json({ items: codes.slice(-MAX_CODE_COUNT).reverse() });
  });

  app.get('/logins', (request, response) => {
    response.json({ items: testLogins, consoleUrl: `${server.url}/console/` });
  });

  app.post('/sessions', async ({ body }, response) => {
    const { email } = assertFound(
      testLogins.find(login => login.email === body?.email),
      'NOT_FOUND',
    );

    response.json(
      await openSession(context, { email, language: DEFAULT_LANGUAGE }),
    );
  });

  app.get('/orders', async (request, response) => {
    forwardResponse(
      response,
      await staffApi.get('/staff/orders?active=true&sort=newest&limit=100'),
    );
  });

  app.post('/orders/:id/advance', async ({ params }, response) => {
    // The staff routes never reveal the pickup code that completion needs.
    const order = assertFound(
      await findOrder(context.pool, params.id),
      'ORDER_NOT_FOUND',
    );
    const change = {
      status: getNextOrderStatus(order),
      pickupCode: order.pickupCode,
    };

    forwardResponse(
      response,
      await staffApi.post(`/staff/orders/${order.id}/status`, change),
    );
  });

  app.get('/conversations', async (request, response) => {
    forwardResponse(response, await staffApi.get('/staff/chat/conversations'));
  });

  app.post(
    '/conversations/:id/messages',
    async ({ params, body }, response) => {
      const path = `/staff/chat/conversations/${encodeURIComponent(params.id)}/messages`;

      forwardResponse(
        response,
        await staffApi.post(path, { clientId: randomUUID(), text: body?.text }),
      );
    },
  );

  app.use(createErrorHandler(context.logger));
  return app;
}
