import { usePreventRemove } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useLayoutEffect, useState } from 'react';
import type { Playback } from '../../components/playback/playback';
import { useEventTimeSelector } from '../../components/playback/useEventTimeSelector';
import { findCutIndexAt, type DirectorCut } from '../../domain/edit/directorCuts';
import { getOpeningCamera } from '../../domain/playback/openingPosition';
import type { Camera } from '../../domain/recording/camera';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { isPlayerFullscreenAtom } from '../../navigation/librarySidebar';
import { getDirectorCutsAtom } from '../../storage/edit/directorCuts';

export type PlayerMode = {
  cuts: readonly DirectorCut[];
  /** The cut at the playhead, or -1. */
  cutIndex: number;
  /** The large picture: the fullscreen camera, the user's choice, the cut's camera or the opening camera. */
  mainCamera: Camera;
  /** Cameras that playback can make the main one, and that therefore always need a player. */
  standbyCameras: readonly Camera[];
  isFullscreen: boolean;
  isDirecting: boolean;
  selectMainCamera(camera: Camera): void;
  enterFullscreen(camera: Camera): void;
  toggleFullscreen(): void;
  startDirecting(): void;
  /** Leaves fullscreen, or else director mode. */
  leaveMode(): void;
};

export function usePlayerMode(timeline: EventTimeline, playback: Playback): PlayerMode {
  const cuts = useAtomValue(getDirectorCutsAtom(timeline));
  const cutIndex = useEventTimeSelector(
    playback,
    useCallback((eventTimeMs: number) => findCutIndexAt(cuts, eventTimeMs), [cuts]),
  );
  const [openingCamera] = useState(() => getOpeningCamera(timeline, playback.getEventTimeMs()));
  // The user's choice holds until the next cut.
  const [choice, setChoice] = useState<{ camera: Camera; cutIndex: number } | null>(null);
  if (choice && choice.cutIndex !== cutIndex) setChoice(null);
  // A null `camera` follows the cuts.
  const [fullscreen, setFullscreen] = useState<{ camera: Camera | null } | null>(null);
  const [isDirecting, setIsDirecting] = useState(false);

  const isFullscreen = fullscreen !== null;
  const leaveMode = (): void => (fullscreen ? setFullscreen(null) : setIsDirecting(false));
  usePreventRemove(isFullscreen || isDirecting, leaveMode);

  const setIsPlayerFullscreen = useSetAtom(isPlayerFullscreenAtom);
  useLayoutEffect(() => {
    setIsPlayerFullscreen(isFullscreen);
    return () => setIsPlayerFullscreen(false);
  }, [setIsPlayerFullscreen, isFullscreen]);

  return {
    cuts,
    cutIndex,
    mainCamera: fullscreen?.camera ?? choice?.camera ?? cuts[cutIndex]?.camera ?? openingCamera,
    standbyCameras: cuts.length > 0 ? [openingCamera, ...cuts.map((cut) => cut.camera)] : [],
    isFullscreen,
    isDirecting,
    selectMainCamera: (camera) => (fullscreen ? setFullscreen({ camera }) : setChoice({ camera, cutIndex })),
    enterFullscreen: (camera) => setFullscreen({ camera }),
    toggleFullscreen: () => setFullscreen(fullscreen ? null : { camera: null }),
    startDirecting() {
      setChoice(null);
      setIsDirecting(true);
    },
    leaveMode,
  };
}
