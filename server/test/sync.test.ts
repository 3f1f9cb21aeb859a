import { waitUntil } from '../../test/support/waitUntil';
import { buildAnnotationRecord, setUpTestBackend, START_EPOCH_MS } from './testBackend';

const backend = setUpTestBackend();

const buildRecords = (count: number, idPrefix = 'record') =>
  Array.from({ length: count }, (_, index) => buildAnnotationRecord({ id: `${idPrefix}-${index}` }));

const listIds = (page) => page.records.map(({ id }) => id);

test('delivers a pushed record to the linked device unchanged', async () => {
  const { phone, tablet } = await backend.registerLinkedDevices();
  const record = buildAnnotationRecord({ name: `'); DROP TABLE "x" \\ {a,b} \u0000 🚗` });

  expect(await phone.push(record)).toEqual({ results: [{ status: 'accepted' }] });
  expect((await tablet.pull()).records).toEqual([record]);
});

test.each([
  ['the later updatedAt', { name: 'A', updatedAt: 2 }, { name: 'Z', updatedAt: 1 }],
  ['a later edit over a tombstone', { updatedAt: 2 }, { deleted: true, updatedAt: 1 }],
  ['the tombstone on a tie', { name: 'A', deleted: true }, { name: 'Z' }],
  ['the greater text on a tie', { name: 'B' }, { name: 'A' }],
])('keeps %s in either arrival order', async (_title, winningFields, losingFields) => {
  const [winner, loser] = [buildAnnotationRecord(winningFields), buildAnnotationRecord(losingFields)];
  for (const records of [
    [winner, loser],
    [loser, winner],
  ]) {
    const device = await backend.registerSyncingDevice();
    for (const record of records) await device.push(record);
    expect((await device.pull()).records).toEqual([winner]);
  }
});

test('keeps the newest of two versions in one batch', async () => {
  const device = await backend.registerSyncingDevice();
  await device.push(buildAnnotationRecord({ updatedAt: 2 }), buildAnnotationRecord({ updatedAt: 1 }));

  expect((await device.pull()).records).toEqual([buildAnnotationRecord({ updatedAt: 2 })]);
});

test('a repeated push is accepted and changes nothing', async () => {
  const device = await backend.registerSyncingDevice();
  await device.push(buildAnnotationRecord());
  const { cursor } = await device.pull();

  expect(await device.push(buildAnnotationRecord())).toEqual({ results: [{ status: 'accepted' }] });
  expect(await device.pull(cursor)).toEqual({
    records: [],
    cursor,
    hasMore: false,
    isRestarted: false,
    serverTime: START_EPOCH_MS,
  });
});

test('pages 250 records as 200 and 50', async () => {
  const device = await backend.registerSyncingDevice();
  await device.push(...buildRecords(200, 'first'));
  await device.push(...buildRecords(50, 'second'));

  const firstPage = await device.pull();
  const secondPage = await device.pull(firstPage.cursor);

  expect([firstPage.records.length, firstPage.hasMore]).toEqual([200, true]);
  expect([secondPage.records.length, secondPage.hasMore, secondPage.records[0].id]).toEqual([
    50,
    false,
    'second-0',
  ]);
});

test('restarts from a cursor that is ahead of the database or is malformed', async () => {
  const device = await backend.registerSyncingDevice();
  await device.push(buildAnnotationRecord());
  const { cursor } = await device.pull();

  for (const invalidCursor of [`${cursor}0`, 'nonsense']) {
    expect(await device.pull(invalidCursor)).toMatchObject({
      isRestarted: true,
      records: [{ id: 'annotation-1' }],
    });
  }
});

