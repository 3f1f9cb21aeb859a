import { atom, type Atom } from 'jotai';
import { parseHubAddress } from '../../domain/hub/hubAddress';
import type { HubCandidate } from '../../services/hubNetwork';
import { getServices } from '../../services/services';
import { identifyHub } from './identifyHub';
import { hubRecords, savedHubsAtom } from './savedHubs';

export const MAX_HUB_NAME_LENGTH = 60;
const MAX_CANDIDATE_COUNT = 50;
/** Routers and printers ask for a password too, so such a server counts only if its name suggests a hub. */
const HUB_NAME_PATTERN = /tesla|dashcam|hub/i;

export type HubDiscovery = {
  status: 'idle' | 'searching' | 'completed' | 'permissionDenied';
  /** The hubs that answered, saved or not. */
  hubs: HubCandidate[];
};

const discoveryAtom = atom<HubDiscovery>({ status: 'idle', hubs: [] });

export const hubDiscoveryAtom: Atom<HubDiscovery> = discoveryAtom;

/** Looks for hubs on the local network and at the saved addresses. It sends no password, and never rejects. */
export const discoverHubsAtom = atom(null, async (get, set): Promise<void> => {
  if (get(discoveryAtom).status === 'searching') return;
  const { clock, hubNetwork } = getServices(get);
  const checksByUrl = new Map<string, Promise<void>>();

  async function checkCandidate({ url, name }: HubCandidate): Promise<void> {
    const { status } = await identifyHub(hubNetwork, url, null);
    const savedHub = get(savedHubsAtom).find((hub) => hub.url === url);
    const isProtectedHub = status === 'passwordRequired' && (savedHub || HUB_NAME_PATTERN.test(name));
    if (status !== 'identified' && !isProtectedHub) return;
    set(discoveryAtom, (discovery) => ({ ...discovery, hubs: [...discovery.hubs, { url, name }] }));
    if (savedHub) set(hubRecords.saveRecordsAtom, [{ ...savedHub, lastSeenAt: clock.getEpochMs() }]);
  }

  function addCandidate(candidate: HubCandidate): void {
    const url = parseHubAddress(candidate.url);
    if (!url || checksByUrl.has(url) || checksByUrl.size >= MAX_CANDIDATE_COUNT) return;
    const name = candidate.name.slice(0, MAX_HUB_NAME_LENGTH);
    checksByUrl.set(
      url,
      checkCandidate({ url, name }).catch(() => undefined),
    );
  }

  set(discoveryAtom, { status: 'searching', hubs: [] });
  if (!(await hubNetwork.requestPermission()))
    return set(discoveryAtom, { status: 'permissionDenied', hubs: [] });
  get(savedHubsAtom).forEach(addCandidate);
  await hubNetwork.discoverCandidates(addCandidate).catch(() => undefined);
  await Promise.all(checksByUrl.values());
  set(discoveryAtom, (discovery) => ({ ...discovery, status: 'completed' }));
});
