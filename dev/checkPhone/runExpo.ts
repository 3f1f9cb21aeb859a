import { once } from 'node:events';
import { spawnExpo } from '../expoCommand';

/** Sets every optional setting, so that the check sees where each one ends up. */
export const CHECK_ENVIRONMENT = {
  APP_IDENTIFIER: 'com.example.check',
  BUILD_NUMBER: '200',
  BACKEND_URL: 'https://backend.example',
  SUPPORT_URL: 'https://support.example',
  GOOGLE_MAPS_API_KEY: 'check-maps-key',
  LEGACY_CUTOFF_BUILD_NUMBER: '100',
  LEGACY_PRODUCT_ID: 'legacy_unlock',
};

export async function runExpo(commandArguments: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(commandArguments, CHECK_ENVIRONMENT), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${commandArguments.join(' ')} ended with exitCode ${exitCode}`);
}