test('never skips a push that starts first and commits late', async () => {
  const { phone, tablet } = await backend.registerLinkedDevices();
  // The trigger holds the first push's transaction open after it has taken its sequence number.
  await backend.runSql(`
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER delay_commit AFTER INSERT ON sync_records INITIALLY DEFERRED
      FOR EACH ROW WHEN (NEW.record_key = 'annotation/late') EXECUTE FUNCTION wait_for_lock();`);
  const lockHolder = await backend.connectSqlClient();
  await lockHolder.query('SELECT pg_advisory_lock(1)');
  const countWaitingTransactions = async () =>
    (
      await backend.runSql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      )
    ).length;

  const latePush = phone.push(buildAnnotationRecord({ id: 'late' }));
  await waitUntil(async () => (await countWaitingTransactions()) === 1);
  const laterPush = tablet.push(buildAnnotationRecord({ id: 'later' }));
  await waitUntil(async () => (await countWaitingTransactions()) === 2);
  const pageDuringPushes = await tablet.pull();
  await lockHolder.end();
  await Promise.all([latePush, laterPush]);

  expect(listIds(pageDuringPushes)).toEqual([]);
  expect(listIds(await tablet.pull(pageDuringPushes.cursor))).toEqual(['late', 'later']);
});

test('accepts an updatedAt 5 s ahead of the server and rejects a later one', async () => {
  const device = await backend.registerSyncingDevice();

  const { results } = await device.push(
    buildAnnotationRecord({ id: 'near', updatedAt: START_EPOCH_MS + 5_000 }),
    buildAnnotationRecord({ id: 'far', updatedAt: START_EPOCH_MS + 5_001 }),
  );

  expect(results).toMatchObject([{ status: 'accepted' }, { status: 'rejected', reason: 'future_timestamp' }]);
  expect(listIds(await device.pull())).toEqual(['near']);
});

test('stores the valid records of a batch that has invalid ones', async () => {
  const device = await backend.registerSyncingDevice();

  const { results } = await device.push(
    buildAnnotationRecord({ id: 'long', name: 'x'.repeat(41) }),
    null,
    buildAnnotationRecord(),
  );

  expect(results).toEqual([
    { status: 'rejected', reason: 'invalid_record', message: expect.stringContaining('name') },
    { status: 'rejected', reason: 'invalid_record', message: expect.any(String) },
    { status: 'accepted' },
  ]);
  expect(listIds(await device.pull())).toEqual(['annotation-1']);
});

test('refuses a batch of 201 records', async () => {
  const device = await backend.registerSyncingDevice();

  expect(await device.push(...buildRecords(201))).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('200'),
  });
});

test('refuses a body above 1 MiB', async () => {
  const device = await backend.registerSyncingDevice();

  const response = await device.send('POST', '/v1/sync/records', { records: ['x'.repeat(1_048_576)] });

  expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
});

test('at 50,000 records, rejects a new record and still accepts an edit', async () => {
  const device = await backend.registerSyncingDevice();
  const groupId = (await device.pull()).cursor.split(':')[0];
  await backend.runSql('UPDATE sync_groups SET record_count = 49999 WHERE id = $1', [groupId]);
  await device.push(buildAnnotationRecord());

  const { results } = await device.push(
    buildAnnotationRecord({ id: 'new' }),
    buildAnnotationRecord({ updatedAt: 2_000 }),
  );

  expect(results).toMatchObject([
    { status: 'rejected', reason: 'record_limit_reached' },
    { status: 'accepted' },
  ]);
  expect((await device.pull()).records).toEqual([buildAnnotationRecord({ updatedAt: 2_000 })]);
});

test("another user can neither read nor overwrite a record, even with its id and the owner's cursor", async () => {
  const [owner, otherUser] = [await backend.registerSyncingDevice(), await backend.registerSyncingDevice()];
  const { cursor: ownerCursor } = await owner.pull();
  await owner.push(buildAnnotationRecord());

  expect((await otherUser.pull(ownerCursor)).records).toEqual([]);
  await otherUser.push(buildAnnotationRecord({ deleted: true, updatedAt: 2_000 }));
  expect((await owner.pull()).records).toEqual([buildAnnotationRecord()]);
});

test('refuses a device that has not enabled sync', async () => {
  const device = await backend.registerDevice();

  expect(await device.pull()).toMatchObject({ code: 'not_linked' });
  expect(await device.push(buildAnnotationRecord())).toMatchObject({ code: 'not_linked' });
});
