import type { FileLocation, MediaReference } from '../../../domain/files/fileLocation';
import type { Camera } from '../../../domain/recording/camera';
import type { PlayableClip } from '../../../domain/recording/eventTimeline';
import type { Clock } from '../../../services/clock';
import type { VideoPlayers } from '../../../services/videoPlayers';
import type { CameraState, PlaybackState } from '../playback';

export type PlaybackSnapshot = {
  eventTimeMs: number;
  state: PlaybackState;
  cameraStates: Partial<Record<Camera, CameraState>>;
};

/** Everything outside the controller, so that tests and benchmarks run it in simulated time. */
export type PlaybackEnvironment = {
  clock: Pick<Clock, 'getMonotonicMs'>;
  videoPlayers: Pick<VideoPlayers, 'createPlayer'>;
  resolveMedia(location: FileLocation): Promise<MediaReference>;
  /** Tells an absent source from a bad clip, after a clip has failed. Never rejects. */
  isSourceAbsent(location: FileLocation): Promise<boolean>;
  /** Returns the clip time of every frame in ascending order, or null if the clip is unreadable. */
  readFrameTimesMs(clip: PlayableClip): Promise<readonly number[] | null>;
  /** Asks for one call of `tick` at the next display frame. */
  requestTick(): void;
  /** Called by every tick. `state` and each camera state keep their identity while they are unchanged. */
  onSnapshot(snapshot: PlaybackSnapshot): void;
  onEnded(): void;
};
