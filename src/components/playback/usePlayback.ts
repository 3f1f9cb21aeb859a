import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { clamp } from '../../domain/math/clamp';
import type { PlaybackProgram, RateRange } from '../../domain/playback/playbackProgram';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import type { TimeRange } from '../../domain/time/timeRange';
import { useServices } from '../../services/services';
import { createPlayback } from './createPlayback';
import type { Playback } from './playback';
import { useSegmentPreparation } from './useSegmentPreparation';

export type PlaybackOptions = {
  /** It can change while the event stays the same. Another event needs another component, by `key`. */
  timeline: EventTimeline;
  /** Defaults to the start of `range`. */
  initialEventTimeMs?: number;
  shouldAutoplay?: boolean;
  /** Defaults to the whole event. */
  range?: TimeRange;
  rateRanges?: readonly RateRange[];
  isLooping?: boolean;
  /** Called when playing stops at the end of `range`. */
  onEnded?: () => void;
};

const NO_RATE_RANGES: readonly RateRange[] = [];

/** Plays an event in the mounted `CameraView`s. The calling component does not render during playback. */
export function usePlayback(options: PlaybackOptions): Playback {
  const { timeline, shouldAutoplay = false, rateRanges = NO_RATE_RANGES, isLooping = false } = options;
  const store = useStore();
  const services = useServices();
  const startMs = options.range?.startMs ?? 0;
  const endMs = Math.min(options.range?.endMs ?? Infinity, timeline.durationMs);
  const program = useMemo(
    (): PlaybackProgram => ({ range: { startMs, endMs }, rateRanges, isLooping }),
    [startMs, endMs, rateRanges, isLooping],
  );
  const [playback] = useState(() => {
    const eventTimeMs = clamp(options.initialEventTimeMs ?? startMs, 0, timeline.durationMs);
    return createPlayback(store, services, timeline, program, eventTimeMs);
  });

  useLayoutEffect(() => playback.setTimeline(timeline), [playback, timeline]);
  useLayoutEffect(() => playback.setProgram(program), [playback, program]);

  const handleEnded = useEffectEvent(() => options.onEnded?.());
  useEffect(() => store.sub(playback.endCountAtom, () => handleEnded()), [store, playback]);

  useEffect(() => {
    if (shouldAutoplay) playback.play();
  }, [playback, shouldAutoplay]);

  // Another screen, or an export, needs the decoders.
  useFocusEffect(
    useCallback(() => {
      playback.setActive(true);
      const unsubscribe = services.device.subscribeToForeground((isInForeground) => {
        playback.setActive(isInForeground);
      });
      return () => {
        unsubscribe();
        playback.pause();
        playback.setActive(false);
      };
    }, [playback, services]),
  );

  useKeepAwakeWhilePlaying(playback);
  useSegmentPreparation(playback);
  return playback;
}

function useKeepAwakeWhilePlaying({ stateAtom }: Playback): void {
  const store = useStore();
  const { device } = useServices();
  useEffect(() => {
    let allowSleep: (() => void) | null = null;
    const unsubscribe = store.sub(stateAtom, () => {
      if (store.get(stateAtom).isPlaying) {
        allowSleep ??= device.keepScreenAwake();
      } else {
        allowSleep?.();
        allowSleep = null;
      }
    });
    return () => {
      unsubscribe();
      allowSleep?.();
    };
  }, [store, stateAtom, device]);
}
