import { z } from 'zod';
import { deviceTokenResponseSchema } from '../../protocol/devices';
import { ApiError } from '../apiError';
import { ERROR_RESPONSES } from '../http/errorResponses';
import { enforceRateLimits } from '../http/rateLimiting';
import type { RoutePlugin } from '../http/serverContext';
import { registerDevice } from '../repositories/devices';
import { pingDatabase } from '../repositories/maintenance';

const PROBE_RESPONSES = { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSES };

export const registerPublicRoutes: RoutePlugin = async (app, context) => {
  app.get(
    '/health',
    { logLevel: 'warn', schema: { summary: 'The process runs', security: [], response: PROBE_RESPONSES } },
    async () => ({ status: 'ok' as const }),
  );

  app.get(
    '/ready',
    {
      logLevel: 'warn',
      schema: { summary: 'The database answers', security: [], response: PROBE_RESPONSES },
    },
    async (request) => {
      await pingDatabase(context.database).catch((error: unknown) => {
        request.log.warn({ err: error }, 'database is unreachable');
        throw new ApiError('unavailable', 'The database is unreachable');
      });
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  app.post(
    '/v1/devices',
    {
      schema: {
        summary: 'Register an install and get its device token',
        security: [],
        response: { 201: deviceTokenResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      await enforceRateLimits(context, request, 'registerDevice', {});
      return reply
        .status(201)
        .send({ token: await registerDevice(context.database, context.getCurrentTime()) });
    },
  );
};
