import type { Atom } from 'jotai';
import type { SharedValue } from 'react-native-reanimated';
import type { Camera } from '../../domain/recording/camera';
import type { EventTimeline, PlayableClip } from '../../domain/recording/eventTimeline';
import type { VideoPlayer } from '../../services/videoPlayers';

export type PlaybackState = {
  /** False while the screen is covered or the app is in the background. There is no player then. */
  isActive: boolean;
  /** The user's intent: it stays true while loading and scrubbing. */
  isPlaying: boolean;
  isScrubbing: boolean;
  /** The selected rate, without the factor of a rate range. */
  rate: number;
  /** `loading` holds the clock until the players show the current time. */
  status: 'ready' | 'loading' | 'sourceUnavailable';
  /** True if the decoders cannot serve every camera, so that some show stills. */
  hasStillCameras: boolean;
};

export type CameraState = {
  /** `loading` has no picture yet. `still` has no player, because the decoders ran out. */
  status: 'loading' | 'live' | 'still' | 'noVideo';
  clip: PlayableClip | null;
  /** Bottom to top. The last one is visible; a preloaded one is under it. */
  players: { id: number; player: VideoPlayer }[];
};

export type PlaybackCommands = {
  getEventTimeMs(): number;
  getTimeline(): EventTimeline;
  play(): void;
  pause(): void;
  togglePlaying(): void;
  /** Keeps playing or stays paused. */
  seek(eventTimeMs: number): void;
  setRate(rate: number): void;
  /** Pauses, and moves by frames of the primary camera. */
  stepFrames(frameCount: number): void;
  /** Call it for every move of a drag, then call `endScrub`. */
  scrub(eventTimeMs: number): void;
  /** Seeks exactly, and resumes if the event was playing. */
  endScrub(): void;
  /** Tries an absent source, failed clips and all cameras live again. */
  retry(): void;
  /** Gives `camera` a player until the returned function is called. `CameraView` calls it. */
  attachCamera(camera: Camera, isPrimary: boolean): () => void;
};

/** Its identity is stable for the life of the component that calls `usePlayback`. */
export type Playback = PlaybackCommands & {
  /** Changes about 30 times a second while playing: subscribe only in the smallest moving part. */
  eventTimeAtom: Atom<number>;
  /** The event time for animated styles, which need no render. */
  eventTimeValue: SharedValue<number>;
  stateAtom: Atom<PlaybackState>;
  getCameraAtom(camera: Camera): Atom<CameraState>;
};
