import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { syncStatusAtom } from '../../../storage/sync/syncStatus';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { useInstantFormatter } from '../useInstantFormatter';
import { describeSyncStatus } from './describeSyncStatus';
import { SyncSwitchRow } from './SyncSwitchRow';
import { useLinkedDevices } from './useLinkedDevices';

export function SyncSection(): ReactNode {
  const navigation = useAppNavigation();
  const { backend } = useServices();
  const status = useAtomValue(syncStatusAtom);
  const devices = useLinkedDevices();
  const statusText = describeSyncStatus(status, useInstantFormatter());
  const openSyncSettings = (): void => navigation.navigate('SyncSettings');

  return (
    <ListSection title="Annotations and templates">
      {backend ? (
        <SyncSwitchRow subtitle={status.type === 'off' ? undefined : statusText.title} />
      ) : (
        <ListRow icon={CloudOff} title="Cloud sync" value="Not available" onPress={openSyncSettings} />
      )}
      {backend && (
        <ListRow
          icon={TabletSmartphone}
          title="Linked devices"
          value={devices.length > 1 ? String(devices.length) : 'None'}
          onPress={openSyncSettings}
        />
      )}
    </ListSection>
  );
}
