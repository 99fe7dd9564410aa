import { codeRequestSchema } from '@calendula/domain/schemas/auth.js';
import { parseInput } from '../../platform/errors.js';
import { getRequestLanguage } from '../../platform/translation.js';
import { sendOneTimeCode } from './oneTimeCodes.js';

/** Returns a handler that mails a code for `purpose` to the body's `email`. */
export function createCodeRequestHandler(context, purpose) {
  return async function handleCodeRequest(request, response) {
    const { email } = parseInput(codeRequestSchema, request.body);
    const language = getRequestLanguage(request);

    response.json(
      await sendOneTimeCode(context, {
        email,
        purpose,
        language,
        ip: request.ip,
      }),
    );
  };
}
