import { accountSchema, uploadKeyResponseSchema } from '../../../protocol/account';
import { MAX_SNAPSHOT_RANGE_MS, snapshotListSchema, type Snapshot } from '../../../protocol/snapshots';
import type { VehicleDataSnapshot } from '../../domain/vehicleData/vehicleDataSnapshot';
import type { VehicleData } from '../../services/vehicleData';
import type { HttpBackend } from './httpBackend';

function toVehicleDataSnapshot(snapshot: Snapshot): VehicleDataSnapshot {
  return {
    epochMs: Date.parse(snapshot.at),
    batteryPct: snapshot.batteryPct ?? null,
    rangeKm: snapshot.rangeKm ?? null,
    powerKw: snapshot.powerKw ?? null,
    tempC: snapshot.tempC ?? null,
    odometerKm: snapshot.odometerKm ?? null,
    assistVersion: snapshot.assistVersion ?? null,
  };
}

export function createBackendVehicleData({ client }: HttpBackend): VehicleData {
  const { requestJson, sendCommand } = client;

  return {
    uploadUrl: `${client.baseUrl}/v1/snapshots`,
    requestSignInCode: (email) => sendCommand('v1/sign-in-code', { method: 'post', json: { email } }),
    signIn: (email, code) =>
      requestJson('v1/session', accountSchema, { method: 'post', json: { email, code } }),
    signOut: () => sendCommand('v1/session', { method: 'delete' }),
    getAccount: () => requestJson('v1/account', accountSchema),
    createUploadKey: async () =>
      (await requestJson('v1/account/upload-key', uploadKeyResponseSchema, { method: 'post' })).uploadKey,
    revokeUploadKey: () => sendCommand('v1/account/upload-key', { method: 'delete' }),
    async listSnapshots({ startEpochMs, endEpochMs }) {
      const pages: Snapshot[][] = [];
      for (let fromEpochMs = startEpochMs; fromEpochMs < endEpochMs; fromEpochMs += MAX_SNAPSHOT_RANGE_MS) {
        const searchParams = {
          from: new Date(fromEpochMs).toISOString(),
          to: new Date(Math.min(fromEpochMs + MAX_SNAPSHOT_RANGE_MS, endEpochMs)).toISOString(),
        };
        pages.push((await requestJson('v1/snapshots', snapshotListSchema, { searchParams })).snapshots);
      }
      return pages.flat().map(toVehicleDataSnapshot);
    },
  };
}
