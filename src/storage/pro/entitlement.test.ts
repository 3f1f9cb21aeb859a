import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import storedEntitlement from '../../../test/fixtures/storedFormats/entitlement.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { entitlementAtom, isProAtom } from './entitlement';

test('opens an entitlement stored in version 1', () => {
  const { store } = createTestStore({ keyValueStore: createMemoryKeyValueStore(storedEntitlement) });

  expect(store.get(entitlementAtom)).toEqual({ source: 'legacy', verifiedAt: 1_799_560_000_000 });
});

test('starts without Pro', () => {
  expect(createTestStore().store.get(isProAtom)).toBe(false);
});
