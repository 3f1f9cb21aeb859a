import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { usePlayback } from '../../components/playback/usePlayback';
import { colors } from '../../domain/overlay/colors';
import { getOpeningTimeMs } from '../../domain/playback/openingPosition';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { setReviewStateAtom } from '../../storage/library/reviewState';
import { useRunAction } from '../../ui/toast';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { PlayerView } from './PlayerView';
import { useStillCamerasToast } from './useStillCamerasToast';

type EventPlayerProps = {
  event: OpenedEvent;
  /** Defaults to shortly before the trigger. */
  initialEventTimeMs: number | undefined;
  onUnmount: (eventTimeMs: number) => void;
};

/** Owns the playback of one event, and measures the space that the player has. */
export function EventPlayer({ event, initialEventTimeMs, onUnmount }: EventPlayerProps): ReactNode {
  const { timeline, summary } = event;
  const playback = usePlayback({
    timeline,
    initialEventTimeMs: initialEventTimeMs ?? getOpeningTimeMs(timeline),
    shouldAutoplay: true,
  });
  useEffect(() => () => onUnmount(playback.getEventTimeMs()), [playback, onUnmount]);
  useStillCamerasToast(playback);

  const runAction = useRunAction();
  const setReviewState = useSetAtom(setReviewStateAtom);
  useEffect(
    () =>
      void runAction(
        () => setReviewState([summary.id], { isReviewed: true }),
        "Couldn't mark this event as reviewed.",
      ),
    [runAction, setReviewState, summary.id],
  );

  const [size, measureSize] = useLayoutSize();
  // A covered screen can be laid out without a size, which must not reset the player's mode and panels.
  const onLayout = (layoutEvent: LayoutChangeEvent): void => {
    if (layoutEvent.nativeEvent.layout.width > 0) measureSize(layoutEvent);
  };
  return (
    <View testID="player" style={styles.screen} onLayout={onLayout}>
      {size.width > 0 && <PlayerView event={event} playback={playback} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
