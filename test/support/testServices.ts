import { createNodeServices } from '../../dev/node/nodeServices';
import type { Services } from '../../src/services/services';
import { createAppStore } from '../../src/storage/appStore';
import { createTemporaryDirectory } from './temporaryDirectory';

export function createTestServices(overrides: Partial<Services> = {}) {
  return createNodeServices(createTemporaryDirectory(), overrides);
}

/** To simulate a relaunch, call `createAppStore` again with the returned `services`. */
export function createTestStore(overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  return { services, store: createAppStore(services) };
}
