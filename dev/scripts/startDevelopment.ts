import { once } from 'node:events';
import { homedir } from 'node:os';
import path from 'node:path';
import { getDevelopmentDatabaseUrl } from '../backend/databases';
import { startDevelopmentBackend } from '../backend/startDevelopmentBackend';
import { spawnExpo } from '../expoCommand';
import { startFakeHub } from '../fakeHub';
import { startFileServer } from '../fileServer/startFileServer';
import { BUILD_DIRECTORY, PREVIEW_PROJECT_DIRECTORY, SAMPLE_DRIVE_DIRECTORY } from '../paths';
import type { PreviewConfig } from '../preview/previewConfig';

// The ports are fixed, because the browser stores records per origin and the app stores hub addresses.
const PREVIEW_PORT = Number(process.env.PORT ?? 8081);
const BACKEND_PORT = PREVIEW_PORT + 1;
const HUB_PORTS = { events: PREVIEW_PORT + 2, teslausb: PREVIEW_PORT + 3 };

function printAddress(name: string, address: string): void {
  console.log(`  ${name.padEnd(16)}${address}`);
}

async function startBackend(): Promise<string> {
  try {
    const { backendUrl, mailUrl } = await startDevelopmentBackend({
      databaseUrl: getDevelopmentDatabaseUrl(),
      port: BACKEND_PORT,
      onMail: ({ recipient, subject }) => console.log(`Mail to ${recipient}: ${subject}`),
    });
    printAddress('Backend', backendUrl);
    printAddress('Mail', mailUrl);
    return backendUrl;
  } catch (error) {
    printAddress('Backend', `not started: PostgreSQL is unreachable at DATABASE_URL (${String(error)})`);
    printAddress('', 'The app runs as it does offline, without sync and vehicle data.');
    return `http://127.0.0.1:${BACKEND_PORT}`;
  }
}

async function startHub(protocol: keyof typeof HUB_PORTS): Promise<string> {
  const { url } = await startFakeHub({
    driveDirectory: SAMPLE_DRIVE_DIRECTORY,
    protocol,
    port: HUB_PORTS[protocol],
  });
  printAddress(`Hub (${protocol})`, url);
  return url;
}

async function startDevelopment(): Promise<void> {
  printAddress('Preview', `http://localhost:${PREVIEW_PORT}`);
  const fileServer = await startFileServer(path.join(BUILD_DIRECTORY, 'previewContainers'));
  const config: PreviewConfig = {
    fileServerUrl: fileServer.url,
    dataDirectoryUri: fileServer.dataDirectoryUri,
    sampleDrivePath: SAMPLE_DRIVE_DIRECTORY,
    initialPickerPath: homedir(),
    backendUrl: await startBackend(),
    hubUrls: [await startHub('events'), await startHub('teslausb')],
  };

  const expoProcess = spawnExpo(
    ['start', '--localhost', '--port', String(PREVIEW_PORT), PREVIEW_PROJECT_DIRECTORY],
    {
      EXPO_PUBLIC_PREVIEW_CONFIG: JSON.stringify(config),
    },
  );
  process.once('SIGTERM', () => expoProcess.kill());
  const [exitCode] = (await once(expoProcess, 'exit')) as [number | null];
  process.exit(exitCode ?? 0);
}

void startDevelopment();
