import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createFakeNativeEvents } from '../../../test/fakeNativeEvents';
import { createExpoIapBilling } from './expoIapBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAppTransactionIOS: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRO_PURCHASE = { productId: 'pro_unlock', purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PRO_PURCHASE, purchaseState: 'pending' };

function createFixture({ platformName = 'ios', purchases = [], settings = {} } = {}) {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', platformName);
  const events = createFakeNativeEvents();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ displayPrice: '14,99 €' }]);
  iap.getAvailablePurchases.mockResolvedValue(purchases);
  iap.restorePurchases.mockResolvedValue(undefined);
  iap.purchaseUpdatedListener.mockImplementation((listener) => events.addListener('purchase', listener));
  iap.purchaseErrorListener.mockImplementation((listener) => events.addListener('error', listener));
  function answerPurchase(eventName, payload) {
    iap.requestPurchase.mockImplementation(async () => {
      setImmediate(() => events.emitEvent(eventName, payload));
      return null;
    });
  }
  return { events, answerPurchase, billing: createExpoIapBilling(settings) };
}

afterEach(() => jest.restoreAllMocks());

describe('ownership', () => {
  test.each([
    ['a purchase', [PRO_PURCHASE], 'purchase'],
    ['a pending purchase', [PENDING_PURCHASE], 'none'],
    ['a refunded purchase', [{ ...PRO_PURCHASE, revocationDateIOS: 1 }], 'none'],
    ['the legacy product', [{ ...PRO_PURCHASE, productId: 'old_unlock' }], 'legacy'],
    ['another product', [{ ...PRO_PURCHASE, productId: 'other' }], 'none'],
  ])('maps %s to its source', async (_description, purchases, source) => {
    const { billing } = createFixture({ purchases, settings: { legacyProductId: 'old_unlock' } });

    expect(await billing.queryOwnership()).toEqual({ status: 'verified', source });
  });

  test.each([
    ['Production', '99', 'legacy'],
    ['Production', '100', 'none'],
    ['Sandbox', '1.0', 'none'],
  ])('maps a first download in %s of build %s to %s', async (environment, originalAppVersion, source) => {
    const { billing } = createFixture({ settings: { legacyCutoffBuildNumber: 100 } });
    iap.getAppTransactionIOS.mockResolvedValue({ environment, originalAppVersion });

    expect(await billing.queryOwnership()).toEqual({ status: 'verified', source });
  });

  test('ignores the cutoff on Android', async () => {
    const { billing } = createFixture({
      platformName: 'android',
      settings: { legacyCutoffBuildNumber: 100 },
    });

    expect(await billing.queryOwnership()).toEqual({ status: 'verified', source: 'none' });
  });

  test('is unreachable when the app transaction cannot be read', async () => {
    const { billing } = createFixture({ settings: { legacyCutoffBuildNumber: 100 } });
    iap.getAppTransactionIOS.mockRejectedValue(new Error('offline'));

    expect(await billing.queryOwnership()).toEqual({ status: 'unreachable' });
  });

  test('calls the restore function, which can prompt, only from restorePurchases', async () => {
    const { billing } = createFixture();

    await billing.queryOwnership();
    await billing.restorePurchases();

    expect(iap.restorePurchases).toHaveBeenCalledTimes(1);
  });
});

test('connects again after a failed connection', async () => {
  const { billing } = createFixture();
  iap.initConnection.mockRejectedValueOnce(new Error('offline'));

  expect([await billing.getPriceText(), await billing.getPriceText()]).toEqual([null, '14,99 €']);
});

describe('purchase', () => {
  test.each([
    ['purchase', PRO_PURCHASE, { status: 'purchased' }],
    ['purchase', PENDING_PURCHASE, { status: 'pending' }],
    ['error', { code: 'deferred-payment' }, { status: 'pending' }],
    ['error', { code: 'user-cancelled' }, { status: 'cancelled' }],
    ['error', { code: 'network-error' }, { status: 'unreachable' }],
    [
      'error',
      { code: 'billing-unavailable', message: 'Declined' },
      { status: 'refused', storeMessage: 'Declined' },
    ],
  ])('maps the %s event %j to %j', async (eventName, payload, expectedResult) => {
    const { events, answerPurchase, billing } = createFixture();
    answerPurchase(eventName, payload);

    expect(await billing.purchasePro()).toEqual(expectedResult);
    expect(events.countListeners()).toBe(0);
  });

  test.each([
    [PRO_PURCHASE, 'purchased'],
    [PENDING_PURCHASE, 'pending'],
  ])('maps already-owned with the receipt %j to %s', async (purchase, status) => {
    const { billing } = createFixture({ purchases: [purchase] });
    iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });

    expect(await billing.purchasePro()).toEqual({ status });
  });

  test('finishes nothing by itself', async () => {
    const { answerPurchase, billing } = createFixture({ purchases: [PRO_PURCHASE] });
    answerPurchase('purchase', PRO_PURCHASE);

    await billing.purchasePro();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('notifies subscribers only of a completed purchase outside purchasePro', async () => {
    const { events, answerPurchase, billing } = createFixture();
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    answerPurchase('purchase', PRO_PURCHASE);

    await billing.purchasePro();
    events.emitEvent('purchase', PENDING_PURCHASE);
    events.emitEvent('purchase', PRO_PURCHASE);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('finishes completed, unacknowledged purchases as non-consumable', async () => {
  const purchase = { ...PRO_PURCHASE, isAcknowledgedAndroid: false };
  const { billing } = createFixture({
    purchases: [PENDING_PURCHASE, { ...PRO_PURCHASE, isAcknowledgedAndroid: true }, purchase],
  });

  await billing.finishTransactions();

  expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
});
