import { useSetAtom } from 'jotai';
import { useState } from 'react';
import type { Playback } from '../../../components/playback/playback';
import { addCut, moveCut, removeCut, type DirectorCut } from '../../../domain/edit/directorCuts';
import type { Camera } from '../../../domain/recording/camera';
import type { EventTimeline } from '../../../domain/recording/eventTimeline';
import { useServices } from '../../../services/services';
import { saveDirectorCutsAtom } from '../../../storage/edit/directorCuts';
import { useRunAction } from '../../../ui/toast';

export type Director = {
  canUndo: boolean;
  cutToCamera(camera: Camera): void;
  deleteCut(cutIndex: number): void;
  moveCutTo(cutIndex: number, atMs: number): void;
  undo(): void;
};

/** The cuts before an edit, with the timeline that gives their times a meaning. */
type UndoStep = { timeline: EventTimeline; cuts: readonly DirectorCut[] };

/** Every edit is stored at once. A failed one is shown and changes nothing. */
export function useDirector(
  timeline: EventTimeline,
  playback: Playback,
  cuts: readonly DirectorCut[],
): Director {
  const { device } = useServices();
  const runAction = useRunAction();
  const saveCuts = useSetAtom(saveDirectorCutsAtom);
  const [undoSteps, setUndoSteps] = useState<readonly UndoStep[]>([]);

  function applyEdit(editedCuts: readonly DirectorCut[]): void {
    void runAction(() => {
      saveCuts(timeline, editedCuts);
      setUndoSteps([...undoSteps, { timeline, cuts }]);
      device.playHaptic('selection');
    });
  }

  return {
    canUndo: undoSteps.length > 0,
    cutToCamera(camera) {
      // Rounding down keeps the playhead inside the new band.
      const atMs = Math.floor(Math.min(playback.getEventTimeMs(), timeline.durationMs - 1));
      applyEdit(addCut(cuts, { atMs, camera }));
    },
    deleteCut: (cutIndex) => applyEdit(removeCut(cuts, cutIndex)),
    moveCutTo: (cutIndex, atMs) => applyEdit(moveCut(cuts, cutIndex, Math.floor(atMs), timeline.durationMs)),
    undo() {
      const step = undoSteps.at(-1);
      if (!step) return;
      void runAction(() => {
        saveCuts(step.timeline, step.cuts);
        setUndoSteps(undoSteps.slice(0, -1));
      });
    },
  };
}
