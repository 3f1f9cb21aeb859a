import { useAtomValue } from 'jotai';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import { useCallback, useState, type ReactNode } from 'react';
import { useServices } from '../../services/services';
import { isSyncEnabledAtom } from '../../storage/sync/syncState';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { DeleteServerDataSection } from './DeleteServerDataSection';
import { NotConfiguredScreen } from './NotConfiguredScreen';
import { EnterCodeSheet } from './sync/EnterCodeSheet';
import { LinkedDeviceList } from './sync/LinkedDeviceList';
import { ShowCodeSheet } from './sync/ShowCodeSheet';
import { SyncStatusNotice } from './sync/SyncStatusNotice';
import { SyncSwitchRow } from './sync/SyncSwitchRow';
import { useLinkedDevices } from './sync/useLinkedDevices';

export function SyncSettingsScreen(): ReactNode {
  const { backend } = useServices();
  const isEnabled = useAtomValue(isSyncEnabledAtom);
  const devices = useLinkedDevices();
  const [openSheet, setOpenSheet] = useState<'showCode' | 'enterCode' | null>(null);
  const closeSheet = useCallback(() => setOpenSheet(null), []);
  if (!backend) return <NotConfiguredScreen title="Cloud sync" />;

  return (
    <Screen header={<NavigationBar title="Cloud sync" />} isScrollable>
      <ListSection footer="Keeps your annotations and templates the same on all your devices, with no account. Footage and places are never sent.">
        <SyncSwitchRow />
      </ListSection>
      <SyncStatusNotice />
      {isEnabled && <LinkedDeviceList devices={devices} />}
      <ListSection
        title="Link another device"
        footer={
          isEnabled ? 'Show a code on one device and enter it on the other.' : 'Turn on cloud sync first.'
        }
      >
        <ListRow
          icon={RectangleEllipsis}
          title="Show a code"
          isDisabled={!isEnabled}
          onPress={() => setOpenSheet('showCode')}
        />
        <ListRow
          icon={Keyboard}
          title="Enter a code"
          isDisabled={!isEnabled}
          onPress={() => setOpenSheet('enterCode')}
        />
      </ListSection>
      {devices.length > 0 && <DeleteServerDataSection />}
      <ShowCodeSheet isVisible={openSheet === 'showCode'} onClose={closeSheet} />
      <EnterCodeSheet isVisible={openSheet === 'enterCode'} onClose={closeSheet} />
    </Screen>
  );
}
