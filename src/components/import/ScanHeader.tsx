import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { sumBy } from '../../domain/collections/sumBy';
import { EVENT_KIND_LABELS } from '../../domain/format/formatEvent';
import { formatByteSize, formatCount, formatInteger } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { EVENT_KINDS } from '../../domain/recording/eventSummary';
import type { Scan, ScannedEvent } from '../../storage/import/scan';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { EncryptedClipsNotice } from './EncryptedClipsHelp';
import type { ScanSelection } from './useScanSelection';

/** A shorter list is quicker to tick by hand than by category. */
const MIN_EVENT_COUNT_FOR_CATEGORIES = 10;

/** Returns null if the source does not report sizes. */
export function sumSizeBytes(events: readonly ScannedEvent[]): number | null {
  return events.some((event) => event.sizeBytes === null)
    ? null
    : sumBy(events, (event) => event.sizeBytes ?? 0);
}

type ScanHeaderProps = { scan: Scan; selection: ScanSelection; isLocked: boolean };

export function ScanHeader({ scan, selection, isLocked }: ScanHeaderProps): ReactNode {
  const { selectableEvents, selectedEvents, isSelected, setSelected } = selection;
  const isScanning = scan.status === 'scanning';
  const areAllSelected = selectedEvents.length === selectableEvents.length;
  const totalBytes = sumSizeBytes(scan.events);
  const categories = EVENT_KINDS.map((kind) => ({
    kind,
    events: selectableEvents.filter((event) => event.kind === kind),
  })).filter(({ events }) => events.length > 0);
  const hasCategories =
    !isScanning && categories.length > 1 && selectableEvents.length >= MIN_EVENT_COUNT_FOR_CATEGORIES;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
          >{`${formatCount(scan.events.length, 'event')} found`}</AppText>
          <AppText variant="footnote" color={colors.textSecondary} numberOfLines={1} ellipsizeMode="middle">
            {[
              scan.sourceName,
              isScanning ? 'Still looking…' : totalBytes !== null && formatByteSize(totalBytes),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        {isScanning && <ActivityIndicator color={colors.accent} aria-label="Looking for more events" />}
        {!isScanning && selectableEvents.length > 0 && (
          <Button
            variant="link"
            label={areAllSelected ? 'Select none' : 'Select all'}
            isDisabled={isLocked}
            onPress={() => setSelected(selectableEvents, !areAllSelected)}
          />
        )}
      </View>
      {hasCategories && (
        <View style={styles.categories}>
          {categories.map(({ kind, events }) => (
            <Chip
              key={kind}
              label={`${formatInteger(events.length)} ${EVENT_KIND_LABELS[kind]}`}
              isSelected={events.every(isSelected)}
              isDisabled={isLocked}
              onPress={() => setSelected(events, !events.every(isSelected))}
            />
          ))}
        </View>
      )}
      {scan.encryptedClipCount > 0 && <EncryptedClipsNotice clipCount={scan.encryptedClipCount} />}
      {scan.emptyDirectoryCount > 0 && (
        <AppText
          variant="footnote"
          color={colors.textSecondary}
        >{`Skipped ${formatCount(scan.emptyDirectoryCount, 'event folder')} with no clips.`}</AppText>
      )}
      {scan.unreadableDirectoryCount > 0 && (
        <Notice
          icon={FolderX}
          title={`${formatCount(scan.unreadableDirectoryCount, 'folder')} couldn't be read`}
          message="Events in there are missing from this list."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.row, paddingBottom: spacing.card, gap: spacing.card },
  titleRow: { paddingBottom: 4, flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  titles: { flex: 1 },
  categories: { marginTop: -spacing.card, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.card },
});
