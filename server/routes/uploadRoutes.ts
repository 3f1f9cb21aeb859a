import { snapshotUploadResponseSchema, snapshotUploadSchema } from '../../protocol/snapshots';
import { ApiError } from '../apiError';
import { getBearerToken } from '../http/authentication';
import { ERROR_RESPONSES } from '../http/errorResponses';
import { enforceRateLimits } from '../http/rateLimiting';
import type { RoutePlugin } from '../http/serverContext';
import type { Database } from '../database';
import { lockAccountByUploadKey } from '../repositories/accounts';
import { storeSnapshots } from '../repositories/snapshots';

async function authenticateUploadKey(database: Database, uploadKey: string): Promise<string> {
  const account = await lockAccountByUploadKey(database, uploadKey);
  if (!account) throw new ApiError('invalid_token', 'The upload key is unknown or revoked');
  return account.id;
}

export const registerUploadRoutes: RoutePlugin = async (app, context) => {
  const { database, getCurrentTime } = context;

  app.addHook('onRequest', async (request) => {
    const account = await authenticateUploadKey(database, getBearerToken(request));
    await enforceRateLimits(context, request, 'uploadSnapshots', { account });
  });

  app.post(
    '/v1/snapshots',
    {
      schema: {
        summary: "Upload snapshots from the owner's logger",
        security: [{ uploadKey: [] }],
        body: snapshotUploadSchema,
        response: { 200: snapshotUploadResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) =>
      database.transaction().execute(async (transaction) => {
        // The key is checked again under the lock, so that no upload outlasts a deletion of the data.
        const accountId = await authenticateUploadKey(transaction, getBearerToken(request));
        return {
          storedCount: await storeSnapshots(transaction, accountId, request.body.snapshots, getCurrentTime()),
        };
      }),
  );
};
