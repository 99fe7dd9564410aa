import nodemailer from 'nodemailer';
import { translateText } from './translation.js';

const SMTP_TIMEOUT_MS = 8000;

/** An SMTP server's reply may quote the recipient, so only its codes are kept. */
class MailError extends Error {
  constructor({ code, responseCode, command }) {
    super(`SMTP delivery failed: code=${code} responseCode=${responseCode}`);
    this.isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  }
}

export function createMailer({ smtpUrl, mailFrom }) {
  const transportUrl = new URL(smtpUrl);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    transportUrl.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(transportUrl.href, {
    from: mailFrom,
  });

  return {
    /** Sends the plain-text mail `mail.<template>` of server/locales. */
    async sendMail({ email, language, template, parameters }) {
      const body = translateText(language, `mail.${template}.text`, parameters);

      try {
        await transport.sendMail({
          to: { name: '', address: email },
          subject: translateText(
            language,
            `mail.${template}.subject`,
            parameters,
          ),
          text: `${body}\n\n${translateText(language, 'mail.signature')}\n`,
        });
      } catch (error) {
        throw new MailError(error);
      }
    },
  };
}
