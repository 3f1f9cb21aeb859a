import { useAtomValue, useStore } from 'jotai';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { getEventId } from '../../domain/recording/timelineIds';
import { openEventAtom } from '../../storage/library/openedEvent';
import { getScreenSignalAtom } from '../../storage/library/screenSignal';
import { getSegmentFetchAtom, prepareSegmentsAtom } from '../../storage/library/segmentPreparation';
import { AppText } from '../../ui/AppText';
import { StateView } from '../../ui/StateView';
import { sizes, spacing } from '../../ui/tokens';
import type { Playback } from './playback';

/** An ordinary seek or segment change ends sooner, and shows nothing, also if the next segment's download has failed. */
const LOADING_NOTICE_DELAY_MS = 700;

const SOURCE_LOST_TEXT = {
  title: "Can't reach the footage",
  message: 'Reconnect the drive or the network.',
};
const DISK_FULL_TEXT = {
  title: 'This phone is out of storage',
  message: 'Free up some space to keep watching.',
};

/** Covers the video while playback waits for footage or has lost its source. */
export function PlaybackNotice({ playback }: { playback: Playback }): ReactNode {
  const { status, isActive } = useAtomValue(playback.stateAtom);
  if (status === 'ready' || !isActive) return null;
  return status === 'loading' ? (
    <LoadingNotice playback={playback} />
  ) : (
    <FailureNotice playback={playback} text={SOURCE_LOST_TEXT} />
  );
}

function FailureNotice({ playback, text }: { playback: Playback; text: typeof SOURCE_LOST_TEXT }): ReactNode {
  const store = useStore();
  const eventId = getEventId(playback.getTimeline());

  async function reconnectSource(): Promise<void> {
    const signal = store.get(getScreenSignalAtom(eventId));
    await store.set(openEventAtom, eventId, signal);
    if (signal.aborted) return;
    playback.retry();
    await store.set(prepareSegmentsAtom, eventId, playback.getEventTimeMs(), signal);
  }

  return (
    <View style={styles.failure}>
      <StateView
        icon={Unplug}
        isCompact
        {...text}
        actions={[{ label: 'Try again', onPress: () => void reconnectSource() }]}
      />
    </View>
  );
}

function LoadingNotice({ playback }: { playback: Playback }): ReactNode {
  const segmentFetch = useAtomValue(getSegmentFetchAtom(getEventId(playback.getTimeline())));
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), LOADING_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  if (segmentFetch?.status === 'failed') {
    const text = segmentFetch.errorCode === 'diskFull' ? DISK_FULL_TEXT : SOURCE_LOST_TEXT;
    return <FailureNotice playback={playback} text={text} />;
  }
  return (
    <View style={styles.loading}>
      <View style={styles.pill}>
        <ActivityIndicator color={colors.accent} aria-label="Loading video" />
        {segmentFetch && (
          <AppText variant="label" isTabular>
            Downloading this minute · {Math.round(segmentFetch.progressFraction * 100)}%
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    minHeight: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    paddingHorizontal: spacing.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    backgroundColor: colors.overlayBackground,
  },
});
