import { useAtomValue, useSetAtom } from 'jotai';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Router from 'lucide-react-native/icons/router';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { formatHubAddress } from '../../domain/hub/hubAddress';
import { useAppNavigation } from '../../navigation/routes';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { removeHubAtom, scanHubAtom } from '../../storage/hub/manageHubs';
import { savedHubsAtom, type SavedHub } from '../../storage/hub/savedHubs';
import { clearScanAtom } from '../../storage/import/scan';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { useRunAction } from '../../ui/toast';
import { HubFormSheet } from './HubFormSheet';
import { HubSetupHelp } from './HubSetupHelp';
import { formatLastSeen } from './hubText';
import type { HubFormTarget } from './useHubForm';

export function HubSettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const hubs = useAtomValue(savedHubsAtom);
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const scanHub = useSetAtom(scanHubAtom);
  const clearScan = useSetAtom(clearScanAtom);
  const removeHub = useSetAtom(removeHubAtom);
  const [formTarget, setFormTarget] = useState<HubFormTarget | null>(null);
  const [hubToRemove, setHubToRemove] = useState<SavedHub | null>(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  /** Null searches the network. */
  function openHubScreen(hubId: string | null): void {
    if (hubId) void scanHub(hubId);
    else clearScan('hub');
    navigation.navigate('HubImport');
  }

  function confirmRemoval(): void {
    if (hubToRemove) void runAction(() => removeHub(hubToRemove.id), "Couldn't remove that hub. Try again.");
    setHubToRemove(null);
  }

  const searchAction = { label: 'Search for hubs', onPress: () => openHubScreen(null) };
  const addressAction = { label: 'Enter address', onPress: () => setFormTarget({}) };
  const helpAction = { label: 'Setup help', onPress: () => setIsHelpVisible(true) };

  return (
    <Screen header={<NavigationBar title="Hubs" />} isScrollable={hubs.length > 0}>
      {hubs.length === 0 && (
        <StateView
          icon={Router}
          title="No hubs yet"
          message="A hub stays in the car and sends footage to this phone over Wi-Fi."
          actions={[searchAction, addressAction, helpAction]}
        />
      )}
      {hubs.map((hub) => (
        <ListSection key={hub.id}>
          <ListRow
            icon={Router}
            title={hub.name}
            subtitle={formatLastSeen(hub.lastSeenAt, format, currentLocalMs)}
            onPress={() => openHubScreen(hub.id)}
          />
          <ListRow
            icon={Keyboard}
            title="Name and address"
            subtitle={formatHubAddress(hub.url)}
            onPress={() => setFormTarget({ hubId: hub.id, url: hub.url, name: hub.name })}
          />
          <ListRow icon={Trash} type="destructive" title="Remove hub" onPress={() => setHubToRemove(hub)} />
        </ListSection>
      ))}
      {hubs.length > 0 && (
        <ListSection title="Add a hub">
          <ListRow icon={Search} title={searchAction.label} onPress={searchAction.onPress} />
          <ListRow icon={Keyboard} title={addressAction.label} onPress={addressAction.onPress} />
          <ListRow icon={CircleQuestionMark} title={helpAction.label} onPress={helpAction.onPress} />
        </ListSection>
      )}
      {formTarget && (
        <HubFormSheet
          title={formTarget.hubId ? 'Edit hub' : 'Add a hub'}
          target={formTarget}
          onConnected={() => setFormTarget(null)}
          onClose={() => setFormTarget(null)}
        />
      )}
      <HubSetupHelp isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
      <ConfirmDialog
        isDestructive
        isVisible={hubToRemove !== null}
        title={`Remove “${hubToRemove?.name ?? ''}”?`}
        message="Its password and waiting downloads are removed. Downloaded events stay. Events that you watch from this hub won't play until you add it again."
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
        onCancel={() => setHubToRemove(null)}
      />
    </Screen>
  );
}
