import { useAtomValue, useSetAtom } from 'jotai';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Router from 'lucide-react-native/icons/router';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DownloadQueueNotice } from '../../components/hub/DownloadQueueNotice';
import { formatHubAddress } from '../../domain/hub/hubAddress';
import { colors } from '../../domain/overlay/colors';
import type { HubCandidate } from '../../services/hubNetwork';
import { useServices } from '../../services/services';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { discoverHubsAtom, hubDiscoveryAtom } from '../../storage/hub/hubDiscovery';
import { connectHubAtom, scanHubAtom } from '../../storage/hub/manageHubs';
import { savedHubsAtom } from '../../storage/hub/savedHubs';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { StateView } from '../../ui/StateView';
import { useRunAction } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { HubProblemView } from './HubProblemView';
import { formatLastSeen } from './hubText';
import type { HubFormTarget } from './useHubForm';

type HubPickerProps = { onOpenForm: (target: HubFormTarget) => void; onOpenHelp: () => void };

/** Searches for hubs, and lists those that it finds and those that are saved. */
export function HubPicker({ onOpenForm, onOpenHelp }: HubPickerProps): ReactNode {
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const discovery = useAtomValue(hubDiscoveryAtom);
  const savedHubs = useAtomValue(savedHubsAtom);
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const discoverHubs = useSetAtom(discoverHubsAtom);
  const connectHub = useSetAtom(connectHubAtom);
  const scanHub = useSetAtom(scanHubAtom);
  const [connectingUrl, setConnectingUrl] = useState<string | null>(null);

  // Returning from Settings can mean another Wi-Fi network or a granted permission.
  useEffect(() => {
    void discoverHubs();
    return device.subscribeToForeground((isInForeground) => void (isInForeground && discoverHubs()));
  }, [device, discoverHubs]);

  function connectCandidate(candidate: HubCandidate): void {
    setConnectingUrl(candidate.url);
    void runAction(async () => {
      const connection = await connectHub(candidate).finally(() => setConnectingUrl(null));
      if (connection.status === 'connected') await scanHub(connection.hubId);
      else onOpenForm({ ...candidate, failure: connection.status });
    }, "Couldn't save this hub. Try again.");
  }

  const isSearching = discovery.status === 'idle' || discovery.status === 'searching';
  const newHubs = discovery.hubs.filter(({ url }) => !savedHubs.some((hub) => hub.url === url));
  const retryAction = { label: 'Retry', onPress: () => void discoverHubs() };
  const addressAction = { label: 'Enter address', onPress: () => onOpenForm({}) };
  const helpAction = { label: 'Setup help', onPress: onOpenHelp };

  if (discovery.status === 'permissionDenied') {
    const openSettings = (): void =>
      void runAction(() => device.openSystemSettings(), "Couldn't open Settings.");
    return (
      <HubProblemView
        problem="permissionDenied"
        actions={[{ label: 'Open Settings', onPress: openSettings }, retryAction, helpAction]}
      />
    );
  }
  if (savedHubs.length + newHubs.length === 0) {
    return isSearching ? (
      <StateView
        isLoading
        title="Looking for a hub…"
        message="Searching this Wi-Fi network."
        actions={[{ ...addressAction, variant: 'plain' }]}
      />
    ) : (
      <HubProblemView problem="notFound" actions={[retryAction, addressAction, helpAction]} />
    );
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}>
      <DownloadQueueNotice />
      <ListSection title="Choose a hub">
        {savedHubs.map(({ id, name, url, lastSeenAt }) => (
          <ListRow
            key={id}
            icon={Router}
            title={name}
            subtitle={
              discovery.hubs.some((hub) => hub.url === url)
                ? 'On this network'
                : formatLastSeen(lastSeenAt, format, currentLocalMs)
            }
            onPress={() => void scanHub(id)}
          />
        ))}
        {newHubs.map((hub) => (
          <ListRow
            key={hub.url}
            icon={Router}
            title={hub.name}
            subtitle={connectingUrl === hub.url ? 'Connecting…' : formatHubAddress(hub.url)}
            isDisabled={connectingUrl !== null}
            onPress={() => connectCandidate(hub)}
          />
        ))}
      </ListSection>
      <ListSection>
        {isSearching ? (
          <ListRow
            icon={RefreshCw}
            title="Looking for hubs…"
            trailing={<ActivityIndicator color={colors.accent} aria-hidden />}
          />
        ) : (
          <ListRow icon={RefreshCw} type="action" title="Search again" onPress={retryAction.onPress} />
        )}
        <ListRow icon={Keyboard} title={addressAction.label} onPress={addressAction.onPress} />
        <ListRow icon={CircleQuestionMark} title={helpAction.label} onPress={helpAction.onPress} />
      </ListSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen, gap: spacing.screen },
});
