import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { describeRestoreResult, STORE_UNREACHABLE_TEXT } from '../../components/pro/describeRestoreResult';
import type { PurchaseResult } from '../../services/billing';
import { useServices } from '../../services/services';
import { purchaseProAtom, restorePurchaseAtom } from '../../storage/pro/proActions';
import { useRunAction } from '../../ui/toast';

export type ProPurchase = {
  /** Null while it loads and if the store is unreachable. */
  priceText: string | null;
  activeOperation: 'purchase' | 'restore' | null;
  /** The outcome of the last operation, in the user's words. */
  statusText: string | null;
  purchase: () => void;
  restore: () => void;
};

function describePurchaseResult(result: PurchaseResult): string | null {
  switch (result.status) {
    case 'pending':
      return 'Your purchase is waiting for approval. Pro unlocks as soon as the store confirms it.';
    case 'refused':
      return result.storeMessage;
    case 'unreachable':
      return STORE_UNREACHABLE_TEXT;
    case 'purchased':
    case 'cancelled':
      return null;
  }
}

export function useProPurchase(): ProPurchase {
  const { billing } = useServices();
  const purchasePro = useSetAtom(purchaseProAtom);
  const restorePurchase = useSetAtom(restorePurchaseAtom);
  const runAction = useRunAction();
  const [priceText, setPriceText] = useState<string | null>(null);
  const [activeOperation, setActiveOperation] = useState<ProPurchase['activeOperation']>(null);
  const [statusText, setStatusText] = useState<string | null>(null);

  useEffect(() => {
    void billing.getPriceText().then(setPriceText);
  }, [billing]);

  async function runOperation(
    operation: 'purchase' | 'restore',
    getStatusText: () => Promise<string | null>,
  ): Promise<void> {
    setActiveOperation(operation);
    setStatusText(null);
    await runAction(
      async () => setStatusText(await getStatusText()),
      "Couldn't save your purchase. Tap Restore purchase.",
    );
    setActiveOperation(null);
  }

  return {
    priceText,
    activeOperation,
    statusText,
    purchase: () => void runOperation('purchase', async () => describePurchaseResult(await purchasePro())),
    restore: () => void runOperation('restore', async () => describeRestoreResult(await restorePurchase())),
  };
}
