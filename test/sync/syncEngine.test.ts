import { setUpTestBackend } from '../../server/test/testBackend';
import { createDefaultProject } from '../../src/domain/edit/createProject';
import { HOUR_MS } from '../../src/domain/time/timeUnits';
import { annotationRecords, setAnnotationDeletedAtom } from '../../src/storage/edit/annotations';
import { createTemplateAtom, savedTemplatesAtom } from '../../src/storage/edit/templates';
import { refreshLinkedDevicesAtom } from '../../src/storage/sync/linkedDevices';
import { syncStatusAtom } from '../../src/storage/sync/syncStatus';
import { buildTimeline } from '../builders/buildTimeline';
import { createLinkedDevices, createSyncDevice, linkDevices, syncDevices } from './syncDevice';

const server = setUpTestBackend();

test('sends nothing while sync is off', async () => {
  const device = createSyncDevice(server);
  device.saveAnnotation('a', 'Private');

  await device.sync();
  await device.store.set(refreshLinkedDevicesAtom);

  expect(device.requestNames).toEqual([]);
});

test('pairing gives both devices the records that each had before sync was on', async () => {
  const [phone, tablet] = [createSyncDevice(server), createSyncDevice(server)];
  phone.saveAnnotation('a', 'From the phone');
  tablet.saveAnnotation('b', '🚗'.repeat(40));

  await linkDevices([phone, tablet]);

  expect(phone.readNames()).toEqual(['From the phone', '🚗'.repeat(40)]);
  expect(tablet.readAnnotations()).toEqual(phone.readAnnotations());
});

test('a template arrives with every field, and is not sent back', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  phone.store.set(createTemplateAtom, 'Commute', createDefaultProject(buildTimeline(), ['@owner']));

  await syncDevices([phone, tablet]);

  expect(tablet.store.get(savedTemplatesAtom)).toMatchObject([{ name: 'Commute' }]);
  expect(tablet.store.get(savedTemplatesAtom)).toEqual(phone.store.get(savedTemplatesAtom));
  expect(tablet.requestNames).not.toContain('pushRecords');
});

test('syncs 450 records across several pushes and pages', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  for (let index = 0; index < 450; index += 1) phone.saveAnnotation(`record-${index}`, 'Marker');

  await phone.sync();
  await tablet.sync();

  expect(tablet.readNames()).toHaveLength(450);
});

test('splits templates whose total size exceeds the body limit', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  const project = createDefaultProject(buildTimeline(), ['車'.repeat(60)]);
  const overlays = Array(40).fill(project.overlays.find(({ type }) => type === 'handle'));
  for (let index = 0; index < 100; index += 1)
    phone.store.set(createTemplateAtom, 'Large', { ...project, overlays });

  await phone.sync();
  await tablet.sync();

  expect(tablet.store.get(savedTemplatesAtom)).toHaveLength(100);
});

test('an offline edit is counted as waiting, and is sent after a relaunch', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  phone.controls.fault = 'offline';
  phone.saveAnnotation('a', 'Near miss');
  await expect(phone.sync()).rejects.toThrow('unreachable');
  expect(phone.store.get(syncStatusAtom)).toEqual({ type: 'backendFailed', unsentCount: 1 });

  phone.relaunch();
  phone.controls.fault = 'none';
  await syncDevices([phone, tablet]);

  expect(tablet.readNames()).toEqual(['Near miss']);
  expect(phone.store.get(syncStatusAtom).type).toBe('upToDate');
});

test('an older offline edit does not restore a deleted annotation', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  phone.saveAnnotation('a', 'Original');
  await syncDevices([phone, tablet]);
  server.clock.epochMs += 1_000;
  tablet.saveAnnotation('a', 'Edited offline');
  server.clock.epochMs += 1_000;

  phone.store.set(setAnnotationDeletedAtom, 'a', true);
  await syncDevices([phone, tablet]);

  expect([phone.readNames(), tablet.readNames()]).toEqual([[], []]);
});

test.each([
  ['syncs first', true],
  ['stays offline until after the later edit', false],
])(
  'a device whose clock is a year ahead and that %s does not block a later edit',
  async (_title, syncsFirst) => {
    const [phone, tablet] = await createLinkedDevices(server);
    phone.controls.clockSkewMs = 365 * 24 * HOUR_MS;
    phone.saveAnnotation('a', 'Earlier');
    if (syncsFirst) await phone.sync();
    server.clock.epochMs += 1_000;
    tablet.saveAnnotation('a', 'Later');
    server.clock.epochMs += HOUR_MS;

    await syncDevices([tablet, phone]);

    expect([phone.readNames(), tablet.readNames()]).toEqual([['Later'], ['Later']]);
  },
);

test.each([
  ['later', ['tablet', 'phone'], 'phone'],
  ['earlier', ['phone', 'tablet'], 'tablet'],
])(
  'the %s edit of a device whose clock is an hour behind is ordered by real time',
  async (_title, editorNames, expectedName) => {
    const [phone, tablet] = await createLinkedDevices(server);
    phone.controls.clockSkewMs = -HOUR_MS;
    tablet.saveAnnotation('a', 'Original');
    await syncDevices([tablet, phone]);
    for (const editorName of editorNames) {
      server.clock.epochMs += 60_000;
      ({ phone, tablet })[editorName].saveAnnotation('a', editorName);
    }
    server.clock.epochMs += 60_000;

    await syncDevices([tablet, phone]);

    expect([phone.readNames(), tablet.readNames()]).toEqual([[expectedName], [expectedName]]);
  },
);

test('an edit made while its previous version is being pushed is sent too', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  const { backend } = phone.services;
  const { pushRecords } = backend;
  backend.pushRecords = (records) => {
    backend.pushRecords = pushRecords;
    phone.saveAnnotation('a', 'Second');
    return pushRecords(records);
  };
  phone.saveAnnotation('a', 'First');

  await syncDevices([phone, tablet]);

  expect(tablet.readNames()).toEqual(['Second']);
});

test('a rejected record blocks no other, is reported, and syncs once it is edited', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  phone.saveAnnotation('a', 'Invalid');
  phone.store.set(annotationRecords.saveRecordsAtom, [{ ...phone.readAnnotations()[0], color: 'lime' }]);
  phone.saveAnnotation('b', 'Valid');

  await syncDevices([phone, tablet]);

  expect(tablet.readNames()).toEqual(['Valid']);
  expect(phone.store.get(syncStatusAtom)).toEqual({ type: 'rejected', rejectedCount: 1 });
  phone.saveAnnotation('a', 'Corrected');
  await syncDevices([phone, tablet]);
  expect(tablet.readNames()).toEqual(['Corrected', 'Valid']);
});

test('skips a template of a later app version, and pulls again after an update', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  const template = {
    kind: 'template',
    id: 't',
    name: 'New',
    updatedAt: 1,
    deleted: false,
    orientation: 'portrait',
  };
  await phone.services.backend.pushRecords([{ ...template, layoutId: 10, overlays: [] }]);
  phone.saveAnnotation('a', 'Readable');
  await syncDevices([phone, tablet]);
  expect([tablet.readNames(), tablet.store.get(savedTemplatesAtom)]).toEqual([['Readable'], []]);

  const pullRecords = jest.spyOn(tablet.services.backend, 'pullRecords');
  tablet.services.device.appVersion = '9.0.0';
  await tablet.sync();

  expect(pullRecords.mock.calls).toEqual([[null]]);
});
