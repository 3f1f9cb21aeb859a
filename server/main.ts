import { once } from 'node:events';
import { parseConfig, serverConfigSchema } from './config';
import { createServer } from './createServer';
import { createMailer } from './mailer';
import { runCommand } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 20_000;

runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const app = await createServer({
    databaseUrl: config.DATABASE_URL,
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    trustedProxies: config.TRUSTED_PROXIES,
    log: { level: config.LOG_LEVEL },
    getCurrentTime: () => new Date(),
  });
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.listen({ host: config.HOST, port: config.PORT });

  await shutdownSignal;
  app.log.info('shutting down after the requests in progress');
  setTimeout(() => {
    app.log.error(`requests still in progress after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
});
