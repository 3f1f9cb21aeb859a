import { FAKE_HUB_USERNAME, startFakeHub, type FakeHub, type FakeHubOptions } from '../../dev/fakeHub';
import type { AppStore } from '../../src/storage/appStore';
import { connectHubAtom, scanHubAtom } from '../../src/storage/hub/manageHubs';
import { getScanAtom } from '../../src/storage/import/scan';

const startedHubs: FakeHub[] = [];

afterEach(() => Promise.all(startedHubs.splice(0).map((hub) => hub.close())));

/** Returns a fake hub that is closed after the current test. */
export async function startTestHub(options: FakeHubOptions) {
  const hub = await startFakeHub(options);
  startedHubs.push(hub);
  return hub;
}

/** Saves `hub` and lists its events. */
export async function scanHub(store: AppStore, hub: FakeHub, password?: string) {
  const credentials = password === undefined ? undefined : { username: FAKE_HUB_USERNAME, password };
  const connection = await store.set(connectHubAtom, { url: hub.url, credentials });
  if (connection.status !== 'connected') throw new Error(`connection.status is ${connection.status}`);
  await store.set(scanHubAtom, connection.hubId);
  return store.get(getScanAtom('hub'));
}

export function listClipRequests(hub: FakeHub) {
  return hub.requests.filter((request) => /^GET .*\.mp4$/.test(request));
}
