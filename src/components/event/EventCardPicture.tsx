import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatDuration } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { Badge } from '../../ui/Badge';
import { Checkbox } from '../../ui/Checkbox';
import { sizes } from '../../ui/tokens';
import { IMPORT_SOURCES } from '../import/importSources';
import { EventThumbnail } from './EventThumbnail';

export const LINKED_SOURCE_LABELS = { drive: 'On drive', cloud: 'In cloud', hub: 'On hub' } as const;

type EventCardPictureProps = { summary: EventSummary; isChecked?: boolean; style: StyleProp<ViewStyle> };

export function formatEventDuration({ durationMs, isDurationEstimated }: EventSummary): string {
  return isDurationEstimated
    ? `~${Math.max(1, Math.round(durationMs / 60_000))} min`
    : formatDuration(durationMs);
}

export function EventCardPicture({ summary, isChecked, style }: EventCardPictureProps): ReactNode {
  const { storageKind } = summary;
  return (
    <EventThumbnail summary={summary} style={style}>
      {storageKind !== 'device' && (
        <Badge
          icon={IMPORT_SOURCES[storageKind].icon}
          label={LINKED_SOURCE_LABELS[storageKind]}
          style={styles.source}
        />
      )}
      <Badge label={formatEventDuration(summary)} style={styles.duration} />
      {isChecked !== undefined && (
        <View style={styles.checkbox}>
          <Checkbox isChecked={isChecked} />
        </View>
      )}
    </EventThumbnail>
  );
}

const styles = StyleSheet.create({
  source: { position: 'absolute', top: 7, left: 7 },
  duration: { position: 'absolute', bottom: 6, right: 6 },
  checkbox: {
    position: 'absolute',
    bottom: 8,
    left: 8,
    borderRadius: sizes.checkbox / 2,
    backgroundColor: colors.badgeBackground,
  },
});
