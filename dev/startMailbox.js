import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

async function startSmtpServer(port, receiveMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      receiveMail(stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', error =>
    console.warn(`Mailbox connection failed: ${error.message}`),
  );
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  return smtpServer;
}

/** Starts a loopback SMTP server that keeps each mail as `{to, subject, text, html, code}`. */
export async function startMailbox({ port = 0, onMessage } = {}) {
  const messages = [];

  async function receiveMail(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const message = {
      to: session.envelope.rcptTo[0].address,
      subject,
      text,
      html,
      code: /: (\d{6})\n/.exec(text)?.[1],
    };

    messages.push(message);
    onMessage?.(message);
  }

  let smtpServer = await startSmtpServer(port, receiveMail);
  const assignedPort = smtpServer.server.address().port;

  return {
    url: `smtp://127.0.0.1:${assignedPort}`,
    messages,
    listMessages: email => messages.filter(message => message.to === email),
    getLatestCode: email =>
      messages.findLast(message => message.to === email && message.code)?.code,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
    async reopen() {
      smtpServer = await startSmtpServer(assignedPort, receiveMail);
    },
  };
}
