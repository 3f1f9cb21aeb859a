import { createStore } from 'jotai';
import { servicesAtom, type Services } from '../services/services';

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  return store;
}
