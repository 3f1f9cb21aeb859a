import { getAppTransactionIOS, getAvailablePurchases, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';
import type { EntitlementSource } from '../../services/billing';
import type { BuildSettings } from '../buildSettings';

export const PRO_PRODUCT_ID = 'pro_unlock';

export type LegacySettings = Pick<BuildSettings, 'legacyCutoffBuildNumber' | 'legacyProductId'>;

export function isCompletedPurchase(purchase: Purchase, productId: string | undefined): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === productId && purchase.purchaseState === 'purchased' && !isRevoked;
}

async function isLegacyAppStoreBuyer(cutoffBuildNumber: number): Promise<boolean> {
  const transaction = await getAppTransactionIOS();
  if (!transaction) throw new Error('getAppTransactionIOS returned null');
  // `originalAppVersion` is a build number, and is always "1.0" outside production.
  const isProduction = transaction.environment.toLowerCase() === 'production';
  return isProduction && Number.parseInt(transaction.originalAppVersion, 10) < cutoffBuildNumber;
}

/** Rejects if any query fails, so that an incomplete answer never revokes the entitlement. */
export async function queryEntitlementSource(settings: LegacySettings): Promise<EntitlementSource> {
  const purchases = await getAvailablePurchases();
  if (purchases.some((purchase) => isCompletedPurchase(purchase, PRO_PRODUCT_ID))) return 'purchase';
  if (purchases.some((purchase) => isCompletedPurchase(purchase, settings.legacyProductId))) return 'legacy';
  if (Platform.OS !== 'ios' || settings.legacyCutoffBuildNumber === undefined) return 'none';
  return (await isLegacyAppStoreBuyer(settings.legacyCutoffBuildNumber)) ? 'legacy' : 'none';
}
