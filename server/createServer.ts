import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MAX_BODY_BYTES } from '../protocol/sync';
import { ApiError } from './apiError';
import { connectDatabase } from './database';
import { requireDeviceToken } from './http/authentication';
import { sendErrorResponse } from './http/errorResponses';
import { createLoggerOptions, type LogOptions } from './http/logging';
import type { ServerContext } from './http/serverContext';
import { MINUTE_MS } from './limits';
import type { Mailer } from './mailer';
import { migrateDatabase } from './migrations/migrateDatabase';
import { deleteExpiredRows } from './repositories/maintenance';
import { registerAccountRoutes } from './routes/accountRoutes';
import { registerDeviceRoutes } from './routes/deviceRoutes';
import { registerPublicRoutes } from './routes/publicRoutes';
import { registerSignInRoutes } from './routes/signInRoutes';
import { registerSyncRoutes } from './routes/syncRoutes';
import { registerUploadRoutes } from './routes/uploadRoutes';

export type ServerOptions = {
  databaseUrl: string;
  mailer: Mailer;
  /** Addresses whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  log: LogOptions;
  getCurrentTime: () => Date;
};

const REQUEST_TIMEOUT_MS = 30_000;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** Migrates the database and returns the server, not yet listening. `close` releases everything. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(options.log),
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
  });
  const database = connectDatabase(options.databaseUrl, (error) =>
    app.log.warn({ err: error }, 'database connection lost'),
  );
  await migrateDatabase(database).catch(async (error: unknown) => {
    await database.destroy();
    throw error;
  });

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, options.getCurrentTime()).catch((error: unknown) =>
      app.log.warn({ err: error }, 'cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.destroy();
  });

  closeConnectionsOnShutdown(app);
  registerApi(app, { database, mailer: options.mailer, getCurrentTime: options.getCurrentTime });
  return app;
}

/** Fastify closes only idle connections; one with a request in progress would be kept alive afterwards. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

function registerApi(app: FastifyInstance, context: ServerContext): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route; /openapi.json lists them');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dashcam Video Viewer backend', version: '1' },
      components: {
        securitySchemes: {
          deviceToken: { type: 'http', scheme: 'bearer' },
          uploadKey: { type: 'http', scheme: 'bearer' },
        },
      },
      security: [{ deviceToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  app.register(registerPublicRoutes, context);
  app.register(registerUploadRoutes, context);
  app.register(async (deviceScope) => {
    requireDeviceToken(deviceScope, context.database);
    deviceScope.register(registerDeviceRoutes, context);
    deviceScope.register(registerSyncRoutes, context);
    deviceScope.register(registerSignInRoutes, context);
    deviceScope.register(registerAccountRoutes, context);
  });
}
