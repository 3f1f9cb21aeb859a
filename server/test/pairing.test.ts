import { buildAnnotationRecord, setUpTestBackend } from './testBackend';

const backend = setUpTestBackend();

const listNames = (items) => items.map(({ name }) => name).sort();

async function registerTwoDevices() {
  return [await backend.registerSyncingDevice('Phone'), await backend.registerSyncingDevice('Tablet')];
}

test('pairing keeps the records of both devices, and the newer version of a shared one', async () => {
  const [phone, tablet] = await registerTwoDevices();
  await phone.push(
    buildAnnotationRecord({ id: 'a', name: 'Phone' }),
    buildAnnotationRecord({ name: 'Older' }),
  );
  await tablet.push(
    buildAnnotationRecord({ id: 'b', name: 'Tablet' }),
    buildAnnotationRecord({ name: 'Newer', updatedAt: 2_000 }),
  );
  const [phoneCursor, tabletCursor] = [(await phone.pull()).cursor, (await tablet.pull()).cursor];

  await tablet.redeemPairingCode(await phone.createPairingCode());

  expect(listNames((await phone.pull(phoneCursor)).records)).toEqual(['Newer', 'Tablet']);
  expect(listNames((await tablet.pull(tabletCursor)).records)).toEqual(['Newer', 'Phone', 'Tablet']);
});

test('pairing brings along the devices that were already linked', async () => {
  const { phone, tablet } = await backend.registerLinkedDevices();
  const laptop = await backend.registerSyncingDevice('Laptop');

  await phone.redeemPairingCode(await laptop.createPairingCode());

  expect(listNames(await tablet.listDevices())).toEqual(['Laptop', 'Phone', 'Tablet']);
});

test("two devices that redeem each other's code while pushing end up linked with every record", async () => {
  const [phone, tablet] = await registerTwoDevices();
  const [phoneCode, tabletCode] = [await phone.createPairingCode(), await tablet.createPairingCode()];

  const responses = await Promise.all([
    phone.redeemPairingCode(tabletCode),
    tablet.redeemPairingCode(phoneCode),
    phone.push(buildAnnotationRecord({ id: 'a', name: 'Phone' })),
    tablet.push(buildAnnotationRecord({ id: 'b', name: 'Tablet' })),
  ]);

  expect([responses[0].status, responses[1].status]).toEqual([204, 204]);
  expect(listNames((await phone.pull()).records)).toEqual(['Phone', 'Tablet']);
});

test('a code is 8 characters of a 32-character alphabet, typed in any case with spaces', async () => {
  const [phone, tablet] = await registerTwoDevices();
  const code = await phone.createPairingCode();

  const response = await tablet.redeemPairingCode(` ${[...code.toLowerCase()].join(' ')}`);

  expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  expect(response.status).toBe(204);
});

