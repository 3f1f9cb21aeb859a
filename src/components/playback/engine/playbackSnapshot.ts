import { CAMERAS } from '../../../domain/recording/camera';
import type { CameraState, PlaybackState } from '../playback';
import type { PlaybackSnapshot } from './playbackEnvironment';

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  isActive: false,
  isPlaying: false,
  isScrubbing: false,
  rate: 1,
  status: 'loading',
  hasStillCameras: false,
};

export const LOADING_CAMERA_STATE: CameraState = { status: 'loading', clip: null, players: [] };

function areStatesEqual(first: PlaybackState, second: PlaybackState): boolean {
  return (Object.keys(first) as (keyof PlaybackState)[]).every((key) => first[key] === second[key]);
}

function areCameraStatesEqual(first: CameraState, second: CameraState): boolean {
  return (
    first.status === second.status &&
    first.clip === second.clip &&
    first.players.length === second.players.length &&
    first.players.every(({ id }, index) => id === second.players[index]?.id)
  );
}

/** Returns `next` with the objects of `previous` wherever they are equal, so that no view renders again. */
export function reuseUnchangedStates(previous: PlaybackSnapshot, next: PlaybackSnapshot): PlaybackSnapshot {
  const cameraStates = { ...next.cameraStates };
  for (const camera of CAMERAS) {
    const previousState = previous.cameraStates[camera];
    const nextState = cameraStates[camera];
    if (previousState && nextState && areCameraStatesEqual(previousState, nextState)) {
      cameraStates[camera] = previousState;
    }
  }
  const state = areStatesEqual(previous.state, next.state) ? previous.state : next.state;
  return { eventTimeMs: next.eventTimeMs, state, cameraStates };
}
