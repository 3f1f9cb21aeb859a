import { atom } from 'jotai';
import { formatHubAddress } from '../../domain/hub/hubAddress';
import type { HubCredentials } from '../../domain/hub/hubHttp';
import { createRootId } from '../../domain/recording/sourceRootId';
import { getServices } from '../../services/services';
import { clearScanAtom, getScanAtom, runScan } from '../import/scan';
import { cancelDownloadsAtom, retryDownloadsAtom } from './downloadQueue';
import { queuedDownloadsAtom } from './downloadRecords';
import { identifyHub } from './identifyHub';
import { hubRecords, readHubCredentials, savedHubsAtom, writeHubCredentials } from './savedHubs';

export type HubConnectionRequest = {
  /** From `parseHubAddress`. */
  url: string;
  /** The saved hub to change. By default it is the one with that `url`, or a new one. */
  hubId?: string;
  name?: string;
  /** By default the saved ones are used. They are sent only to the address that they were entered for. */
  credentials?: HubCredentials;
};

export type HubConnectionFailure =
  'passwordRequired' | 'wrongPassword' | 'unreachable' | 'notAHub' | 'permissionDenied';

export type HubConnection = { status: 'connected'; hubId: string } | { status: HubConnectionFailure };

/** Saves the hub if it answers. Rejects only if saving fails. */
export const connectHubAtom = atom(
  null,
  async (get, set, request: HubConnectionRequest): Promise<HubConnection> => {
    const { clock, device, hubNetwork } = getServices(get);
    const { url, hubId } = request;
    if (!(await hubNetwork.requestPermission())) return { status: 'permissionDenied' };
    const savedHub = get(savedHubsAtom).find((hub) => (hubId ? hub.id === hubId : hub.url === url));
    const credentials =
      request.credentials ?? (savedHub?.url === url ? await readHubCredentials(get, savedHub.id) : null);
    const identity = await identifyHub(hubNetwork, url, credentials);
    if (identity.status === 'passwordRequired' && credentials) return { status: 'wrongPassword' };
    if (identity.status !== 'identified') return identity;

    const id = savedHub?.id ?? createRootId('hub', device.createRandomId());
    const name = request.name || savedHub?.name || formatHubAddress(url);
    await writeHubCredentials(get, id, credentials);
    set(hubRecords.saveRecordsAtom, [
      { id, name, url, protocol: identity.protocol, lastSeenAt: clock.getEpochMs() },
    ]);
    void set(retryDownloadsAtom);
    return { status: 'connected', hubId: id };
  },
);

/** Lists the hub's events into `getScanAtom('hub')`. Never rejects. */
export const scanHubAtom = atom(null, (get, set, hubId: string) => runScan({ get, set }, 'hub', hubId));

/** Removes the hub, its password and its queued downloads. Events that are linked to it stay listed. */
export const removeHubAtom = atom(null, async (get, set, hubId: string): Promise<void> => {
  const downloads = get(queuedDownloadsAtom).filter((download) => download.rootId === hubId);
  await set(
    cancelDownloadsAtom,
    downloads.map((download) => download.id),
  );
  if (get(getScanAtom('hub')).rootId === hubId) set(clearScanAtom, 'hub');
  await writeHubCredentials(get, hubId, null);
  set(hubRecords.deleteRecordsAtom, [hubId]);
});
