import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { getDirectorBands, moveCut, type DirectorCut } from '../../../domain/edit/directorCuts';
import type { TimeScale } from '../../../domain/playback/timeScale';
import type { EventTimeline } from '../../../domain/recording/eventTimeline';
import { isTimeInRange } from '../../../domain/time/timeRange';
import { CutHandle } from './CutHandle';
import { DirectorBands } from './DirectorBands';
import type { Director } from './useDirector';

type DirectorTrackProps = {
  timeline: EventTimeline;
  playback: Playback;
  scale: TimeScale;
  height: number;
  cuts: readonly DirectorCut[];
  /** The cut at the playhead, or -1. */
  cutIndex: number;
  director: Director;
};

/** `selectedIndex` stays as it was, although the playhead follows the boundary into the next band. */
type Drag = { selectedIndex: number; cuts: readonly DirectorCut[] };

/** The bands of director mode. The one at the playhead is selected, and its boundaries can be dragged. */
export function DirectorTrack(props: DirectorTrackProps): ReactNode {
  const { timeline, playback, scale, height, cuts, cutIndex, director } = props;
  const [drag, setDrag] = useState<Drag | null>(null);
  const shownCuts = drag?.cuts ?? cuts;
  const selectedIndex = drag?.selectedIndex ?? cutIndex;

  function dragCut(draggedIndex: number, atMs: number): void {
    const movedCuts = moveCut(cuts, draggedIndex, Math.floor(atMs), timeline.durationMs);
    setDrag({ selectedIndex, cuts: movedCuts });
    playback.scrub(movedCuts[draggedIndex]?.atMs ?? atMs);
  }

  function dropCut(draggedIndex: number, atMs: number): void {
    setDrag(null);
    director.moveCutTo(draggedIndex, atMs);
    playback.endScrub();
  }

  return (
    <View style={{ height, pointerEvents: 'box-none' }}>
      <DirectorBands
        timeline={timeline}
        bands={getDirectorBands(shownCuts, timeline.durationMs)}
        storedCuts={cuts}
        scale={scale}
        height={height}
        selectedIndex={selectedIndex}
        onSelect={playback.seek}
        onDelete={director.deleteCut}
      />
      {shownCuts.map((cut, index) => {
        const isOfSelectedBand = index === selectedIndex || index === selectedIndex + 1;
        if (!isOfSelectedBand || !(drag || isTimeInRange(cut.atMs, scale.range))) return null;
        return (
          <CutHandle
            key={index}
            cut={cut}
            scale={scale}
            onDrag={(atMs) => dragCut(index, atMs)}
            onDrop={(atMs) => dropCut(index, atMs)}
          />
        );
      })}
    </View>
  );
}
