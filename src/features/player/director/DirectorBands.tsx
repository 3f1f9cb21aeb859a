import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStill } from '../../../components/playback/useStill';
import type { DirectorBand, DirectorCut } from '../../../domain/edit/directorCuts';
import { applyOpacity, cameraColors, colors } from '../../../domain/overlay/colors';
import { measureText } from '../../../domain/overlay/measureText';
import { findClipAt } from '../../../domain/playback/clipSchedule';
import { getVisibleSpan, type TimeScale } from '../../../domain/playback/timeScale';
import { CAMERA_LABELS, type Camera } from '../../../domain/recording/camera';
import type { EventTimeline } from '../../../domain/recording/eventTimeline';
import { AppText } from '../../../ui/AppText';
import { radius, typography } from '../../../ui/tokens';
import { describeBand } from './describeBand';

type DirectorBandsProps = {
  timeline: EventTimeline;
  bands: readonly DirectorBand[];
  /** The pictures come from these, so that a drag extracts no frame. */
  storedCuts: readonly DirectorCut[];
  scale: TimeScale;
  height: number;
  selectedIndex: number;
  /** For screen readers. Touches are handled by the timeline's gestures. */
  onSelect: (eventTimeMs: number) => void;
  onDelete: (cutIndex: number) => void;
};

const STILL_WIDTH = 240;
const MIN_PICTURE_WIDTH = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'delete', label: 'Delete cut' }];

/** Abbreviates "Left pillar" to "L pillar" and then to "LP" to fit `width`. */
function getFittingLabel(camera: Camera, width: number): string {
  const label = CAMERA_LABELS[camera];
  const initials = label.replace(/\B\w| /g, '').toUpperCase();
  const candidates = [label, label.replace(/^(\w)\w+ /, '$1 '), initials];
  return candidates.find((text) => measureText(text, typography.badge.fontSize) + 6 <= width) ?? '';
}

export function DirectorBands(props: DirectorBandsProps): ReactNode {
  const { timeline, bands, storedCuts, scale, height, selectedIndex, onSelect, onDelete } = props;
  return (
    <View style={[styles.track, { height }]}>
      {bands.length === 0 && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          Your cuts appear here. Hold one to delete it.
        </AppText>
      )}
      {bands.map((band, index) => {
        const span = getVisibleSpan(scale, band);
        if (!span) return null;
        const color = cameraColors[band.camera];
        const storedCut = storedCuts[index];
        return (
          <View
            key={index}
            accessible
            role="button"
            testID="director-band"
            aria-label={describeBand(band)}
            aria-selected={index === selectedIndex}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? onDelete(index) : onSelect(band.startMs)
            }
            style={[
              styles.band,
              {
                left: span.x + 1,
                width: Math.max(span.width - 2, 2),
                backgroundColor: applyOpacity(color, 0.3),
              },
            ]}
          >
            {storedCut && span.width >= MIN_PICTURE_WIDTH && (
              <CutPicture timeline={timeline} cut={storedCut} />
            )}
            <View style={[styles.label, { backgroundColor: color }]}>
              <AppText variant="badge" color={colors.background} numberOfLines={1} maxFontSizeMultiplier={1}>
                {getFittingLabel(band.camera, span.width)}
              </AppText>
            </View>
            {index === selectedIndex && <View style={styles.selection} />}
          </View>
        );
      })}
    </View>
  );
}

function CutPicture({ timeline, cut }: { timeline: EventTimeline; cut: DirectorCut }): ReactNode {
  const clip = findClipAt(timeline, cut.camera, cut.atMs);
  const uri = useStill(timeline, clip, cut.atMs, STILL_WIDTH);
  return (
    clip && uri && <Image source={{ uri }} contentFit="cover" accessible={false} style={styles.picture} />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.band, justifyContent: 'center', backgroundColor: colors.surface },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.band,
    overflow: 'hidden',
    justifyContent: 'flex-end',
  },
  picture: { flex: 1 },
  label: { height: 20, alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.band,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
});
