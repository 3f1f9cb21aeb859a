import { useAtomValue } from 'jotai';
import Film from 'lucide-react-native/icons/film';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { useAppNavigation } from '../../navigation/routes';
import { exportedBytesAtom } from '../../storage/export/exportJobs';
import { libraryUsageAtom } from '../../storage/library/storageUsage';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { DamagedEventsSection } from './DamagedEventsSection';
import { StorageUsageCard } from './StorageUsageCard';

export function StorageSettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { copiedBytes, copiedEventCount, linkedEventCount } = useAtomValue(libraryUsageAtom);
  const exportedBytes = useAtomValue(exportedBytesAtom);

  return (
    <Screen header={<NavigationBar title="Storage" />} isScrollable>
      <StorageUsageCard usedBytes={copiedBytes + exportedBytes} />
      <ListSection footer="To free up space, select events in the library and delete them, or delete past exports. Nothing is removed from your drive.">
        <ListRow
          icon={Film}
          title="Copied footage"
          subtitle={formatCount(copiedEventCount, 'event')}
          value={formatByteSize(copiedBytes)}
          onPress={() => navigation.popTo('Library')}
        />
        {linkedEventCount > 0 && (
          <ListRow
            icon={Link}
            title="Linked footage"
            subtitle={`${formatCount(linkedEventCount, 'event')} on a drive, hub or cloud folder`}
          />
        )}
        <ListRow
          icon={Share}
          title="Past exports"
          value={formatByteSize(exportedBytes)}
          onPress={() => navigation.navigate('ExportHistory')}
        />
      </ListSection>
      <DamagedEventsSection />
    </Screen>
  );
}
