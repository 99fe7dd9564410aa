import { codeVerificationSchema } from '@calendula/domain/schemas/auth.js';
import { parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { createCodeRequestHandler } from '../auth/requests.js';
import { getUser } from '../users/service.js';
import { sendDeletionPage } from './page.js';
import { deleteAccount } from './service.js';

export function registerAccountDeletionRoutes(app, context) {
  const handleCodeRequest = createCodeRequestHandler(context, 'deletion');

  async function addAccountEmail(request, response, next) {
    const { email } = await getUser(context.pool, request.user.id);

    request.body = { ...request.body, email };
    next();
  }

  async function handleConfirmation(request, response) {
    const { email, code } = parseInput(codeVerificationSchema, request.body);

    await deleteAccount(context, { email, code, ip: request.ip });
    response.json({});
  }

  app.post(
    '/me/delete-request',
    requireUser,
    addAccountEmail,
    handleCodeRequest,
  );
  app.post(
    '/me/delete-confirm',
    requireUser,
    addAccountEmail,
    handleConfirmation,
  );

  // The same request from a browser, where the mailed code alone proves who asks.
  app.get('/delete-account', sendDeletionPage);
  app.post('/delete-account/request', handleCodeRequest);
  app.post('/delete-account/confirm', handleConfirmation);
}
