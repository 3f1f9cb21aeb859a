import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraView } from '../../components/playback/CameraView';
import { PlayButton } from '../../components/playback/PlayButton';
import { usePlayback } from '../../components/playback/usePlayback';
import { Filmstrip, FILMSTRIP_HEIGHT } from '../../components/timeline/Filmstrip';
import { getSpanStyle } from '../../components/timeline/getSpanStyle';
import { Playhead } from '../../components/timeline/Playhead';
import { HANDLE_WIDTH, RangeHandle } from '../../components/timeline/RangeHandle';
import { SeekSurface } from '../../components/timeline/SeekSurface';
import type { EvidenceSelection } from '../../domain/evidence/evidenceSelection';
import { formatEventClock, formatRangeEndClock } from '../../domain/evidence/summary/summaryData';
import { formatDuration } from '../../domain/format/formatTime';
import { applyOpacity, cameraColors, colors } from '../../domain/overlay/colors';
import { convertTimeToX } from '../../domain/playback/timeScale';
import { CAMERA_LABELS } from '../../domain/recording/camera';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import type { TimeRange } from '../../domain/time/timeRange';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { radius, sizes, spacing } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';

type EvidenceRangeProps = {
  timeline: EventTimeline;
  selection: EvidenceSelection;
  focusTimeMs: number;
  isFillingHeight: boolean;
  onChange: (range: TimeRange) => void;
};

/** A picture of the footage above a filmstrip with two handles. */
export function EvidenceRange({
  timeline,
  selection,
  focusTimeMs,
  isFillingHeight,
  onChange,
}: EvidenceRangeProps): ReactNode {
  const { range, cameras } = selection;
  const format = useAtomValue(displayFormatAtom);
  const playback = usePlayback({ timeline, initialEventTimeMs: focusTimeMs });
  const [{ width }, onLayout] = useLayoutSize();
  const { durationMs, triggerCamera, triggerEventTimeMs } = timeline;
  const scale = useMemo(() => ({ range: { startMs: 0, endMs: durationMs }, width }), [durationMs, width]);
  const camera =
    cameras.find((item) => item === triggerCamera) ?? cameras[0] ?? timeline.cameras[0] ?? 'front';
  const handleProps = {
    playback,
    scale,
    range,
    limits: scale.range,
    name: 'Evidence',
    color: colors.textPrimary,
    onPreview: onChange,
    onCommit: (steppedRange?: TimeRange) => steppedRange && onChange(steppedRange),
  };

  return (
    <View style={[styles.section, isFillingHeight && styles.fillingSection]}>
      <View style={[styles.picture, isFillingHeight ? styles.fillingPicture : styles.widePicture]}>
        <CameraView
          key={camera}
          playback={playback}
          camera={camera}
          isPrimary
          fit={timeline.cameras.length > 1 ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
        {timeline.cameras.length > 1 && (
          <Badge label={CAMERA_LABELS[camera]} dotColor={cameraColors[camera]} style={styles.badge} />
        )}
        <View style={styles.playButton}>
          <PlayButton playback={playback} size={sizes.touchTarget} />
        </View>
      </View>
      <View style={styles.track} onLayout={onLayout}>
        {width > 0 && (
          <>
            <SeekSurface playback={playback} scale={scale} style={StyleSheet.absoluteFill}>
              <Filmstrip timeline={timeline} camera={camera} {...scale.range} width={width} />
            </SeekSurface>
            <View style={[styles.excluded, getSpanStyle(scale, { startMs: 0, endMs: range.startMs })]} />
            <View
              style={[styles.excluded, getSpanStyle(scale, { startMs: range.endMs, endMs: durationMs })]}
            />
            <View style={[styles.included, getSpanStyle(scale, range)]} />
            {triggerEventTimeMs !== null && (
              <View style={[styles.trigger, { left: convertTimeToX(scale, triggerEventTimeMs) }]} />
            )}
            <RangeHandle {...handleProps} edge="startMs" />
            <RangeHandle {...handleProps} edge="endMs" />
            <Playhead playback={playback} scale={scale} style={styles.playhead} />
          </>
        )}
      </View>
      <View style={styles.times}>
        <AppText variant="label" isTabular>
          {formatEventClock({ timeline, format }, range.startMs)}
        </AppText>
        <AppText variant="footnote" color={colors.textSecondary} isTabular>
          {`${formatDuration(range.endMs - range.startMs)} selected`}
        </AppText>
        <AppText variant="label" isTabular>
          {formatRangeEndClock({ timeline, format }, range)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.card },
  fillingSection: { flex: 1, justifyContent: 'center' },
  picture: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.videoBackground },
  widePicture: { width: '100%', aspectRatio: 16 / 9 },
  fillingPicture: { flex: 1, maxHeight: 480 },
  badge: { position: 'absolute', top: spacing.card, left: spacing.card },
  playButton: { position: 'absolute', right: spacing.card, bottom: spacing.card },
  track: { height: FILMSTRIP_HEIGHT, marginHorizontal: HANDLE_WIDTH, marginTop: spacing.card },
  excluded: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: applyOpacity(colors.background, 0.7),
    pointerEvents: 'none',
  },
  included: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  trigger: {
    position: 'absolute',
    top: -12,
    marginLeft: -3,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.alert,
  },
  playhead: { top: -7 },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.row },
});
