import {
  linkedDeviceListSchema,
  MAX_DEVICE_NAME_LENGTH,
  pairingCodeResponseSchema,
} from '../../../protocol/devices';
import { pullResponseSchema, pushResponseSchema } from '../../../protocol/sync';
import type { Backend } from '../../services/backend';
import type { SecureStorage } from '../../services/secureStorage';
import { createBackendClient, type BackendClient } from './backendClient';

type HttpBackendOptions = { baseUrl: string; secureStorage: SecureStorage; deviceName: string };

/** `client` lets the vehicle-data adapter use the same device token. */
export type HttpBackend = Backend & { client: BackendClient };

export function createHttpBackend({ baseUrl, secureStorage, deviceName }: HttpBackendOptions): HttpBackend {
  const client = createBackendClient(baseUrl, secureStorage);
  const { requestJson, sendCommand } = client;

  return {
    client,
    enableSync: () =>
      sendCommand('v1/sync', {
        method: 'put',
        json: { deviceName: deviceName.slice(0, MAX_DEVICE_NAME_LENGTH) },
      }),
    pullRecords: (cursor) =>
      requestJson('v1/sync/records', pullResponseSchema, { searchParams: { cursor: cursor ?? undefined } }),
    async pushRecords(records) {
      const schema = pushResponseSchema.refine(({ results }) => results.length === records.length);
      return (await requestJson('v1/sync/records', schema, { method: 'post', json: { records } })).results;
    },
    createPairingCode: async () =>
      (await requestJson('v1/sync/pairing-code', pairingCodeResponseSchema, { method: 'post' })).code,
    redeemPairingCode: (code) => sendCommand('v1/sync/devices', { method: 'post', json: { code } }),
    listLinkedDevices: async () => (await requestJson('v1/sync/devices', linkedDeviceListSchema)).devices,
    unlinkDevice: (deviceId) =>
      sendCommand(`v1/sync/devices/${encodeURIComponent(deviceId)}`, { method: 'delete' }),
    async deleteServerData(scope) {
      if (scope === 'sync' && !(await client.hasDeviceToken())) return;
      await sendCommand('v1/data', { method: 'delete', searchParams: { scope } });
    },
  };
}
