import { useSetAtom } from 'jotai';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { describeRestoreResult } from '../../components/pro/describeRestoreResult';
import { restorePurchaseAtom } from '../../storage/pro/proActions';
import { ListRow } from '../../ui/ListRow';
import { toastAtom, useRunAction } from '../../ui/toast';

export function RestorePurchaseRow(): ReactNode {
  const restorePurchase = useSetAtom(restorePurchaseAtom);
  const showToast = useSetAtom(toastAtom);
  const runAction = useRunAction();
  const [isRestoring, setIsRestoring] = useState(false);

  async function runRestore(): Promise<void> {
    setIsRestoring(true);
    await runAction(async () => {
      const result = await restorePurchase();
      showToast({ message: describeRestoreResult(result), isError: result.status === 'unreachable' });
    });
    setIsRestoring(false);
  }

  return (
    <ListRow
      type="action"
      icon={RotateCcw}
      title="Restore purchase"
      value={isRestoring ? 'Checking…' : undefined}
      isDisabled={isRestoring}
      onPress={() => void runRestore()}
    />
  );
}
