import Fastify from 'fastify';
import { createKeyValueSecureStorage } from '../../../dev/keyValueSecureStorage';
import { findSignInCode } from '../../../dev/backend/mailSink';
import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { createUniqueEmail, setUpTestBackend } from '../../../server/test/testBackend';
import { createBackendVehicleData } from './backendVehicleData';
import { createHttpBackend } from './httpBackend';

const server = setUpTestBackend();

function createBackend(baseUrl = server.servers[0].url, storedValues = {}) {
  const secureStorage = createKeyValueSecureStorage(createMemoryKeyValueStore(storedValues));
  return createHttpBackend({ baseUrl, secureStorage, deviceName: 'Phone' });
}

const countDevices = async () => (await server.runSql('SELECT FROM devices')).length;

test.each(['https://backend.example/api/', 'http://127.0.0.1:8080', 'http://localhost', 'http://[::1]:8080'])(
  'accepts the address %s',
  (baseUrl) => expect(() => createBackend(baseUrl)).not.toThrow(),
);

test.each([
  'http://backend.example',
  'http://127.0.0.1.example',
  'http://localhost@backend.example',
  'ftp://localhost',
])('refuses the address %s', (baseUrl) => expect(() => createBackend(baseUrl)).toThrow('must use https'));

test.each([
  ['without a token', {}],
  ['with a token that the server does not know', { 'secret/backend.deviceToken': 'unknown' }],
])('concurrent requests %s register one device', async (_title, storedValues) => {
  const backend = createBackend(undefined, storedValues);
  const initialCount = await countDevices();

  await Promise.all([backend.enableSync(), backend.enableSync(), backend.enableSync()]);

  expect(await countDevices()).toBe(initialCount + 1);
  expect(await backend.listLinkedDevices()).toMatchObject([{ name: 'Phone', isCurrent: true }]);
});

test('deleting the server data of an install that never used the backend registers nothing', async () => {
  const initialCount = await countDevices();

  await createBackend().deleteServerData('sync');

  expect(await countDevices()).toBe(initialCount);
});

test('reads a range of 13 hours, which exceeds the limit of one request', async () => {
  const [vehicleData, email] = [createBackendVehicleData(createBackend()), createUniqueEmail()];
  await vehicleData.requestSignInCode(email);
  await vehicleData.signIn(email, findSignInCode(server.mailSink.receivedMails, email));
  const times = ['2026-09-14T00:00:00Z', '2026-09-14T06:00:00Z', '2026-09-14T12:59:59Z'];
  await fetch(vehicleData.uploadUrl, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await vehicleData.createUploadKey()}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ snapshots: times.map((at) => ({ at, batteryPct: 72 })) }),
  });

  const snapshots = await vehicleData.listSnapshots({
    startEpochMs: Date.parse('2026-09-14T00:00:00Z'),
    endEpochMs: Date.parse('2026-09-14T13:00:00Z'),
  });

  expect(snapshots).toMatchObject(
    times.map((at) => ({ epochMs: Date.parse(at), batteryPct: 72, tempC: null })),
  );
});

test.each([
  [429, { 'retry-after': '120' }, { code: 'rate_limited', retryAfterMs: 120_000 }],
  [
    503,
    { 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' },
    { code: 'unreachable', retryAfterMs: 86_400_000 },
  ],
  [401, {}, { code: 'unreachable', retryAfterMs: 0 }],
  [200, {}, { code: 'unreachable', retryAfterMs: 0 }],
])("reports a proxy's HTML page with status %d and headers %j", async (status, headers, expectedError) => {
  const proxy = Fastify({ forceCloseConnections: true });
  proxy.all('*', (_request, reply) =>
    reply.status(status).headers(headers).type('text/html').send('<h1>Proxy</h1>'),
  );
  const backend = createBackend(await proxy.listen({ host: '127.0.0.1', port: 0 }), {
    'secret/backend.deviceToken': 'token',
  });

  const results = await Promise.allSettled([backend.pullRecords(null), backend.deleteServerData('sync')]);
  await proxy.close();

  expect(results).toMatchObject([{ reason: expectedError }, { reason: expectedError }]);
});
