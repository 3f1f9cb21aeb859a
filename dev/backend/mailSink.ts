import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { recipient: string; subject: string; text: string };

export type MailSink = {
  smtpUrl: string;
  /** A plain-text page that lists the mails, newest first. */
  mailUrl: string;
  receivedMails: readonly ReceivedMail[];
  close: () => Promise<void>;
};

function formatMailList(mails: readonly ReceivedMail[]): string {
  if (mails.length === 0) return 'No mail yet. Ask for a sign-in code in Settings, then reload this page.\n';
  return mails
    .map(({ recipient, subject, text }) => `To: ${recipient}\nSubject: ${subject}\n\n${text}`)
    .reverse()
    .join(`\n${'-'.repeat(72)}\n\n`);
}

/** An SMTP server on loopback that delivers nothing. It accepts a mail after `onMail` has resolved. */
export async function startMailSink(onMail?: (mail: ReceivedMail) => Promise<void>): Promise<MailSink> {
  const receivedMails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => {
          const mail = { recipient: session.envelope.rcptTo[0]?.address ?? '', subject, text };
          receivedMails.push(mail);
          return onMail?.(mail);
        })
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail sink: ${error.message}`));
  const smtpListener = smtpServer.listen(0, '127.0.0.1');
  await once(smtpListener, 'listening');

  const pageServer = Fastify({ forceCloseConnections: true });
  pageServer.get('/', async () => formatMailList(receivedMails));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpListener.address() as AddressInfo).port}`,
    mailUrl: await pageServer.listen({ host: '127.0.0.1', port: 0 }),
    receivedMails,
    async close() {
      await Promise.all([pageServer.close(), new Promise<void>((resolve) => smtpServer.close(resolve))]);
    },
  };
}

/** Returns the sign-in code of the latest mail to `recipient`. */
export function findSignInCode(mails: readonly ReceivedMail[], recipient: string): string {
  const code = /\b\d{6}\b/.exec(mails.findLast((mail) => mail.recipient === recipient)?.text ?? '')?.[0];
  if (!code) throw new Error(`No mail with a sign-in code was sent to ${recipient}`);
  return code;
}
