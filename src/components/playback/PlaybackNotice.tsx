import { useAtomValue, useStore } from 'jotai';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { getEventId } from '../../domain/recording/timelineIds';
import { openEventAtom } from '../../storage/library/openedEvent';
import { getSegmentFetchAtom, prepareSegmentsAtom } from '../../storage/library/segmentPreparation';
import { AppText } from '../../ui/AppText';
import { StateView } from '../../ui/StateView';
import { sizes, spacing } from '../../ui/tokens';
import type { Playback } from './playback';

/** An ordinary seek or segment change ends sooner, and shows no spinner. */
const SPINNER_DELAY_MS = 700;

const SOURCE_LOST_TEXT = {
  title: 'Can’t reach the footage',
  message: 'Reconnect the drive or the network, then try again.',
};
const DISK_FULL_TEXT = {
  title: 'This phone is out of storage',
  message: 'Free up some space to keep watching.',
};

/** Covers the video while playback waits for footage or has lost its source. */
export function PlaybackNotice({ playback }: { playback: Playback }): ReactNode {
  const store = useStore();
  const eventId = getEventId(playback.getTimeline());
  const { status, isActive } = useAtomValue(playback.stateAtom);
  const segmentFetch = useAtomValue(getSegmentFetchAtom(eventId));
  if (status === 'ready' || !isActive) return null;
  if (status === 'loading' && segmentFetch?.status !== 'failed') {
    return <LoadingIndicator progressFraction={segmentFetch?.progressFraction ?? null} />;
  }

  async function reconnectSource(): Promise<void> {
    await store.set(openEventAtom, eventId);
    playback.retry();
    await store.set(prepareSegmentsAtom, eventId, playback.getEventTimeMs(), new AbortController().signal);
  }

  const isDiskFull = segmentFetch?.status === 'failed' && segmentFetch.errorCode === 'diskFull';
  return (
    <View style={styles.failure}>
      <StateView
        icon={Unplug}
        isCompact
        {...(isDiskFull ? DISK_FULL_TEXT : SOURCE_LOST_TEXT)}
        actions={[{ label: 'Try again', onPress: () => void reconnectSource() }]}
      />
    </View>
  );
}

function LoadingIndicator({ progressFraction }: { progressFraction: number | null }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <View style={styles.loading}>
      <View style={styles.pill}>
        <ActivityIndicator color={colors.accent} aria-label="Loading video" />
        {progressFraction !== null && (
          <AppText variant="label" isTabular>
            Downloading this minute · {Math.round(progressFraction * 100)}%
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
