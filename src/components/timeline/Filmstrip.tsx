import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStill } from '../playback/useStill';
import { clamp } from '../../domain/math/clamp';
import { colors } from '../../domain/overlay/colors';
import { findClipAt } from '../../domain/playback/clipSchedule';
import type { Camera } from '../../domain/recording/camera';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import type { TimeRange } from '../../domain/time/timeRange';
import { radius } from '../../ui/tokens';

export const FILMSTRIP_HEIGHT = 52;

const FRAME_WIDTH = 56;
/** A phone shows this many, so a rotation or a wider window reuses the cached stills. */
const MAX_FRAME_COUNT = 6;
const STILL_WIDTH = 240;

type FilmstripProps = TimeRange & { timeline: EventTimeline; camera: Camera; width: number };

export const Filmstrip = memo(function Filmstrip({
  timeline,
  camera,
  startMs,
  endMs,
  width,
}: FilmstripProps): ReactNode {
  const frameCount = clamp(Math.round(width / FRAME_WIDTH), 1, MAX_FRAME_COUNT);
  return (
    <View style={styles.filmstrip}>
      {Array.from({ length: frameCount }, (_, index) => (
        <Frame
          key={index}
          timeline={timeline}
          camera={camera}
          eventTimeMs={Math.round(startMs + ((index + 0.5) * (endMs - startMs)) / frameCount)}
        />
      ))}
    </View>
  );
});

function Frame({
  timeline,
  camera,
  eventTimeMs,
}: {
  timeline: EventTimeline;
  camera: Camera;
  eventTimeMs: number;
}): ReactNode {
  const clip = findClipAt(timeline, camera, eventTimeMs);
  const uri = useStill(timeline, clip, eventTimeMs, STILL_WIDTH);
  return (
    <View style={styles.frame}>
      {clip && uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filmstrip: {
    flex: 1,
    flexDirection: 'row',
    gap: 1,
    borderRadius: radius.band / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  frame: { flex: 1, backgroundColor: colors.surfaceRaised },
});
