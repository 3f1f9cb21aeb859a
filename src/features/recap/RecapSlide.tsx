import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { EventProblemView } from '../../components/event/EventProblemView';
import { useOpenedEvent } from '../../components/event/useOpenedEvent';
import { CameraView } from '../../components/playback/CameraView';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { usePlayback } from '../../components/playback/usePlayback';
import { colors } from '../../domain/overlay/colors';
import { isCameraMirrored } from '../../domain/playback/mirroring';
import { planRecapClip, type RecapClip, type RecapView } from '../../domain/recap/recapClip';
import { CAMERA_LABELS } from '../../domain/recording/camera';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { openEventForScreenAtom } from '../../storage/library/screenSignal';
import { settingsAtom } from '../../storage/preferences/settings';
import { StateView } from '../../ui/StateView';
import { RecapVideoControls, VIDEO_LABELS_HEIGHT } from './RecapVideoControls';

const MESSAGE_DURATION_MS = 3_000;

type SlideProps = {
  /** False while the slide preloads under the current one. */
  isCurrent: boolean;
  isPlaying: boolean;
  /** The current slide writes its position here, from 0 to 1. */
  progressValue: SharedValue<number>;
  onEnded: () => void;
  /** Called once the reason why the event cannot be opened has been shown. */
  onUnplayable: (isSourceAbsent: boolean) => void;
  onSkip: (offset: -1 | 1) => void;
  onOpen: (eventTimeMs?: number) => void;
};

function useMessageTimeout(isRunning: boolean, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isRunning) return;
    const timeout = setTimeout(() => handleTimeout(), MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isRunning]);
}

/** One event of the montage: its video, or the reason why it has none. */
export function RecapSlide({
  eventId,
  view,
  ...slideProps
}: SlideProps & { eventId: string; view: RecapView }): ReactNode {
  const state = useOpenedEvent(eventId);
  const { isCurrent, isPlaying, progressValue, onUnplayable } = slideProps;
  useEffect(() => {
    if (isCurrent) progressValue.set(0);
  }, [isCurrent, progressValue]);

  // The source may have been connected since this slide was preloaded.
  const openEvent = useSetAtom(openEventForScreenAtom);
  const reopenIfAbsent = useEffectEvent(() => state.status === 'sourceAbsent' && openEvent(eventId));
  useEffect(() => void (isCurrent && reopenIfAbsent()), [isCurrent]);

  const hasProblem = state.status === 'sourceAbsent' || state.status === 'failed';
  useMessageTimeout(hasProblem && isCurrent && isPlaying, () =>
    onUnplayable(state.status === 'sourceAbsent' && state.errorCode !== 'notFound'),
  );

  function renderContent(): ReactNode {
    if (state.status === 'loading')
      return (
        <Message>
          <StateView isLoading isCompact title="Opening…" />
        </Message>
      );
    if (state.status !== 'ready')
      return (
        <Message>
          <EventProblemView eventId={eventId} problem={state} isCompact />
        </Message>
      );
    const { timeline } = state.event;
    const clip = planRecapClip(timeline, view);
    return clip.hasVideo ? (
      <ClipVideo eventId={eventId} timeline={timeline} clip={clip} {...slideProps} />
    ) : (
      <MissingCamera clip={clip} {...slideProps} />
    );
  }

  return (
    <View
      aria-hidden={!isCurrent}
      testID={isCurrent ? 'recap-current' : 'recap-preloaded'}
      style={styles.slide}
    >
      {renderContent()}
    </View>
  );
}

type ClipVideoProps = SlideProps & { eventId: string; timeline: EventTimeline; clip: RecapClip };

function ClipVideo({
  eventId,
  timeline,
  clip,
  isCurrent,
  isPlaying,
  progressValue,
  onEnded,
  onSkip,
  onOpen,
}: ClipVideoProps): ReactNode {
  const { camera, range } = clip;
  const { startMs, endMs } = range;
  const { areRearCamerasMirrored } = useAtomValue(settingsAtom);
  const playback = usePlayback({ timeline, range, onEnded });
  const { eventTimeValue } = playback;

  useEffect(() => {
    if (isCurrent && isPlaying) playback.play();
    else playback.pause();
  }, [playback, isCurrent, isPlaying]);

  // Going back one event turns the slide that was playing into the preloaded one.
  useEffect(() => {
    if (!isCurrent && playback.getEventTimeMs() !== startMs) playback.seek(startMs);
  }, [playback, isCurrent, startMs]);

  useAnimatedReaction(
    () => eventTimeValue.get(),
    (eventTimeMs) => {
      if (isCurrent) progressValue.set((eventTimeMs - startMs) / (endMs - startMs));
    },
  );

  return (
    <>
      <CameraView
        playback={playback}
        camera={camera}
        isPrimary
        fit="contain"
        isMirrored={isCameraMirrored(camera, areRearCamerasMirrored)}
        style={StyleSheet.absoluteFill}
      />
      {isCurrent && (
        <RecapVideoControls
          eventId={eventId}
          camera={camera}
          onSkip={onSkip}
          onOpen={() => onOpen(playback.getEventTimeMs())}
        />
      )}
      {isCurrent && <PlaybackNotice playback={playback} />}
    </>
  );
}

function MissingCamera({
  clip,
  isCurrent,
  isPlaying,
  onEnded,
  onOpen,
}: SlideProps & { clip: RecapClip }): ReactNode {
  useMessageTimeout(isCurrent && isPlaying, onEnded);
  return (
    <Message>
      <StateView
        isCompact
        title={`No ${CAMERA_LABELS[clip.camera].toLowerCase()} video`}
        message="That camera has no clip for this event."
        actions={[
          { variant: 'secondary', label: 'See the other cameras', onPress: () => onOpen(clip.range.startMs) },
        ]}
      />
    </Message>
  );
}

function Message({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.message}>{children}</View>;
}

const styles = StyleSheet.create({
  slide: { position: 'absolute', inset: 0, backgroundColor: colors.videoBackground },
  message: { flex: 1, paddingTop: VIDEO_LABELS_HEIGHT / 2, backgroundColor: colors.surface },
});
