import { setUpTestBackend } from '../../server/test/testBackend';
import { HOUR_MS } from '../../src/domain/time/timeUnits';
import {
  deleteServerDataAtom,
  linkedDevicesAtom,
  refreshLinkedDevicesAtom,
  unlinkDeviceAtom,
} from '../../src/storage/sync/linkedDevices';
import { isSyncEnabledAtom } from '../../src/storage/sync/syncState';
import { syncStatusAtom } from '../../src/storage/sync/syncStatus';
import { createLinkedDevices, syncDevices } from './syncDevice';

const server = setUpTestBackend();

test('a kill at any write of a sync loses no edit', async () => {
  let killedRunCount = 0;
  for (let isKilled = true; isKilled; killedRunCount += 1) {
    const [phone, tablet] = await createLinkedDevices(server);
    phone.controls.clockSkewMs = HOUR_MS;
    phone.saveAnnotation('a', 'Superseded');
    phone.saveAnnotation('b', 'From the phone');
    server.clock.epochMs += 1_000;
    tablet.saveAnnotation('a', 'From the tablet');
    await tablet.sync();

    phone.controls.remainingWriteCount = killedRunCount;
    isKilled = await phone.sync().then(
      () => false,
      () => true,
    );
    phone.controls.remainingWriteCount = Infinity;
    phone.relaunch();
    await syncDevices([phone, tablet]);

    expect(tablet.readNames()).toEqual(['From the tablet', 'From the phone']);
    expect(phone.readAnnotations()).toEqual(tablet.readAnnotations());
  }
  expect(killedRunCount).toBeGreaterThan(8);
});

test('an unlinked device turns sync off and keeps its records', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  phone.saveAnnotation('a', 'Shared');
  await syncDevices([phone, tablet]);
  await phone.store.set(refreshLinkedDevicesAtom);

  await phone.store.set(
    unlinkDeviceAtom,
    phone.store.get(linkedDevicesAtom).find(({ name }) => name === 'Tablet'),
  );

  await expect(tablet.sync()).rejects.toThrow('not_linked');
  expect(tablet.store.get(syncStatusAtom)).toEqual({ type: 'unlinked' });
  expect(tablet.readNames()).toEqual(['Shared']);
});

test('after the server data is deleted, records are uploaded again only when the user turns sync on', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  const countStoredRecords = async () =>
    (await server.runSql(`SELECT FROM sync_records WHERE record_key = 'annotation/erased'`)).length;
  phone.saveAnnotation('erased', 'Kept locally');
  await syncDevices([phone, tablet]);

  await phone.store.set(deleteServerDataAtom);
  await expect(tablet.sync()).rejects.toThrow('not_linked');
  await syncDevices([phone, tablet]);
  expect(await countStoredRecords()).toBe(0);

  tablet.store.set(isSyncEnabledAtom, true);
  await tablet.sync();
  expect(await countStoredRecords()).toBe(1);
});

test('after a database restore, the devices upload what was lost and skip no new record', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  await server.runSql(`
    CREATE TEMPORARY TABLE group_backup AS TABLE sync_groups;
    CREATE TEMPORARY TABLE record_backup AS TABLE sync_records`);
  phone.saveAnnotation('a', 'After the backup');
  await phone.sync();
  await phone.sync();
  await server.runSql(`
    TRUNCATE sync_records;
    INSERT INTO sync_records TABLE record_backup;
    UPDATE sync_groups SET last_sequence = backup.last_sequence, record_count = backup.record_count
      FROM group_backup AS backup WHERE backup.id = sync_groups.id`);
  tablet.saveAnnotation('b', 'After the restore');

  await syncDevices([tablet, phone]);

  expect(phone.readNames()).toEqual(['After the backup', 'After the restore']);
  expect(tablet.readNames()).toEqual(['After the backup', 'After the restore']);
});

test('a synced record that becomes unreadable on the device is restored', async () => {
  const [phone, tablet] = await createLinkedDevices(server);
  phone.saveAnnotation('a', 'Near miss');
  await syncDevices([phone, tablet]);
  phone.services.keyValueStore.setString('annotations/a', '{"version":1,"da');
  phone.relaunch();

  await phone.sync();

  expect(phone.readNames()).toEqual(['Near miss']);
});
