import { useAtomValue, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { syncNowAtom } from '../../../storage/sync/runSync';
import { syncStatusAtom } from '../../../storage/sync/syncStatus';
import { Notice } from '../../../ui/Notice';
import { useToastedRequest } from '../useBackendRequest';
import { useInstantFormatter } from '../useInstantFormatter';
import { describeSyncStatus } from './describeSyncStatus';

const STATUS_ICONS = {
  unlinked: Unlink,
  syncing: RefreshCw,
  upToDate: CircleCheck,
  offline: CloudOff,
  backendFailed: CloudOff,
  storageFailed: CircleAlert,
  rejected: CircleAlert,
};

export function SyncStatusNotice(): ReactNode {
  const storedStatus = useAtomValue(syncStatusAtom);
  const syncNow = useSetAtom(syncNowAtom);
  const { isPending, runRequest } = useToastedRequest();
  const formatInstant = useInstantFormatter();
  const status = isPending ? ({ type: 'syncing' } as const) : storedStatus;
  if (status.type === 'off') return null;

  const canSync = status.type !== 'syncing' && status.type !== 'unlinked';
  return (
    <Notice
      icon={STATUS_ICONS[status.type]}
      {...describeSyncStatus(status, formatInstant)}
      action={canSync ? { label: 'Sync now', onPress: () => void runRequest(syncNow) } : undefined}
    />
  );
}
