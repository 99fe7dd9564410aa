import {
  codeRequestSchema,
  codeVerificationSchema,
} from '@calendula/domain/schemas/auth.js';
import { parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { getRequestLanguage } from '../../platform/translation.js';
import { sendOneTimeCode } from '../auth/oneTimeCodes.js';
import { findUser } from '../users/queries.js';
import { sendDeletionPage } from './page.js';
import { deleteAccount } from './service.js';

export function registerAccountDeletionRoutes(app, context) {
  async function addAccountEmail(request, response, next) {
    const { email } = await findUser(context.pool, request.user.id);

    request.body = { ...request.body, email };
    next();
  }

  async function handleCodeRequest(request, response) {
    const { email } = parseInput(codeRequestSchema, request.body);
    const language = getRequestLanguage(request);

    response.json(
      await sendOneTimeCode(context, {
        email,
        purpose: 'deletion',
        language,
        ip: request.ip,
      }),
    );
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
