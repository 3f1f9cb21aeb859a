import { FAKE_HUB_USERNAME } from '../../../dev/fakeHub';
import { createLoopbackHubNetwork } from '../../../dev/hub/loopbackHubNetwork';
import { listClipRequests, scanHub, startTestHub } from '../../../test/support/hubFixture';
import { importDrive } from '../../../test/support/importDrive';
import { createDrive, createLibraryServices, launchLibrary } from '../../../test/support/libraryFixture';
import { getScanAtom, rescanAtom } from '../import/scan';
import { loadScanPreviewAtom } from '../import/scanPreviews';
import { linkScannedEventAtom } from '../import/startImport';
import { openEventAtom } from '../library/openedEvent';
import { discoverHubsAtom, hubDiscoveryAtom } from './hubDiscovery';
import { connectHubAtom, removeHubAtom } from './manageHubs';
import { savedHubsAtom } from './savedHubs';

const driveDirectory = createDrive({}, { kind: 'recent', startLocalTime: '2026-11-15T07:00:00' });

describe.each(['events', 'teslausb'] as const)('a hub with the protocol %s', (protocol) => {
  test('is identified and listed without a request per event', async () => {
    const hub = await startTestHub({ driveDirectory, protocol });
    const store = await launchLibrary();

    const { events } = await scanHub(store, hub);

    expect(store.get(savedHubsAtom)).toMatchObject([{ url: hub.url, protocol }]);
    expect(events.map(({ kind, startLocalTime }) => `${kind} ${startLocalTime}`)).toEqual([
      'sentry 2026-11-15T09:00:00',
      'recent 2026-11-15T07:00:00',
    ]);
    expect(
      hub.requests.filter((request) => !/ \/(events|cgi-bin\/(config|videolist)\.sh)$/.test(request)),
    ).toEqual([]);
  });

  test('gives a preview without a clip request', async () => {
    const hub = await startTestHub({ driveDirectory, protocol });
    const store = await launchLibrary();
    const { events } = await scanHub(store, hub);

    const preview = await store.set(loadScanPreviewAtom, events[0], new AbortController().signal);

    expect(preview).toMatchObject({
      info: { city: 'Oakland' },
      thumbnailUri: expect.stringContaining('thumb.png'),
    });
    expect(listClipRequests(hub)).toEqual([]);
  });

  test('recognizes the events that were imported from the drive', async () => {
    const store = await launchLibrary();
    await importDrive(store, driveDirectory);

    const { events } = await scanHub(store, await startTestHub({ driveDirectory, protocol }));

    expect(events.map((event) => event.importStatus)).toEqual(['copied', 'copied']);
  });

  test('plays an event before it is downloaded, and names the hub once it is gone', async () => {
    const hub = await startTestHub({ driveDirectory, protocol, password: 'pässword' });
    const store = await launchLibrary();
    const { events } = await scanHub(store, hub, 'pässword');

    const eventId = (await store.set(linkScannedEventAtom, events[0]))!;
    expect(await store.set(openEventAtom, eventId)).toMatchObject({
      status: 'ready',
      event: { summary: { storageKind: 'hub', durationMs: 4000 } },
    });

    hub.faults.isOffline = true;
    expect(await store.set(openEventAtom, eventId)).toMatchObject({
      status: 'sourceAbsent',
      sourceKind: 'hub',
    });
  });
});

test('asks for the password, refuses a wrong one, and keeps the right one out of the records', async () => {
  const { url } = await startTestHub({ driveDirectory, protocol: 'teslausb', password: 'secret' });
  const services = createLibraryServices();
  const store = await launchLibrary(services);
  const connectWithPassword = async (password?: string) =>
    (
      await store.set(connectHubAtom, {
        url,
        credentials: password ? { username: FAKE_HUB_USERNAME, password } : undefined,
      })
    ).status;

  expect([
    await connectWithPassword(),
    await connectWithPassword('wrong'),
    await connectWithPassword('secret'),
    await connectWithPassword(),
  ]).toEqual(['passwordRequired', 'wrongPassword', 'connected', 'connected']);
  expect(services.keyValueStore.listKeys().map(services.keyValueStore.getString).join()).not.toContain(
    'secret',
  );
});

test('does not send the saved password to a new address', async () => {
  const options = { driveDirectory, protocol: 'teslausb', password: 'secret' } as const;
  const store = await launchLibrary();
  const { rootId } = await scanHub(store, await startTestHub(options), 'secret');

  const connection = await store.set(connectHubAtom, {
    hubId: rootId!,
    url: (await startTestHub(options)).url,
  });

  expect(connection.status).toBe('passwordRequired');
});

test('tells a silent address from a server that is no hub, and saves neither', async () => {
  const hub = await startTestHub({ driveDirectory, protocol: 'events' });
  const store = await launchLibrary();

  hub.faults.listingText = '<html>Router</html>';
  expect(await store.set(connectHubAtom, { url: hub.url })).toEqual({ status: 'notAHub' });
  hub.faults.isOffline = true;
  expect(await store.set(connectHubAtom, { url: hub.url })).toEqual({ status: 'unreachable' });
  expect(store.get(savedHubsAtom)).toEqual([]);
});

test('fails a scan whose listing is not valid', async () => {
  const hub = await startTestHub({ driveDirectory, protocol: 'events' });
  const store = await launchLibrary();
  await scanHub(store, hub);
  hub.faults.listingText = '[{"id":';

  await store.set(rescanAtom, 'hub');

  expect(store.get(getScanAtom('hub'))).toMatchObject({ status: 'failed', errorCode: 'inputOutput' });
});

test('removes a hub with its password, and its links work again once it is added again', async () => {
  const hub = await startTestHub({ driveDirectory, protocol: 'teslausb', password: 'secret' });
  const services = createLibraryServices();
  const store = await launchLibrary(services);
  const { rootId, events } = await scanHub(store, hub, 'secret');
  const eventId = (await store.set(linkScannedEventAtom, events[0]))!;

  await store.set(removeHubAtom, rootId!);
  expect([
    store.get(savedHubsAtom),
    await services.secureStorage.getSecret(`hubCredentials.${rootId}`),
  ]).toEqual([[], null]);

  await scanHub(store, hub, 'secret');
  expect(await store.set(openEventAtom, eventId)).toMatchObject({ status: 'ready' });
});

describe('discovery', () => {
  async function discoverHubs(urls: string[], isPermitted: boolean) {
    const services = createLibraryServices();
    const store = await launchLibrary({
      ...services,
      hubNetwork: createLoopbackHubNetwork(services.files, urls, isPermitted),
    });
    await store.set(discoverHubsAtom);
    return store.get(hubDiscoveryAtom);
  }

  test('lists the candidates that are hubs', async () => {
    const hub = await startTestHub({ driveDirectory, protocol: 'teslausb' });
    const otherServer = await startTestHub({ driveDirectory, protocol: 'events' });
    otherServer.faults.listingText = 'Printer';

    expect(await discoverHubs([hub.url, hub.url, otherServer.url], true)).toEqual({
      status: 'completed',
      hubs: [{ url: hub.url, name: 'Dashcam hub' }],
    });
  });

  test('sends no request without the permission', async () => {
    const hub = await startTestHub({ driveDirectory, protocol: 'teslausb' });

    expect([(await discoverHubs([hub.url], false)).status, hub.requests]).toEqual(['permissionDenied', []]);
  });
});
