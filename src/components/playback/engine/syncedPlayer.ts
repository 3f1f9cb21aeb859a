import type { MediaReference } from '../../../domain/files/fileLocation';
import { getClipTimeMs } from '../../../domain/playback/clipSchedule';
import {
  getCorrectedRate,
  getSeekLeadMs,
  isDriftExcessive,
  shouldSeekToCorrect,
  shouldStartWaitingPlayer,
} from '../../../domain/playback/driftCorrection';
import { changeClockRate, getPositionMs, type PlaybackClock } from '../../../domain/playback/playbackClock';
import type { PlayableClip } from '../../../domain/recording/eventTimeline';
import type { VideoPlayer, VideoPlayerListener } from '../../../services/videoPlayers';
import type { PlaybackEnvironment } from './playbackEnvironment';

/** No player reports the end of a seek, and iOS stays ready during one, so a seek is given this long. */
const SEEK_SETTLE_MS = 120;
const REPORT_WINDOW_SIZE = 3;
/** A player that has played this long has recovered from its corrective seeks. */
const RECOVERY_MS = 2_000;

/** Keeps the player of one clip at the event time that it is given. */
export class SyncedPlayer {
  player: VideoPlayer | null = null;
  /** True once the player has shown a frame of the requested time. */
  hasPicture = false;
  isLoadRequested = false;
  isLoaded = false;
  correctiveSeekCount = 0;

  private isReady = false;
  private hasEnded = false;
  private isScrubbing = false;
  private isPositioned = false;
  /** The clip time of the last seek, while the player is known to be there. */
  private parkedClipTimeMs: number | null;
  private seekMonotonicMs = -Infinity;
  private startMonotonicMs = 0;
  private consecutiveSeekCount = 0;
  private excessiveDriftMonotonicMs: number | null = null;
  /** Where the commands should have taken the player, in clip time. */
  private commandedClock: PlaybackClock = { anchorPositionMs: 0, anchorMonotonicMs: 0, rate: 0 };
  /** The latest reported positions minus the commanded ones. */
  private reportOffsetsMs: number[] = [];

  constructor(
    readonly id: number,
    public clip: PlayableClip,
    private readonly environment: PlaybackEnvironment,
  ) {
    this.parkedClipTimeMs = -clip.firstFrameTimeMs;
  }

  get isPlaying(): boolean {
    return this.commandedClock.rate > 0;
  }

  get isBuffering(): boolean {
    return this.isPlaying && !this.isReady;
  }

  load(media: MediaReference, onError: VideoPlayerListener['onError']): void {
    const { videoPlayers, clock, requestTick } = this.environment;
    this.player = videoPlayers.createPlayer(media, this.clip.hasAudio, {
      onError,
      onReadyChange: (isReady) => {
        this.isReady = isReady;
        this.isLoaded ||= isReady;
        requestTick();
      },
      onEnded: () => {
        this.isReady = true;
        this.hasEnded = true;
      },
      onTimeUpdate: (positionMs) => {
        if (!this.isPlaying) return;
        const clipTimeMs = positionMs - this.clip.firstFrameTimeMs;
        const offsetMs = clipTimeMs - getPositionMs(this.commandedClock, clock.getMonotonicMs());
        this.reportOffsetsMs = [...this.reportOffsetsMs, offsetMs].slice(-REPORT_WINDOW_SIZE);
      },
    });
  }

  isSettled(monotonicMs: number): boolean {
    return this.isPositioned && this.isReady && monotonicMs - this.seekMonotonicMs >= SEEK_SETTLE_MS;
  }

  /** Returns null unless the player is playing and has reported enough positions. */
  measureDriftMs(eventTimeMs: number, monotonicMs: number): number | null {
    if (!this.isPlaying || this.hasEnded || this.reportOffsetsMs.length < REPORT_WINDOW_SIZE) return null;
    return this.estimateClipTimeMs(monotonicMs) - (eventTimeMs - this.clip.startMs);
  }

  /** Pauses without a seek. */
  stop(monotonicMs: number): void {
    if (!this.isPlaying) return;
    this.player?.pause();
    this.anchorClock(this.estimateClipTimeMs(monotonicMs), monotonicMs);
  }

