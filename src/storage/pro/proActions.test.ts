import { createFaultyBilling } from '../../../test/fakeBilling';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createTestStore } from '../../../test/support/testServices';
import { createAppStore } from '../appStore';
import { entitlementAtom, isProAtom } from './entitlement';
import { purchaseProAtom, refreshEntitlementAtom, restorePurchaseAtom } from './proActions';
import { startEntitlementRefresh } from './startEntitlementRefresh';

function setUpStore(ownedSource?: 'purchase' | 'legacy') {
  const billing = createFaultyBilling(ownedSource);
  const device = createFakeDevice();
  return { billing, device, ...createTestStore({ billing, device }) };
}

const flushPromises = () => new Promise(setImmediate);

test('unlocks Pro after a purchase', async () => {
  const { store } = setUpStore();

  await store.set(purchaseProAtom);

  expect(store.get(isProAtom)).toBe(true);
});

test('stores the entitlement before it finishes the transaction', async () => {
  const { store, services, billing } = setUpStore();
  let storedSourceAtFinish;
  billing.finishTransactions.mockImplementation(async () => {
    storedSourceAtFinish = createAppStore(services).get(entitlementAtom).source;
  });

  await store.set(purchaseProAtom);

  expect(storedSourceAtFinish).toBe('purchase');
});

test.each([
  { status: 'pending' },
  { status: 'cancelled' },
  { status: 'refused', storeMessage: 'Card declined' },
  { status: 'unreachable' },
])('does not unlock Pro when the purchase is $status', async (purchaseResult) => {
  const { store, billing } = setUpStore();
  billing.faults.purchaseResult = purchaseResult;

  await store.set(purchaseProAtom);

  expect(store.get(isProAtom)).toBe(false);
});

test('unlocks Pro when a pending purchase is approved', async () => {
  const { store, billing } = setUpStore();
  startEntitlementRefresh(store);
  await flushPromises();

  billing.setOwnedSource('purchase');
  await flushPromises();

  expect(store.get(isProAtom)).toBe(true);
});

test('unlocks Pro at launch for a buyer of the earlier version', async () => {
  const { store } = setUpStore('legacy');

  startEntitlementRefresh(store);
  await flushPromises();

  expect(store.get(entitlementAtom).source).toBe('legacy');
});

test('restores a purchase on a fresh install', async () => {
  const { store } = setUpStore('purchase');

  await store.set(restorePurchaseAtom);

  expect(store.get(isProAtom)).toBe(true);
});

test('keeps Pro after a relaunch while the store is unreachable', async () => {
  const { store, services, billing } = setUpStore();
  await store.set(purchaseProAtom);
  billing.faults.isUnreachable = true;
  const relaunchedStore = createAppStore(services);

  await relaunchedStore.set(refreshEntitlementAtom);

  expect(relaunchedStore.get(isProAtom)).toBe(true);
});

test('revokes a refunded purchase on the return to the foreground', async () => {
  const { store, billing, device } = setUpStore('purchase');
  startEntitlementRefresh(store);
  await flushPromises();
  billing.setOwnedSource('none');

  device.setForeground(true);
  await flushPromises();

  expect(store.get(isProAtom)).toBe(false);
});

test('keeps a purchase that completes while an older query is pending', async () => {
  const { store, billing } = setUpStore();
  let answerQuery;
  billing.queryOwnership = () => new Promise((resolve) => (answerQuery = resolve));
  const refresh = store.set(refreshEntitlementAtom);
  await store.set(purchaseProAtom);

  answerQuery({ status: 'verified', source: 'none' });
  await refresh;

  expect(store.get(isProAtom)).toBe(true);
});
