import { createUniqueEmail, setUpTestBackend, START_EPOCH_MS } from './testBackend';

const TRIAL_MS = 14 * 86_400_000;
const SNAPSHOT = { at: '2026-09-14T23:42:00Z', batteryPct: 72 };

const backend = setUpTestBackend();

async function signInOwner() {
  const [device, email] = [await backend.registerDevice(), createUniqueEmail()];
  await device.signIn(email);
  const { uploadKey } = (await device.send('POST', '/v1/account/upload-key')).body;
  return {
    device,
    email,
    uploadKey,
    upload: (...snapshots: object[]) =>
      backend.send('POST', '/v1/snapshots', { token: uploadKey, body: { snapshots } }),
    read: (from = '2026-09-14T23:00:00Z', to = '2026-09-15T00:00:00Z') =>
      device.send('GET', `/v1/snapshots?from=${from}&to=${to}`),
  };
}

test('returns an uploaded snapshot in UTC, with null for the fields that were left out', async () => {
  const { upload, read, device } = await signInOwner();

  await upload({ at: '2026-09-14T16:42:00.750-07:00', batteryPct: 72.5, powerKw: -8, assistVersion: '14.2' });

  expect((await read()).body.snapshots).toEqual([
    {
      at: '2026-09-14T23:42:00.000Z',
      batteryPct: 72.5,
      rangeKm: null,
      powerKw: -8,
      tempC: null,
      odometerKm: null,
      assistVersion: '14.2',
    },
  ]);
  expect((await device.send('GET', '/v1/account')).body.lastSnapshotReceivedAt).toBe(START_EPOCH_MS);
});

test('a range includes its start, excludes its end and is ordered by time', async () => {
  const { upload, read } = await signInOwner();
  await upload(...['03', '02', '01', '00'].map((second) => ({ at: `2026-09-14T23:42:${second}Z` })));

  const { snapshots } = (await read('2026-09-14T23:42:01Z', '2026-09-14T23:42:03Z')).body;

  expect(snapshots.map(({ at }) => at)).toEqual(['2026-09-14T23:42:01.000Z', '2026-09-14T23:42:02.000Z']);
});

test('a later upload for the same second replaces the earlier one', async () => {
  const { upload, read } = await signInOwner();
  await upload(SNAPSHOT);

  const response = await upload(SNAPSHOT, { ...SNAPSHOT, batteryPct: 71 });

  expect(response.body).toEqual({ storedCount: 1 });
  expect((await read()).body.snapshots).toMatchObject([{ batteryPct: 71 }]);
});

test.each([
  ['2026-09-14T06:00:00Z', 200],
  ['2026-09-14T06:00:01Z', 400],
  ['2026-09-14T00:00:00Z', 400],
  ['tomorrow', 400],
])('a range from midnight to %s gives status %d', async (to, expectedStatus) => {
  const { read } = await signInOwner();

  expect((await read('2026-09-14T00:00:00Z', to)).status).toBe(expectedStatus);
});

test.each([
  [1_000, 200],
  [1_001, 400],
])('an upload of %d snapshots gives status %d', async (count, expectedStatus) => {
  const { upload } = await signInOwner();
  const snapshots = Array.from({ length: count }, (_, index) => ({
    ...SNAPSHOT,
    at: new Date(START_EPOCH_MS - index * 1000).toISOString(),
  }));

  expect((await upload(...snapshots)).status).toBe(expectedStatus);
});

test.each([
  [{ at: '2026-09-14T16:42:00' }, 'snapshots/1/at must be ISO 8601 with seconds and a UTC offset'],
  [{ at: '1999-12-31T23:59:59Z' }, 'years 2000 to 2999'],
  [{ at: '3000-01-01T00:00:00Z' }, 'years 2000 to 2999'],
  [{ batteryPct: 101 }, 'snapshots/1/batteryPct'],
  [{ assistVersion: 'v\u0000' }, 'snapshots/1/assistVersion'],
  [{ battery_level: 72 }, 'battery_level'],
])('refuses an upload with %j, names the field and stores nothing', async (fields, expectedText) => {
  const { upload, read } = await signInOwner();

  const response = await upload(SNAPSHOT, { ...SNAPSHOT, ...fields });

  expect(response.body).toEqual({ code: 'invalid_request', message: expect.stringContaining(expectedText) });
  expect((await read()).body.snapshots).toEqual([]);
});

test('accepts the 10,000,000th snapshot and refuses the next', async () => {
  const { upload, read, email } = await signInOwner();
  await backend.runSql('UPDATE accounts SET snapshot_count = 9999999 WHERE email_hash = sha256($1)', [email]);

  expect((await upload(SNAPSHOT)).status).toBe(200);
  expect((await upload({ at: '2026-09-14T23:43:00Z' })).body.code).toBe('record_limit_reached');
  expect((await read()).body.snapshots).toHaveLength(1);
});

test('after the trial, reads get 402 and uploads are still accepted', async () => {
  const { upload, read, device } = await signInOwner();
  backend.clock.epochMs += TRIAL_MS - 1;
  expect((await read()).status).toBe(200);

  backend.clock.epochMs += 1;

  expect(await read()).toMatchObject({ status: 402, body: { code: 'trial_ended' } });
  expect((await upload(SNAPSHOT)).status).toBe(200);
  expect((await device.send('GET', '/v1/account')).body.accessStatus).toBe('ended');
});

test.each([
  ['revoked', 'DELETE'],
  ['replaced', 'POST'],
])('refuses a %s upload key', async (_title, method) => {
  const { upload, device } = await signInOwner();

  await device.send(method, '/v1/account/upload-key');

  expect((await upload(SNAPSHOT)).status).toBe(401);
});

test('an upload key cannot read, and a device token cannot upload', async () => {
  const { device, uploadKey } = await signInOwner();

  expect((await backend.send('GET', '/v1/account', { token: uploadKey })).status).toBe(401);
  expect((await device.send('POST', '/v1/snapshots', { snapshots: [SNAPSHOT] })).status).toBe(401);
});

test("an account sees no other account's snapshots", async () => {
  await (await signInOwner()).upload(SNAPSHOT);

  expect((await (await signInOwner()).read()).body.snapshots).toEqual([]);
});

test("deleting the server data removes the snapshots, the key and every sign-in, and nobody else's", async () => {
  const [{ upload, read, device, email }, otherOwner] = [await signInOwner(), await signInOwner()];
  const secondDevice = await backend.registerDevice();
  await secondDevice.signIn(email);
  await Promise.all([upload(SNAPSHOT), otherOwner.upload(SNAPSHOT)]);

  await secondDevice.send('DELETE', '/v1/data?scope=all');

  expect([(await read()).status, (await upload(SNAPSHOT)).status]).toEqual([401, 401]);
  await device.signIn(email);
  expect((await read()).body.snapshots).toEqual([]);
  expect((await otherOwner.read()).body.snapshots).toHaveLength(1);
});
