import { Image } from 'expo-image';
import { atom, useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import type { PlayableClip } from '../../domain/recording/eventTimeline';
import type { Playback } from './playback';
import { useStill } from './useStill';

type CameraStillProps = {
  playback: Playback;
  /** Null while a player loads: the view then covers it, with the last still if there is one. */
  clip: PlayableClip | null;
  fit: 'cover' | 'contain' | 'fill';
};

const STILL_INTERVAL_MS = 3_000;
const STILL_WIDTH = 480;

/** Stands in for a player: the exact frame while paused, and a frame every few seconds otherwise. */
export function CameraStill({ playback, clip, fit }: CameraStillProps): ReactNode {
  const stillTimeAtom = useMemo(
    () =>
      atom((get) => {
        if (!clip) return 0;
        const { isPlaying, isScrubbing, rate } = get(playback.stateAtom);
        const intervalMs = isPlaying || isScrubbing ? STILL_INTERVAL_MS * Math.max(rate, 1) : 1;
        return Math.floor(get(playback.eventTimeAtom) / intervalMs) * intervalMs;
      }),
    [playback, clip],
  );
  const uri = useStill(playback.getTimeline(), clip, useAtomValue(stillTimeAtom), STILL_WIDTH);
  return (
    <View style={styles.cover}>
      {uri && <Image source={{ uri }} contentFit={fit} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.videoBackground },
});
