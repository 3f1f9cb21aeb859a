import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { PREVIEW_BUILD_DIRECTORY, PREVIEW_PROJECT_DIRECTORY } from './paths';

const EXPO_ENVIRONMENT = {
  // Without these three, the Expo CLI contacts Expo's servers, downloads a debugger and advertises
  // itself on the local network.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // The repository's tsconfig.json covers the preview.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export function spawnExpo(
  commandArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  const nodeOptions = ['--require', require.resolve('./node20Polyfills.js')];
  return spawn(process.execPath, [...nodeOptions, require.resolve('expo/bin/cli'), ...commandArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}

/** Writes the preview as a production bundle to `PREVIEW_BUILD_DIRECTORY`. */
export async function buildPreview(): Promise<void> {
  const outputOptions = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_BUILD_DIRECTORY];
  const [exitCode] = await once(spawnExpo(['export', ...outputOptions, PREVIEW_PROJECT_DIRECTORY]), 'exit');
  if (exitCode !== 0) throw new Error(`expo export ended with exitCode ${exitCode}`);
}
