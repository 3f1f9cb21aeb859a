import { useAtomValue } from 'jotai';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Router from 'lucide-react-native/icons/router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { useAppNavigation } from '../../navigation/routes';
import { exportedBytesAtom } from '../../storage/export/exportJobs';
import { savedHubsAtom } from '../../storage/hub/savedHubs';
import { libraryUsageAtom } from '../../storage/library/storageUsage';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { PreferencesSection } from './preferences/PreferencesSection';
import { ProCard } from './ProCard';
import { RestorePurchaseRow } from './RestorePurchaseRow';
import { SyncSection } from './sync/SyncSection';
import { VehicleDataRow } from './vehicleData/VehicleDataRow';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const hubs = useAtomValue(savedHubsAtom);
  const usedBytes = useAtomValue(libraryUsageAtom).copiedBytes + useAtomValue(exportedBytesAtom);

  return (
    <Screen header={<NavigationBar title="Settings" />} isScrollable>
      <ProCard />
      <ListSection title="Connections">
        <VehicleDataRow />
        <ListRow
          icon={Router}
          title="Hubs"
          value={hubs.length > 1 ? formatCount(hubs.length, 'hub') : (hubs[0]?.name ?? 'None')}
          onPress={() => navigation.navigate('HubSettings')}
        />
      </ListSection>
      <SyncSection />
      <PreferencesSection />
      <ListSection title="This phone">
        <ListRow
          icon={HardDrive}
          title="Storage"
          value={formatByteSize(usedBytes)}
          onPress={() => navigation.navigate('StorageSettings')}
        />
        <RestorePurchaseRow />
        <ListRow icon={Info} title="About and privacy" onPress={() => navigation.navigate('About')} />
      </ListSection>
      <View style={styles.privacyNote}>
        <Lock size={13} color={colors.textSecondary} />
        <AppText variant="footnote" color={colors.textSecondary} style={styles.privacyText}>
          Footage leaves this phone only when you share it.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.panel },
  privacyText: { flexShrink: 1 },
});
