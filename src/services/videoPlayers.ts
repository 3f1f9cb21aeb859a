import type { ComponentType } from 'react';
import type { MediaReference } from '../domain/files/fileLocation';

export type VideoPlayerListener = {
  /** First called with true when the clip is loaded. It is false again while the player buffers. */
  onReadyChange(isReady: boolean): void;
  /** Called several times a second while playing, after an unknown delay. */
  onTimeUpdate(positionMs: number): void;
  onEnded(): void;
  onError(cause: 'decoderUnavailable' | 'other'): void;
};

/** Plays one clip. It starts paused, and calls no listener after `release`. */
export interface VideoPlayer {
  play(): void;
  pause(): void;
  /** Frame-accurate. The completion of a seek is not reported. */
  seek(positionMs: number): void;
  /** Above 0 and at most 16. */
  setRate(rate: number): void;
  /** Prepares for a rapid series of seeks. The player must be paused while it is on. */
  setScrubbing(isScrubbing: boolean): void;
  release(): void;
}

export type VideoPlayerViewProps = { player: VideoPlayer; fit: 'cover' | 'contain' | 'fill' };

export interface VideoPlayers {
  createPlayer(media: MediaReference, hasAudio: boolean, listener: VideoPlayerListener): VideoPlayer;
  /** Fills its parent. A player feeds one view. */
  PlayerView: ComponentType<VideoPlayerViewProps>;
}
