import { accountSchema, uploadKeyResponseSchema } from '../../protocol/account';
import { snapshotListSchema, snapshotRangeSchema } from '../../protocol/snapshots';
import { ApiError } from '../apiError';
import { getAccountId, getDevice } from '../http/authentication';
import { EMPTY_RESPONSES, ERROR_RESPONSES } from '../http/errorResponses';
import { enforceRateLimits } from '../http/rateLimiting';
import type { RoutePlugin } from '../http/serverContext';
import { getAccount, replaceUploadKey, revokeUploadKey, signOutDevice } from '../repositories/accounts';
import { listSnapshots } from '../repositories/snapshots';

export const registerAccountRoutes: RoutePlugin = async (app, context) => {
  const { database, getCurrentTime } = context;

  app.addHook('onRequest', (request) =>
    enforceRateLimits(context, request, 'useAccount', { device: getDevice(request).id }),
  );

  app.delete(
    '/v1/session',
    { schema: { summary: 'Sign this device out', response: EMPTY_RESPONSES } },
    async (request, reply) => {
      await signOutDevice(database, getDevice(request).id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/v1/account',
    {
      schema: {
        summary: 'Read the access and upload status',
        response: { 200: accountSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => getAccount(database, getAccountId(request), getCurrentTime()),
  );

  app.post(
    '/v1/account/upload-key',
    {
      schema: {
        summary: 'Replace the upload key',
        response: { 200: uploadKeyResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => ({
      uploadKey: await replaceUploadKey(database, getAccountId(request), getCurrentTime()),
    }),
  );

  app.delete(
    '/v1/account/upload-key',
    { schema: { summary: 'Revoke the upload key', response: EMPTY_RESPONSES } },
    async (request, reply) => {
      await revokeUploadKey(database, getAccountId(request));
      return reply.status(204).send();
    },
  );

  app.get(
    '/v1/snapshots',
    {
      schema: {
        summary: 'List the snapshots of a time range',
        querystring: snapshotRangeSchema,
        response: { 200: snapshotListSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const accountId = getAccountId(request);
      const { accessStatus, accessEndsAt } = await getAccount(database, accountId, getCurrentTime());
      if (accessStatus === 'ended') {
        throw new ApiError('trial_ended', `Access ended at ${new Date(accessEndsAt).toISOString()}`);
      }
      const { from, to } = request.query;
      return { snapshots: await listSnapshots(database, accountId, new Date(from), new Date(to)) };
    },
  );
};
