import {
  dataDeletionQuerySchema,
  enableSyncRequestSchema,
  linkedDeviceListSchema,
  linkedDeviceParamsSchema,
  pairingCodeResponseSchema,
  pairingRequestSchema,
} from '../../protocol/devices';
import { getAccountId, getDevice, getLinkedDevice } from '../http/authentication';
import { EMPTY_RESPONSES, ERROR_RESPONSES } from '../http/errorResponses';
import { enforceRateLimits } from '../http/rateLimiting';
import type { RoutePlugin } from '../http/serverContext';
import { deleteAccountData } from '../repositories/accounts';
import { createPairingCode, redeemPairingCode } from '../repositories/pairing';
import { deleteGroupOfDevice, enableSync, listGroupDevices, unlinkDevice } from '../repositories/syncGroups';

export const registerDeviceRoutes: RoutePlugin = async (app, context) => {
  const { database, getCurrentTime } = context;

  app.addHook('onRequest', (request) =>
    enforceRateLimits(context, request, 'manageDevices', { device: getDevice(request).id }),
  );

  app.put(
    '/v1/sync',
    {
      schema: {
        summary: 'Enable sync for this device',
        body: enableSyncRequestSchema,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      await enableSync(database, getDevice(request).id, request.body.deviceName, getCurrentTime());
      return reply.status(204).send();
    },
  );

  app.post(
    '/v1/sync/pairing-code',
    {
      schema: {
        summary: 'Create a pairing code',
        response: { 200: pairingCodeResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => ({
      code: await createPairingCode(database, getLinkedDevice(request).id, getCurrentTime()),
    }),
  );

  app.post(
    '/v1/sync/devices',
    {
      schema: {
        summary: 'Link this device with a pairing code',
        body: pairingRequestSchema,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      const { id } = getLinkedDevice(request);
      await enforceRateLimits(context, request, 'redeemPairingCode', { device: id });
      await redeemPairingCode(database, id, request.body.code, getCurrentTime());
      return reply.status(204).send();
    },
  );

  app.get(
    '/v1/sync/devices',
    {
      schema: {
        summary: 'List the linked devices',
        response: { 200: linkedDeviceListSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { id, groupId } = getLinkedDevice(request);
      const devices = await listGroupDevices(database, groupId);
      return { devices: devices.map((device) => ({ ...device, isCurrent: device.id === id })) };
    },
  );

  app.delete(
    '/v1/sync/devices/:id',
    { schema: { summary: 'Unlink a device', params: linkedDeviceParamsSchema, response: EMPTY_RESPONSES } },
    async (request, reply) => {
      await unlinkDevice(database, getDevice(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/v1/data',
    {
      schema: {
        summary: 'Delete the synced records and links, and optionally the snapshots and upload key',
        querystring: dataDeletionQuerySchema,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      // The app names what the user confirmed, because its sign-in state can differ from the server's.
      const accountId = request.query.scope === 'all' ? getAccountId(request) : null;
      await deleteGroupOfDevice(database, getDevice(request).id);
      if (accountId !== null) await deleteAccountData(database, accountId);
      return reply.status(204).send();
    },
  );
};
