import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDirectorBands, type DirectorCut } from '../../../domain/edit/directorCuts';
import { cameraColors, colors } from '../../../domain/overlay/colors';
import { getVisibleSpan, type TimeScale } from '../../../domain/playback/timeScale';
import type { TimeRange } from '../../../domain/time/timeRange';
import { describeBand } from '../director/describeBand';

export const BAND_STRIP_HEIGHT = 6;

const BAND_GAP = 2;

type BandStripProps = { cuts: readonly DirectorCut[]; durationMs: number; scale: TimeScale };

/** The director's bands outside director mode, after a plain track up to the first cut. */
export function BandStrip({ cuts, durationMs, scale }: BandStripProps): ReactNode {
  function renderBand(range: TimeRange, color: string, label?: string): ReactNode {
    const span = getVisibleSpan(scale, range);
    if (!span) return null;
    const width = Math.max(span.width - (range.endMs < scale.range.endMs ? BAND_GAP : 0), 1);
    return (
      <View
        key={range.startMs}
        {...(label && { accessible: true, role: 'img', 'aria-label': label })}
        style={[styles.band, { left: span.x, width, backgroundColor: color }]}
      />
    );
  }

  return (
    <View style={styles.strip}>
      {renderBand({ startMs: 0, endMs: cuts[0]?.atMs ?? durationMs }, colors.track)}
      {getDirectorBands(cuts, durationMs).map((band) =>
        renderBand(band, cameraColors[band.camera], describeBand(band)),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: BAND_STRIP_HEIGHT, pointerEvents: 'none' },
  band: { position: 'absolute', height: BAND_STRIP_HEIGHT, borderRadius: BAND_STRIP_HEIGHT / 2 },
});
