import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { exportedBytesAtom, exportJobsAtom } from '../../storage/export/exportJobs';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { spacing } from '../../ui/tokens';
import { ExportHistoryRow } from './ExportHistoryRow';

export function ExportHistoryScreen(): ReactNode {
  const jobs = useAtomValue(exportJobsAtom).filter(({ state }) => state.status !== 'cancelled');
  const exportedBytes = useAtomValue(exportedBytesAtom);
  const videoCount = jobs.filter(({ state }) => state.status === 'done').length;
  const subtitle =
    videoCount > 0 ? `${formatCount(videoCount, 'video')} · ${formatByteSize(exportedBytes)}` : undefined;

  return (
    <Screen header={<NavigationBar title="Past exports" subtitle={subtitle} />}>
      {jobs.length === 0 ? (
        <StateView
          icon={Clapperboard}
          title="No exports yet"
          message="Open an event and tap Export. Finished videos stay here to play and share again."
        />
      ) : (
        <FlashList
          data={jobs}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ExportHistoryRow job={item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.screen, paddingTop: spacing.card } });
