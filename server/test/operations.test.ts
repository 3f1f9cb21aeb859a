import { waitUntil } from '../../test/support/waitUntil';
import { connectDatabase } from '../database';
import { deleteExpiredRows } from '../repositories/maintenance';
import { buildAnnotationRecord, createUniqueEmail, setUpTestBackend, START_EPOCH_MS } from './testBackend';

const backend = setUpTestBackend();

async function readOperations() {
  const { paths } = (await backend.send('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );
}

test('the OpenAPI description holds the limits of the protocol', async () => {
  const push = (await readOperations()).find(
    ({ path, method }) => path === '/v1/sync/records' && method === 'POST',
  );

  expect(push.requestBody.content['application/json'].schema.properties.records.maxItems).toBe(200);
});

test('only the probes and registration answer without a valid token', async () => {
  const publicPaths = [];
  for (const { path, method } of await readOperations()) {
    const { status } = await backend.send(method, path, { token: 'unknown' });
    if (status !== 401) publicPaths.push(path);
  }

  expect(publicPaths).toEqual(['/health', '/ready', '/v1/devices']);
});

test.each([
  ['application/json', '{"deviceName":', 'not valid JSON'],
  ['text/plain', '{"deviceName":"Phone"}', 'must be application/json'],
])('refuses a %s body of %j', async (contentType, payload, expectedText) => {
  const headers = {
    authorization: `Bearer ${(await backend.registerDevice()).token}`,
    'content-type': contentType,
  };

  const response = await backend.servers[0].app.inject({ method: 'PUT', url: '/v1/sync', headers, payload });

  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(expectedText),
  });
});

test('neither the database nor the log holds a token, key, code or address', async () => {
  const email = createUniqueEmail();
  const device = await backend.registerSyncingDevice('Phone', '198.51.100.77');
  await device.signIn(email);
  const { uploadKey } = (await device.send('POST', '/v1/account/upload-key')).body;
  const secrets = [device.token, uploadKey, await device.createPairingCode(), email, '198.51.100.77'];
  await device.send('GET', `/v1/unknown?email=${email}`);

  await backend.runSql('SET xmlbinary = hex');
  const [{ dump }] = await backend.runSql(`SELECT schema_to_xml('public', true, false, '') AS dump`);

  expect(dump).toContain('Phone');
  expect(backend.logLines.map((line) => JSON.parse(line).req?.url)).toContain('/v1/session');
  for (const secret of secrets) {
    expect(`${dump}${backend.logLines.join('')}`).not.toContain(secret);
    expect(dump.toLowerCase()).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test.each([
  ['ignores X-Forwarded-For by default', [], '198.51.100.1', 1],
  ['believes X-Forwarded-For from a trusted proxy', ['198.51.100.2'], '198.51.100.2', 0],
])('%s', async (_title, trustedProxies, remoteAddress, expectedRefusalCount) => {
  const { app } = await backend.startInstance({ trustedProxies });
  let refusalCount = 0;
  for (let index = 0; index <= 100; index += 1) {
    const headers = { 'x-forwarded-for': `203.0.113.${index}` };
    const response = await app.inject({ method: 'POST', url: '/v1/devices', remoteAddress, headers });
    if (response.statusCode === 429) refusalCount += 1;
  }

  expect(refusalCount).toBe(expectedRefusalCount);
});

test('recovers after pg_terminate_backend closes idle connections and one in a transaction', async () => {
  const { databaseUrl } = await backend.createDatabase();
  const { app } = await backend.startInstance({ databaseUrl });
  const { token } = (await app.inject({ method: 'POST', url: '/v1/devices' })).json();
  const send = (method, url, payload?) =>
    app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
  const push = () => send('POST', '/v1/sync/records', { records: [buildAnnotationRecord()] });
  await send('PUT', '/v1/sync', { deviceName: 'Phone' });
  const lockHolder = await backend.connectSqlClient(databaseUrl);
  await lockHolder.query('BEGIN; LOCK sync_records');
  const blockedPush = push();
  await waitUntil(
    async () =>
      (
        await lockHolder.query(
          `SELECT FROM pg_locks WHERE relation = 'sync_records'::regclass AND NOT granted`,
        )
      ).rowCount === 1,
  );
  await Promise.all([send('GET', '/ready'), send('GET', '/ready')]);

  await lockHolder.query(`
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user`);
  await lockHolder.end();

  expect((await blockedPush).json().code).toBe('internal_error');
  expect((await push()).json()).toEqual({ results: [{ status: 'accepted' }] });
  expect((await send('GET', '/v1/sync/records')).json().records).toHaveLength(1);
});

test('is healthy but not ready without its database', async () => {
  const { databaseUrl, dropDatabase } = await backend.createDatabase();
  const { app } = await backend.startInstance({ databaseUrl });
  expect((await app.inject('/ready')).statusCode).toBe(200);

  await dropDatabase();

  expect([(await app.inject('/health')).statusCode, (await app.inject('/ready')).statusCode]).toEqual([
    200, 503,
  ]);
});

test('cleanup removes expired rows and unused devices, and keeps the devices in use', async () => {
  const [unusedDevice, signedInDevice] = [await backend.registerDevice(), await backend.registerDevice()];
  const syncingDevice = await backend.registerSyncingDevice();
  await signedInDevice.signIn(createUniqueEmail());
  await syncingDevice.createPairingCode();
  const database = connectDatabase(backend.databaseUrl);

  await deleteExpiredRows(database, new Date(START_EPOCH_MS + 31 * 86_400_000));
  await database.destroy();

  expect(await backend.runSql('SELECT FROM rate_limits UNION ALL SELECT FROM pairing_codes')).toEqual([]);
  expect((await unusedDevice.pull()).code).toBe('invalid_token');
  expect((await syncingDevice.pull()).records).toEqual([]);
  expect((await signedInDevice.send('GET', '/v1/account')).status).toBe(200);
});

test.each(['/v1/%zz', `/v1/sync/devices/${'a'.repeat(300)}`])(
  'refuses malformed path %# with the documented error body',
  async (path) => {
    expect((await backend.send('DELETE', path)).body).toEqual({
      code: 'invalid_request',
      message: expect.any(String),
    });
  },
);
