import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Playhead } from '../../../components/timeline/Playhead';
import { useScrubGesture } from '../../../components/timeline/useScrubGesture';
import { useSeekAccessibility } from '../../../components/timeline/useSeekAccessibility';
import { SNAP_DISTANCE } from '../../../domain/edit/dragRect';
import { resolveSlotCameras } from '../../../domain/edit/layout';
import { resolveSpeedRanges, resolveTrimRange } from '../../../domain/edit/projectTimes';
import { convertTimeToX, convertXToTime } from '../../../domain/playback/timeScale';
import { isTimeInRange, type TimeRange } from '../../../domain/time/timeRange';
import { findSelectedMask, getEditableRange } from '../editableRange';
import type { Editor } from '../useEditor';
import { Filmstrip, FILMSTRIP_HEIGHT } from '../../../components/timeline/Filmstrip';
import { RangeHandle } from '../../../components/timeline/RangeHandle';
import { TrackLabels } from './TrackLabels';
import { TrackMarks } from './TrackMarks';

const STRIP_TOP = 10;

export const TRACK_HEIGHT = STRIP_TOP + FILMSTRIP_HEIGHT + 24;

/** Hyperlapse and Privacy spread the trimmed part over the whole width, for finer edits of a long event. */
export function FilmstripTrack({ editor, width }: { editor: Editor; width: number }): ReactNode {
  const { project, timeline, playback, tool } = editor;
  const isZoomed = tool === 'hyperlapse' || tool === 'privacy';
  const range = isZoomed ? resolveTrimRange(project, timeline) : { startMs: 0, endMs: timeline.durationMs };
  const scale = { range, width };
  const editableRange = getEditableRange(editor);
  const [camera = 'front'] = resolveSlotCameras(project.layoutId, project.slotCameras, timeline.cameras);

  function handleTap(x: number): void {
    const keyframe = findSelectedMask(editor)?.keyframes.find(
      ({ eventTimeMs }) => Math.abs(convertTimeToX(scale, eventTimeMs) - x) <= SNAP_DISTANCE,
    );
    const eventTimeMs = keyframe?.eventTimeMs ?? convertXToTime(scale, x);
    playback.seek(eventTimeMs);
    const speedRange = resolveSpeedRanges(project, timeline).find((candidate) =>
      isTimeInRange(eventTimeMs, candidate),
    );
    if (tool === 'hyperlapse' && speedRange) editor.setSelection({ type: 'speedRange', id: speedRange.id });
  }

  const gesture = useCompetingGestures(
    useScrubGesture(playback, scale),
    useTapGesture({ testID: 'filmstrip-tap', onActivate: ({ x }) => scheduleOnRN(handleTap, x) }),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={styles.strip}>
            <Filmstrip
              timeline={timeline}
              camera={camera}
              startMs={range.startMs}
              endMs={range.endMs}
              width={width}
            />
            <TrackMarks editor={editor} scale={scale} />
          </View>
          <TrackLabels editor={editor} scale={scale} labeledRange={editableRange?.range ?? range} />
          <SeekSlider editor={editor} range={range} />
        </View>
      </GestureDetector>
      {editableRange && (
        <View style={styles.handles}>
          {(['startMs', 'endMs'] as const).map((edge) => (
            <RangeHandle
              key={edge}
              {...editableRange}
              playback={playback}
              edge={edge}
              scale={scale}
              onPreview={(movedRange) => editor.previewEdit(editableRange.createUpdate(movedRange))}
              onCommit={(movedRange) =>
                editor.commitEdit(movedRange && editableRange.createUpdate(movedRange))
              }
            />
          ))}
        </View>
      )}
      <Playhead playback={playback} scale={scale} style={styles.playhead} />
    </>
  );
}

/** A component of its own, because it renders once a second. */
function SeekSlider({ editor, range }: { editor: Editor; range: TimeRange }): ReactNode {
  return <View {...useSeekAccessibility(editor.playback, range)} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  strip: { height: FILMSTRIP_HEIGHT, marginTop: STRIP_TOP },
  handles: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: STRIP_TOP,
    height: FILMSTRIP_HEIGHT,
    pointerEvents: 'box-none',
  },
  playhead: { top: 3, bottom: 20 },
});
