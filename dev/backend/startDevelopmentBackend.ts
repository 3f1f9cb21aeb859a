import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createServer } from '../../server/createServer';
import { connectDatabase } from '../../server/database';
import { createMailer } from '../../server/mailer';
import { createDatabaseIfAbsent } from './databases';
import { startMailSink, type ReceivedMail } from './mailSink';
import { loadSampleSnapshots } from './sampleSnapshots';

type DevelopmentBackendOptions = {
  databaseUrl: string;
  /** A free port by default. */
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
  getCurrentTime?: () => Date;
};

export type DevelopmentBackend = {
  backendUrl: string;
  mailUrl: string;
  receivedMails: readonly ReceivedMail[];
  close: () => Promise<void>;
};

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * Starts the real server and a mail sink on loopback. An address that asks for a sign-in code gets
 * the sample drive's snapshots. Rejects, leaving nothing running, if PostgreSQL is unreachable.
 */
export async function startDevelopmentBackend({
  databaseUrl,
  port = 0,
  onMail,
  getCurrentTime = () => new Date(),
}: DevelopmentBackendOptions): Promise<DevelopmentBackend> {
  await createDatabaseIfAbsent(databaseUrl);

  const database = connectDatabase(databaseUrl);
  const mailSink = await startMailSink(async (mail) => {
    await loadSampleSnapshots(database, mail.recipient, getCurrentTime());
    onMail?.(mail);
  });
  let app: FastifyInstance | undefined;

  async function closeBackend(): Promise<void> {
    app?.server.closeAllConnections();
    await app?.close();
    await Promise.all([mailSink.close(), database.destroy()]);
  }

  try {
    app = await createServer({
      databaseUrl,
      mailer: createMailer(mailSink.smtpUrl, 'no-reply@example.com'),
      trustedProxies: [],
      log: { level: 'error' },
      getCurrentTime,
    });
    // Only the browser preview needs CORS.
    app.register(cors, {
      origin: LOOPBACK_ORIGIN_PATTERN,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
    const backendUrl = await app.listen({ host: '127.0.0.1', port });
    return {
      backendUrl,
      mailUrl: mailSink.mailUrl,
      receivedMails: mailSink.receivedMails,
      close: closeBackend,
    };
  } catch (error) {
    await closeBackend();
    throw error;
  }
}