  /** Shows the frame at `eventTimeMs`. While scrubbing, a seek waits for the previous one. */
  park(eventTimeMs: number, isScrubbing: boolean, monotonicMs: number): void {
    if (!this.isLoaded) return;
    this.stop(monotonicMs);
    this.hasPicture ||= this.isSettled(monotonicMs);
    if (isScrubbing !== this.isScrubbing) {
      this.isScrubbing = isScrubbing;
      this.player?.setScrubbing(isScrubbing);
      if (!isScrubbing) this.parkedClipTimeMs = null;
    }
    if (isScrubbing && this.isPositioned && !this.isSettled(monotonicMs)) return;
    this.seek(getClipTimeMs(this.clip, eventTimeMs), monotonicMs);
  }

  /** Plays along with a running clock. A player that is ahead of it, paused, waits for it. */
  follow(eventTimeMs: number, rate: number, referenceDriftMs: number, monotonicMs: number): void {
    if (!this.isLoaded || this.hasEnded) return;
    this.hasPicture ||= this.isSettled(monotonicMs);
    const expectedClipTimeMs = eventTimeMs - this.clip.startMs;
    if (!this.isPositioned) {
      const hasMissedStart = isDriftExcessive(Math.max(expectedClipTimeMs, 0), rate);
      if (hasMissedStart) this.seekAhead(eventTimeMs, rate, monotonicMs);
      else this.seek(0, monotonicMs);
    } else if (this.isPlaying) {
      const driftMs = this.measureDriftMs(eventTimeMs + referenceDriftMs, monotonicMs) ?? 0;
      this.correctDrift(driftMs, eventTimeMs, rate, monotonicMs);
    } else if (shouldStartWaitingPlayer(this.estimateClipTimeMs(monotonicMs) - expectedClipTimeMs, rate)) {
      this.parkedClipTimeMs = null;
      this.startMonotonicMs = monotonicMs;
      this.setRate(rate, monotonicMs);
      this.player?.play();
    }
  }

  private correctDrift(driftMs: number, eventTimeMs: number, rate: number, monotonicMs: number): void {
    const playingDurationMs = monotonicMs - this.startMonotonicMs;
    if (playingDurationMs > RECOVERY_MS) this.consecutiveSeekCount = 0;
    if (isDriftExcessive(driftMs, rate)) this.excessiveDriftMonotonicMs ??= monotonicMs;
    else this.excessiveDriftMonotonicMs = null;

    if (
      shouldSeekToCorrect(monotonicMs - (this.excessiveDriftMonotonicMs ?? monotonicMs), playingDurationMs)
    ) {
      this.seekAhead(eventTimeMs, rate, monotonicMs);
      this.consecutiveSeekCount += 1;
      this.correctiveSeekCount += 1;
    } else {
      this.setRate(getCorrectedRate(driftMs, rate), monotonicMs);
    }
  }

  private seekAhead(eventTimeMs: number, rate: number, monotonicMs: number): void {
    this.stop(monotonicMs);
    this.seek(
      getClipTimeMs(this.clip, eventTimeMs + getSeekLeadMs(rate, this.consecutiveSeekCount)),
      monotonicMs,
    );
  }

  private seek(clipTimeMs: number, monotonicMs: number): void {
    this.isPositioned = true;
    if (clipTimeMs === this.parkedClipTimeMs) return;
    this.player?.seek(clipTimeMs + this.clip.firstFrameTimeMs);
    this.parkedClipTimeMs = clipTimeMs;
    this.seekMonotonicMs = monotonicMs;
    this.hasEnded = false;
    this.anchorClock(clipTimeMs, monotonicMs);
  }

  private setRate(rate: number, monotonicMs: number): void {
    if (rate === this.commandedClock.rate) return;
    this.player?.setRate(rate);
    this.commandedClock = changeClockRate(this.commandedClock, rate, monotonicMs);
  }

  private anchorClock(clipTimeMs: number, monotonicMs: number): void {
    this.commandedClock = { anchorPositionMs: clipTimeMs, anchorMonotonicMs: monotonicMs, rate: 0 };
    this.reportOffsetsMs = [];
    this.excessiveDriftMonotonicMs = null;
  }

  /** A delay only makes a report look behind, so the highest offset is the most accurate one. */
  private estimateClipTimeMs(monotonicMs: number): number {
    const offsetMs = this.reportOffsetsMs.length > 0 ? Math.max(...this.reportOffsetsMs) : 0;
    return getPositionMs(this.commandedClock, monotonicMs) + offsetMs;
  }
}
