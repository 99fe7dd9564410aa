import {
  codeVerificationSchema,
  refreshRequestSchema,
} from '@calendula/domain/schemas/auth.js';
import { parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { getRequestLanguage } from '../../platform/translation.js';
import { createAuthenticator } from './authentication.js';
import { createCodeRequestHandler } from './requests.js';
import { refreshSession, signIn, signOut } from './sessions.js';

export function registerAuthRoutes(app, context) {
  app.post('/auth/request-code', createCodeRequestHandler(context, 'signIn'));

  app.post('/auth/verify', async (request, response) => {
    const { email, code } = parseInput(codeVerificationSchema, request.body);
    const language = getRequestLanguage(request);

    response.json(
      await signIn(context, { email, code, language, ip: request.ip }),
    );
  });

  app.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);

    response.json(await refreshSession(context, refreshToken));
  });

  // After the routes above, which must work when the request carries an expired token.
  app.use(createAuthenticator(context));

  app.post('/auth/sign-out', requireUser, async ({ user }, response) => {
    await signOut(context, user.sessionId);
    response.json({});
  });
}