test('a code links only one of two devices that redeem it at once', async () => {
  const issuer = await backend.registerSyncingDevice();
  const code = await issuer.createPairingCode();

  const responses = await Promise.all(
    (await registerTwoDevices()).map((device) => device.redeemPairingCode(code)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
  expect(await issuer.listDevices()).toHaveLength(2);
});

test.each([
  [599_999, 204],
  [600_000, 400],
])('a code that is %d ms old gives status %d', async (ageMs, expectedStatus) => {
  const [phone, tablet] = await registerTwoDevices();
  const code = await phone.createPairingCode();
  backend.clock.epochMs += ageMs;

  expect((await tablet.redeemPairingCode(code)).status).toBe(expectedStatus);
});

test('entering a code on the device that shows it leaves the code valid', async () => {
  const [phone, tablet] = await registerTwoDevices();
  const code = await phone.createPairingCode();

  expect((await phone.redeemPairingCode(code)).body.code).toBe('own_pairing_code');
  expect((await tablet.redeemPairingCode(code)).status).toBe(204);
});

test('the eleventh attempt of a device in an hour is refused, even with the right code', async () => {
  const [phone, tablet] = await registerTwoDevices();
  for (let index = 0; index < 10; index += 1) {
    expect((await tablet.redeemPairingCode('00000000')).body.code).toBe('invalid_code');
  }

  const response = await tablet.redeemPairingCode(await phone.createPairingCode());

  expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
  backend.clock.epochMs += 3_600_000;
  expect((await tablet.redeemPairingCode(await phone.createPairingCode())).status).toBe(204);
});

test('new device tokens within one IPv6 /64 do not reset the limit of 50 attempts', async () => {
  const statuses = [];
  for (let index = 0; index < 51; index += 1) {
    const device = await backend.registerSyncingDevice('Phone', `2001:db8:ffff::${index + 1}`);
    statuses.push((await device.redeemPairingCode('00000000')).status);
  }

  expect(statuses).toEqual([...Array(50).fill(400), 429]);
});

test('links 20 devices and refuses the next', async () => {
  const issuer = await backend.registerSyncingDevice();
  const errorCodes = [];
  for (let index = 0; index < 20; index += 1) {
    const device = await backend.registerSyncingDevice();
    errorCodes.push((await device.redeemPairingCode(await issuer.createPairingCode())).body.code);
  }

  expect(errorCodes).toEqual([...Array(19).fill(undefined), 'device_limit_reached']);
  expect(await issuer.listDevices()).toHaveLength(20);
});

test('a pairing that would exceed the record limit changes neither device', async () => {
  const [phone, tablet] = await registerTwoDevices();
  await tablet.push(buildAnnotationRecord());
  const phoneGroupId = (await phone.pull()).cursor.split(':')[0];
  await backend.runSql('UPDATE sync_groups SET record_count = 50000 WHERE id = $1', [phoneGroupId]);

  const response = await tablet.redeemPairingCode(await phone.createPairingCode());

  expect(response.body.code).toBe('record_limit_reached');
  expect(listNames(await tablet.listDevices())).toEqual(['Tablet']);
  expect((await tablet.pull()).records).toHaveLength(1);
});

test('an unlinked device loses access, also after enabling sync again, and its code is void', async () => {
  const { phone, tablet } = await backend.registerLinkedDevices();
  await phone.push(buildAnnotationRecord());
  const tabletCode = await tablet.createPairingCode();
  const tabletId = (await phone.listDevices()).find(({ isCurrent }) => !isCurrent).id;

  await phone.send('DELETE', `/v1/sync/devices/${tabletId}`);

  expect((await tablet.pull()).code).toBe('not_linked');
  expect((await (await backend.registerSyncingDevice()).redeemPairingCode(tabletCode)).body.code).toBe(
    'invalid_code',
  );
  await tablet.send('PUT', '/v1/sync', { deviceName: 'Tablet' });
  expect((await tablet.pull()).records).toEqual([]);
  expect((await phone.pull()).records).toHaveLength(1);
});

test("cannot unlink another user's device", async () => {
  const [owner, otherUser] = await registerTwoDevices();
  const [{ id }] = await owner.listDevices();

  expect((await otherUser.send('DELETE', `/v1/sync/devices/${id}`)).status).toBe(404);
  expect(await owner.listDevices()).toHaveLength(1);
});

test('unlinking the last device deletes the records', async () => {
  const device = await backend.registerSyncingDevice();
  await device.push(buildAnnotationRecord({ id: 'orphan' }));

  await device.send('DELETE', `/v1/sync/devices/${(await device.listDevices())[0].id}`);

  expect(await backend.runSql(`SELECT FROM sync_records WHERE record_key = 'annotation/orphan'`)).toEqual([]);
});

test("deleting the server data unlinks every device and spares another user's records", async () => {
  const { phone, tablet } = await backend.registerLinkedDevices();
  const otherUser = await backend.registerSyncingDevice();
  await phone.push(buildAnnotationRecord({ id: 'deleted' }));
  await otherUser.push(buildAnnotationRecord());

  expect((await phone.send('DELETE', '/v1/data?scope=sync')).status).toBe(204);

  expect((await tablet.push(buildAnnotationRecord({ id: 'deleted' }))).code).toBe('not_linked');
  expect(await backend.runSql(`SELECT FROM sync_records WHERE record_key = 'annotation/deleted'`)).toEqual(
    [],
  );
  expect((await otherUser.pull()).records).toHaveLength(1);
});

test('eight devices that redeem codes concurrently end in one group with all their records', async () => {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    const devices = await Promise.all(Array.from({ length: 8 }, () => backend.registerSyncingDevice()));
    const codes = await Promise.all(devices.map((device) => device.createPairingCode()));

    const [responses] = await Promise.all([
      Promise.all(devices.map((device, index) => device.redeemPairingCode(codes.at(index - 1)))),
      ...devices.map((device, index) => device.push(buildAnnotationRecord({ id: `record-${index}` }))),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(204));
    expect((await devices[0].pull()).records).toHaveLength(8);
  }
});
