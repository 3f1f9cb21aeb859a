import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { formatInteger } from '../../domain/format/formatMeasurement';
import type { RecapView } from '../../domain/recap/recapClip';
import { findNextPlayableIndex, type RecapEntry } from '../../domain/recap/recapEntries';
import { Badge } from '../../ui/Badge';
import { spacing } from '../../ui/tokens';
import { RecapProgress } from './RecapProgress';
import { RecapSlide } from './RecapSlide';
import { VIDEO_BADGE_TOP } from './RecapVideoControls';
import type { RecapSequence } from './useRecapSequence';

type RecapStageProps = {
  entries: readonly RecapEntry[];
  view: RecapView;
  sequence: RecapSequence;
  onOpen: (eventId: string, eventTimeMs?: number) => void;
  style: StyleProp<ViewStyle>;
};

/** The current event's video, with the next one loaded underneath so that the change shows no black frame. */
export function RecapStage({ entries, view, sequence, onOpen, style }: RecapStageProps): ReactNode {
  const { currentIndex, isPlaying, playAt, finishCurrent } = sequence;
  const progressValue = useSharedValue(0);
  const eventIds = entries.slice(currentIndex, currentIndex + 2).map((entry) => entry.summary.id);
  return (
    <View style={[styles.stage, style]}>
      {[...eventIds].reverse().map((eventId) => (
        <RecapSlide
          key={`${eventId}/${view.camera}/${view.windowMs}`}
          eventId={eventId}
          view={view}
          isCurrent={eventId === eventIds[0]}
          isPlaying={isPlaying}
          progressValue={progressValue}
          onEnded={finishCurrent}
          onUnplayable={(isSourceAbsent) =>
            playAt(findNextPlayableIndex(entries, currentIndex, isSourceAbsent))
          }
          onSkip={(offset) => playAt(currentIndex + offset)}
          onOpen={(eventTimeMs) => onOpen(eventId, eventTimeMs)}
        />
      ))}
      <RecapProgress currentIndex={currentIndex} eventCount={entries.length} progressValue={progressValue} />
      <Badge
        label={`${formatInteger(currentIndex + 1)} of ${formatInteger(entries.length)}`}
        style={styles.position}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  position: { position: 'absolute', top: VIDEO_BADGE_TOP, right: spacing.row },
});
