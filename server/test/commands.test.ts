import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { waitUntil } from '../../test/support/waitUntil';
import { createUniqueEmail, setUpTestBackend } from './testBackend';

const DAY_MS = 86_400_000;

const backend = setUpTestBackend();

function startCommand(fileName: string, env: Record<string, string>, commandArguments: string[] = []) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '..', fileName), ...commandArguments],
    { env },
  );
  const command = { child, output: '', exitCode: once(child, 'close').then(([exitCode]) => exitCode) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (command.output += chunk));
  return command;
}

test('the server names each invalid variable without printing its value', async () => {
  const command = startCommand('main.ts', {
    SMTP_URL: 'http://user:secret@127.0.0.1',
    TRUSTED_PROXIES: 'true',
  });

  expect(await command.exitCode).toBe(1);
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'TRUSTED_PROXIES'])
    expect(command.output).toContain(name);
  expect(command.output).not.toContain('secret');
});

test('on SIGTERM the server finishes the request in progress and exits with 0', async () => {
  const command = startCommand('main.ts', {
    DATABASE_URL: backend.databaseUrl,
    SMTP_URL: backend.mailSink.smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    PORT: '0',
  });
  const lockHolder = await backend.connectSqlClient();
  try {
    await waitUntil(() => command.output.includes('listening'));
    await lockHolder.query('BEGIN; LOCK devices');
    const response = fetch(`${/http:[^"]+/.exec(command.output)![0]}/v1/devices`, { method: 'POST' });
    await waitUntil(() => command.output.includes('/v1/devices'));

    command.child.kill('SIGTERM');
    await waitUntil(() => command.output.includes('shutting down'));
    await lockHolder.query('COMMIT');

    expect((await response).status).toBe(201);
    expect(await command.exitCode).toBe(0);
  } finally {
    command.child.kill('SIGKILL');
    await lockHolder.end();
  }
});

test('the operator extends access that has ended, counting from now', async () => {
  const [device, email] = [await backend.registerDevice(), createUniqueEmail()];
  backend.clock.epochMs = Date.now() - 100 * DAY_MS;
  await device.signIn(email);
  backend.clock.epochMs = Date.now();

  const command = startCommand('extendAccess.ts', { DATABASE_URL: backend.databaseUrl }, [
    email.toUpperCase(),
    '30',
  ]);

  expect(await command.exitCode).toBe(0);
  const { accessStatus, accessEndsAt } = (await device.send('GET', '/v1/account')).body;
  expect([accessStatus, Math.round((accessEndsAt - Date.now()) / DAY_MS)]).toEqual(['extended', 30]);
});

test('extending an unknown address fails with a message', async () => {
  const command = startCommand('extendAccess.ts', { DATABASE_URL: backend.databaseUrl }, [
    'nobody@example.com',
    '30',
  ]);

  expect(await command.exitCode).toBe(1);
  expect(command.output).toContain('No account has the address nobody@example.com');
});
