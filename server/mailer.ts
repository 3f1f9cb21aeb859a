import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../protocol/account';

export type Mailer = { sendSignInCode(email: string, code: string): Promise<void> };

const APP_NAME = 'Dashcam Video Viewer';
const SMTP_TIMEOUT_MS = 8_000;

export function createMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: { name: APP_NAME, address: senderAddress },
        to: { name: '', address: email },
        subject: `${code} is your ${APP_NAME} code`,
        text: [
          `Your sign-in code is ${code}.`,
          `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
