import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/backend/databases';
import { findSignInCode, startMailSink } from '../../dev/backend/mailSink';
import { createServer, type ServerOptions } from '../createServer';
import { createMailer } from '../mailer';

export const START_EPOCH_MS = Date.parse('2026-09-15T12:00:00Z');

/** Two server instances on one temporary database, with a mail sink and a clock that the test sets. */
async function startTestBackend() {
  const databases: TemporaryDatabase[] = [];
  const sqlClients: pg.Client[] = [];

  async function createDatabase() {
    const database = await createTemporaryDatabase();
    databases.push(database);
    return database;
  }

  async function connectSqlClient(url = databaseUrl) {
    const client = new pg.Client(url);
    sqlClients.push(client);
    await client.connect();
    return client;
  }

  const { databaseUrl } = await createDatabase();
  const mailSink = await startMailSink();
  const clock = { epochMs: START_EPOCH_MS };
  const logLines: string[] = [];
  const instances: Awaited<ReturnType<typeof createServer>>[] = [];
  const sqlClient = await connectSqlClient();

  async function startInstance(options: Partial<ServerOptions> = {}) {
    const app = await createServer({
      databaseUrl,
      mailer: createMailer(mailSink.smtpUrl, 'no-reply@example.com'),
      trustedProxies: [],
      log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
      getCurrentTime: () => new Date(clock.epochMs),
      ...options,
    });
    instances.push(app);
    return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
  }

  const servers = await Promise.all([startInstance(), startInstance()]);
  let requestCount = 0;
  let clientCount = 0;

  /** Alternates between the instances, so every test also shows that they share all state. */
  async function send(method, url: string, { token, body, remoteAddress } = {}) {
    requestCount += 1;
    const response = await servers[requestCount % 2].app.inject({
      method,
      url,
      payload: body,
      remoteAddress,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    return { status: response.statusCode, headers: response.headers, body: response.body && response.json() };
  }

  /** Each device has its own client address unless `remoteAddress` is given. */
  async function registerDevice(remoteAddress = `2001:db8:${(clientCount += 1)}::1`) {
    const { token } = (await send('POST', '/v1/devices', { remoteAddress })).body;
    const sendAsDevice = (method, url: string, body?: object) =>
      send(method, url, { token, body, remoteAddress });

    async function requestCode(email: string) {
      await sendAsDevice('POST', '/v1/sign-in-code', { email });
      return findSignInCode(mailSink.receivedMails, email);
    }

    return {
      token,
      send: sendAsDevice,
      requestCode,
      signIn: async (email: string) =>
        sendAsDevice('POST', '/v1/session', { email, code: await requestCode(email) }),
      push: async (...records: unknown[]) =>
        (await sendAsDevice('POST', '/v1/sync/records', { records })).body,
      pull: async (cursor?: string) =>
        (await sendAsDevice('GET', `/v1/sync/records${cursor ? `?cursor=${cursor}` : ''}`)).body,
      createPairingCode: async () => (await sendAsDevice('POST', '/v1/sync/pairing-code')).body.code,
      redeemPairingCode: (code: string) => sendAsDevice('POST', '/v1/sync/devices', { code }),
      listDevices: async () => (await sendAsDevice('GET', '/v1/sync/devices')).body.devices,
    };
  }

  async function registerSyncingDevice(deviceName = 'Phone', remoteAddress?: string) {
    const device = await registerDevice(remoteAddress);
    await device.send('PUT', '/v1/sync', { deviceName });
    return device;
  }

  return {
    databaseUrl,
    servers,
    clock,
    logLines,
    mailSink,
    send,
    startInstance,
    createDatabase,
    connectSqlClient,
    registerDevice,
    registerSyncingDevice,
    async registerLinkedDevices() {
      const [phone, tablet] = [await registerSyncingDevice('Phone'), await registerSyncingDevice('Tablet')];
      await tablet.redeemPairingCode(await phone.createPairingCode());
      return { phone, tablet };
    },
    runSql: async (text: string, values?: unknown[]) => (await sqlClient.query(text, values)).rows,
    async close() {
      await Promise.all(sqlClients.map((client) => client.end()));
      await Promise.all([...instances.map((app) => app.close()), mailSink.close()]);
      for (const { dropDatabase } of databases) await dropDatabase();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Registers the Jest hooks that run one backend for the file. The result is usable inside tests. */
export function setUpTestBackend() {
  const backend = {} as TestBackend;
  beforeAll(async () => void Object.assign(backend, await startTestBackend()));
  beforeEach(() => {
    backend.clock.epochMs = START_EPOCH_MS;
  });
  afterAll(() => backend.close());
  return backend;
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildAnnotationRecord(overrides = {}) {
  return {
    kind: 'annotation',
    id: 'annotation-1',
    sourceEventId: '2026-09-14_16-42-51',
    segmentTimestamp: '2026-09-14T16:42:00',
    name: 'Near miss',
    startMs: 5_000,
    endMs: 8_000,
    color: '#D2F65A',
    updatedAt: 1_000,
    deleted: false,
    ...overrides,
  };
}
