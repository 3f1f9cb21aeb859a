import { setUpTestBackend } from '../../server/test/testBackend';
import {
  linkedDevicesAtom,
  refreshLinkedDevicesAtom,
  unlinkDeviceAtom,
} from '../../src/storage/sync/linkedDevices';
import { isSyncEnabledAtom } from '../../src/storage/sync/syncState';
import { syncStatusAtom } from '../../src/storage/sync/syncStatus';
import { createLinkedDevices, linkDevices, syncDevices } from './syncDevice';

const server = setUpTestBackend();

test('relinking exchanges the edits made while the devices were unlinked', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  await tablet.store.set(refreshLinkedDevicesAtom);
  await tablet.store.set(
    unlinkDeviceAtom,
    tablet.store.get(linkedDevicesAtom).find(({ isCurrent }) => isCurrent),
  );
  phone.saveAnnotation('a', 'From the phone');
  tablet.saveAnnotation('b', 'From the tablet');
  await syncDevices([phone, tablet]);

  await linkDevices([phone, tablet]);

  expect(phone.readNames()).toEqual(['From the phone', 'From the tablet']);
  expect(tablet.readNames()).toEqual(['From the phone', 'From the tablet']);
});

test('turning sync off during a pull holds an edit back until sync is on again', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  const { backend } = phone.services;
  const { pullRecords } = backend;
  jest.spyOn(backend, 'pullRecords').mockImplementationOnce((cursor) => {
    phone.store.set(isSyncEnabledAtom, false);
    return pullRecords(cursor);
  });
  phone.saveAnnotation('a', 'Near miss');
  await syncDevices([phone, tablet]);
  expect(tablet.readNames()).toEqual([]);

  phone.store.set(isSyncEnabledAtom, true);
  await syncDevices([phone, tablet]);

  expect(tablet.readNames()).toEqual(['Near miss']);
});

test('a backend that does not know the device gets its records once sync is turned on again', async () => {
  const [phone] = await createLinkedDevices(server, ['Phone']);
  phone.saveAnnotation('a', 'Near miss');
  await phone.sync();
  await server.runSql('DELETE FROM devices; DELETE FROM sync_groups');
  await expect(phone.sync()).rejects.toThrow('not_linked');
  expect(phone.store.get(syncStatusAtom)).toEqual({ type: 'unlinked' });

  await linkDevices([phone]);

  expect((await phone.services.backend.pullRecords(null)).records).toMatchObject([{ name: 'Near miss' }]);
});
