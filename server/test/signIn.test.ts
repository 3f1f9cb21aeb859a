import { startMailSink } from '../../dev/backend/mailSink';
import { createMailer } from '../mailer';
import { createUniqueEmail, setUpTestBackend, START_EPOCH_MS } from './testBackend';

const DAY_MS = 86_400_000;

const backend = setUpTestBackend();

const createWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function requestCodeOnNewDevice(email = createUniqueEmail()) {
  const device = await backend.registerDevice();
  const code = await device.requestCode(email);
  const submitCode = (typedCode: string) => device.send('POST', '/v1/session', { email, code: typedCode });
  return { device, email, code, submitCode };
}

test('the mailed code signs the device in and starts a 14-day trial', async () => {
  const { code, submitCode } = await requestCodeOnNewDevice();

  expect((await submitCode(code)).body).toEqual({
    accessStatus: 'trial',
    accessEndsAt: START_EPOCH_MS + 14 * DAY_MS,
    uploadKeyCreatedAt: null,
    lastSnapshotReceivedAt: null,
  });
});

test('ignores the case of the address and spaces around it and in the code', async () => {
  const { device, email, code } = await requestCodeOnNewDevice();
  const body = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` };

  expect((await device.send('POST', '/v1/session', body)).status).toBe(200);
});

test('a code works once, also when it is submitted twice at once', async () => {
  const { code, submitCode } = await requestCodeOnNewDevice();

  const responses = await Promise.all([submitCode(code), submitCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test.each([
  [599_999, 200],
  [600_000, 400],
])('a code that is %d ms old gives status %d', async (ageMs, expectedStatus) => {
  const { code, submitCode } = await requestCodeOnNewDevice();
  backend.clock.epochMs += ageMs;

  expect((await submitCode(code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])('the right code after %d concurrent wrong ones gives status %d', async (wrongCount, expectedStatus) => {
  const { code, submitCode } = await requestCodeOnNewDevice();
  await Promise.all(Array.from({ length: wrongCount }, () => submitCode(createWrongCode(code))));

  expect((await submitCode(code)).status).toBe(expectedStatus);
});

test('a code is valid for no other address and on no other device', async () => {
  const { device, email, code } = await requestCodeOnNewDevice();
  const otherDevice = await backend.registerDevice();

  expect((await device.send('POST', '/v1/session', { email: createUniqueEmail(), code })).status).toBe(400);
  expect((await otherDevice.send('POST', '/v1/session', { email, code })).status).toBe(400);
});

test('an address gets five mails an hour, whatever the device and client address', async () => {
  const email = createUniqueEmail();
  const statuses = [];
  for (let index = 0; index < 6; index += 1) {
    statuses.push(
      (await (await backend.registerDevice()).send('POST', '/v1/sign-in-code', { email })).status,
    );
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  expect(backend.mailSink.receivedMails.filter(({ recipient }) => recipient === email)).toHaveLength(5);
});

test('a device requests ten codes an hour, whatever the address', async () => {
  const device = await backend.registerDevice();

  const responses = await Promise.all(
    Array.from({ length: 11 }, () => device.send('POST', '/v1/sign-in-code', { email: createUniqueEmail() })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(204), 429]);
});

test('an address gets 20 attempts a day, whatever the device and client address', async () => {
  const email = createUniqueEmail();
  const statuses = [];
  for (const attemptCount of [5, 5, 5, 5, 1]) {
    const { code, submitCode } = await requestCodeOnNewDevice(email);
    for (let index = 0; index < attemptCount; index += 1)
      statuses.push((await submitCode(createWrongCode(code))).status);
  }

  expect(statuses).toEqual([...Array(20).fill(400), 429]);
});

test('attempts from devices without a mailed code do not lock the owner out', async () => {
  const body = { email: createUniqueEmail(), code: '000000' };
  for (let index = 0; index < 21; index += 1)
    await (await backend.registerDevice()).send('POST', '/v1/session', body);

  expect((await (await backend.registerDevice()).signIn(body.email)).status).toBe(200);
});

test('a known and an unknown address get the same responses', async () => {
  const knownEmail = createUniqueEmail();
  await (await backend.registerDevice()).signIn(knownEmail);

  async function collectResponses(email: string) {
    const { device, code, submitCode } = await requestCodeOnNewDevice(email);
    const responses = [
      await submitCode(createWrongCode(code)),
      await device.send('POST', '/v1/sign-in-code', { email }),
    ];
    return responses.map(({ status, body }) => ({ status, body }));
  }

  expect(await collectResponses(knownEmail)).toEqual(await collectResponses(createUniqueEmail()));
});

test.each(['owner', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'refuses the address %j and sends no mail',
  async (email) => {
    const mailCount = backend.mailSink.receivedMails.length;

    const response = await (await backend.registerDevice()).send('POST', '/v1/sign-in-code', { email });

    expect(response.body.code).toBe('invalid_request');
    expect(backend.mailSink.receivedMails).toHaveLength(mailCount);
  },
);

test('reports a refused mail without logging its recipient', async () => {
  const refusingSink = await startMailSink(async ({ recipient }) => {
    throw new Error(`${recipient} has no mailbox`);
  });
  const { app } = await backend.startInstance({
    mailer: createMailer(refusingSink.smtpUrl, 'no-reply@example.com'),
  });
  const headers = { authorization: `Bearer ${(await backend.registerDevice()).token}` };
  const email = createUniqueEmail();

  const response = await app.inject({ method: 'POST', url: '/v1/sign-in-code', headers, payload: { email } });
  await refusingSink.close();

  expect([response.statusCode, response.json().code]).toEqual([502, 'mail_not_sent']);
  expect(backend.logLines.join('')).toContain('mail not sent');
  expect(backend.logLines.join('')).not.toContain(email);
});

test.each([
  ['a new device with the same address', { isNewDevice: true }],
  ['a new address on the same device', { isNewEmail: true }],
  ['signing in after deleting the server data', { isDataDeleted: true }],
])('%s keeps the earlier trial start', async (_title, { isNewDevice, isNewEmail, isDataDeleted }) => {
  const [device, email] = [await backend.registerDevice(), createUniqueEmail()];
  await device.signIn(email);
  if (isDataDeleted) await device.send('DELETE', '/v1/data?scope=all');
  backend.clock.epochMs += 3 * DAY_MS;

  const secondDevice = isNewDevice ? await backend.registerDevice() : device;
  const response = await secondDevice.signIn(isNewEmail ? createUniqueEmail() : email);

  expect(response.body.accessEndsAt).toBe(START_EPOCH_MS + 14 * DAY_MS);
});

test('signing out affects only that device', async () => {
  const [phone, tablet, email] = [
    await backend.registerDevice(),
    await backend.registerDevice(),
    createUniqueEmail(),
  ];
  await phone.signIn(email);
  await tablet.signIn(email);

  await phone.send('DELETE', '/v1/session');

  expect(await phone.send('GET', '/v1/account')).toMatchObject({
    status: 401,
    body: { code: 'sign_in_required' },
  });
  expect((await tablet.send('GET', '/v1/account')).status).toBe(200);
});
