import { clamp } from '../../../domain/math/clamp';
import { findClipAt, isSegmentUnprobed } from '../../../domain/playback/clipSchedule';
import { MAX_PLAYER_RATE } from '../../../domain/playback/driftCorrection';
import { getSteppedTimeMs } from '../../../domain/playback/frameStep';
import { getProgramRate, type PlaybackProgram } from '../../../domain/playback/playbackProgram';
import type { Camera } from '../../../domain/recording/camera';
import type { EventTimeline } from '../../../domain/recording/eventTimeline';
import { toEventTimeMs, toStoredTime } from '../../../domain/recording/storedTime';
import { isTimeInRange } from '../../../domain/time/timeRange';
import type { PlaybackCommands, PlaybackState } from '../playback';
import type { PlaybackEnvironment, PlaybackSnapshot } from './playbackEnvironment';
import { INITIAL_PLAYBACK_STATE, LOADING_CAMERA_STATE, reuseUnchangedStates } from './playbackSnapshot';
import { PlayerPool } from './playerPool';
import { PlayerSynchronizer } from './playerSynchronizer';

/**
 * The one clock of an event and its transport commands. A command only records the intent; `tick` moves
 * the clock and the players. The commands are properties, so that they can be passed as callbacks.
 */
export class PlaybackController implements PlaybackCommands {
  private readonly pool: PlayerPool;
  private readonly synchronizer: PlayerSynchronizer;
  private attachments: { camera: Camera; isPrimary: boolean }[] = [];
  private isActive = false;
  private isPlaying = false;
  private isScrubbing = false;
  private rate = 1;
  /** The rate since the last tick, or 0 if the clock was not meant to run. */
  private clockRate = 0;
  private tickMonotonicMs = 0;
  private lastFrameStep = Promise.resolve();
  private snapshot: PlaybackSnapshot = { eventTimeMs: 0, state: INITIAL_PLAYBACK_STATE, cameraStates: {} };

  constructor(
    private readonly environment: PlaybackEnvironment,
    private timeline: EventTimeline,
    private program: PlaybackProgram,
    private eventTimeMs: number,
  ) {
    this.pool = new PlayerPool(environment);
    this.synchronizer = new PlayerSynchronizer(this.pool);
  }

  getEventTimeMs = (): number => this.eventTimeMs;

  getTimeline = (): EventTimeline => this.timeline;

  play = (): void => {
    if (!isTimeInRange(this.eventTimeMs, this.program.range)) this.seek(this.program.range.startMs);
    this.isPlaying = true;
    this.environment.requestTick();
  };

  pause = (): void => {
    this.isPlaying = false;
    this.clockRate = 0;
    this.environment.requestTick();
  };

  togglePlaying = (): void => (this.isPlaying ? this.pause() : this.play());

  seek = (eventTimeMs: number): void => {
    this.eventTimeMs = clamp(eventTimeMs, 0, this.timeline.durationMs);
    this.clockRate = 0;
    this.synchronizer.holdForSeek(this.environment.clock.getMonotonicMs());
    this.environment.requestTick();
  };

  setRate = (rate: number): void => {
    this.rate = rate;
    this.environment.requestTick();
  };

  stepFrames = (frameCount: number): void => {
    this.pause();
    this.lastFrameStep = this.lastFrameStep.then(() => this.performFrameStep(frameCount));
  };

  scrub = (eventTimeMs: number): void => {
    this.isScrubbing = true;
    this.seek(eventTimeMs);
  };

  endScrub = (): void => {
    if (!this.isScrubbing) return;
    this.isScrubbing = false;
    this.seek(this.eventTimeMs);
  };

  retry = (): void => {
    this.pool.forgetFailures();
    this.seek(this.eventTimeMs);
  };

  attachCamera = (camera: Camera, isPrimary: boolean): (() => void) => {
    const attachment = { camera, isPrimary };
    this.attachments.push(attachment);
    this.environment.requestTick();
    return () => {
      this.attachments = this.attachments.filter((other) => other !== attachment);
      this.environment.requestTick();
    };
  };

  setProgram(program: PlaybackProgram): void {
    this.program = program;
    this.environment.requestTick();
  }

  /** Keeps the position within its segment, because probing and repair move segments in event time. */
  setTimeline(timeline: EventTimeline): void {
    if (timeline === this.timeline) return;
    const storedTime = toStoredTime(this.timeline, this.eventTimeMs);
    this.timeline = timeline;
    this.eventTimeMs = toEventTimeMs(timeline, storedTime) ?? Math.min(this.eventTimeMs, timeline.durationMs);
    this.environment.requestTick();
  }

  /** An inactive controller holds no player, and continues at the same time when it is active again. */
  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.clockRate = 0;
    // Display frames stop in the background, so the release cannot wait for one.
    this.tick();
  }

  tick(): void {
    const monotonicMs = this.environment.clock.getMonotonicMs();
    const hasEnded = this.advanceClock(monotonicMs);
    if (this.pool.isSourceUnavailable) this.isPlaying = false;
    if (this.isActive && !this.pool.isSourceUnavailable) this.drivePlayers(monotonicMs);
    else this.pool.releaseAll();
    this.publishSnapshot();
    if (hasEnded) this.environment.onEnded();
  }

  private async performFrameStep(frameCount: number): Promise<void> {
    const { eventTimeMs } = this;
    const clip = findClipAt(this.timeline, this.getCameras()[0] ?? 'front', eventTimeMs);
    const frameTimesMs = clip && (await this.environment.readFrameTimesMs(clip));
    const isSuperseded = this.isPlaying || this.eventTimeMs !== eventTimeMs;
    if (isSuperseded) return;
    this.seek(getSteppedTimeMs(clip && frameTimesMs && { ...clip, frameTimesMs }, eventTimeMs, frameCount));
  }

  /** Returns true if playing stopped at the end of the range. */
  private advanceClock(monotonicMs: number): boolean {
    const { clockRate, program } = this;
    const elapsedMs = monotonicMs - this.tickMonotonicMs;
    this.tickMonotonicMs = monotonicMs;
    this.clockRate = 0;
    if (clockRate === 0) return false;
    this.eventTimeMs =
      clockRate > MAX_PLAYER_RATE
        ? this.eventTimeMs + elapsedMs * clockRate
        : this.synchronizer.advanceClock(this.eventTimeMs, clockRate, elapsedMs, monotonicMs);
    if (this.eventTimeMs < program.range.endMs) return false;
    this.isPlaying = program.isLooping;
    this.seek(program.isLooping ? program.range.startMs : program.range.endMs);
    return !program.isLooping;
  }

  private drivePlayers(monotonicMs: number): void {
    const { pool, synchronizer, timeline, eventTimeMs } = this;
    const cameras = this.getCameras();
    const canRun =
      this.isPlaying && !this.isScrubbing && cameras.length > 0 && !isSegmentUnprobed(timeline, eventTimeMs);
    const rate = canRun ? this.rate * getProgramRate(this.program, eventTimeMs) : 0;
    const isSeekDriven = this.isScrubbing || rate > MAX_PLAYER_RATE;

    // A fast drag crosses segments sooner than their clips load, so it waits for the loads that it started.
    const isAwaitingLoads = this.isScrubbing && pool.livePlayers.some((player) => !player.hasPicture);
    if (!isAwaitingLoads) pool.update({ timeline, eventTimeMs, rate, cameras }, monotonicMs);

    // Read before the players move, because the tick after a player gets its picture releases the outgoing one.
    const isSettling = pool.livePlayers.some((player) => !player.hasPicture);
    if (rate === 0 || isSeekDriven) synchronizer.parkPlayers(eventTimeMs, isSeekDriven, monotonicMs);
    else synchronizer.runPlayers(eventTimeMs, rate, monotonicMs);
    this.clockRate = rate;

    if (rate > 0 || isSeekDriven || isSettling) this.environment.requestTick();
  }

  /** In descending priority. */
  private getCameras(): Camera[] {
    const primaryAttachments = this.attachments.filter(({ isPrimary }) => isPrimary);
    return [...new Set([...primaryAttachments, ...this.attachments].map(({ camera }) => camera))];
  }

  private getStatus(isUnprobed: boolean): PlaybackState['status'] {
    if (this.pool.isSourceUnavailable) return 'sourceUnavailable';
    const isHeld = this.clockRate > 0 && this.clockRate <= MAX_PLAYER_RATE && this.synchronizer.isHolding;
    const isLoading = !this.isActive || isUnprobed || this.pool.livePlayers[0]?.hasPicture === false;
    return isHeld || isLoading ? 'loading' : 'ready';
  }

  private publishSnapshot(): void {
    const { pool, eventTimeMs, isActive, isPlaying, isScrubbing, rate } = this;
    const isUnprobed = isSegmentUnprobed(this.timeline, eventTimeMs);
    const hasNoPlan = isUnprobed || !isActive;
    this.snapshot = reuseUnchangedStates(this.snapshot, {
      eventTimeMs,
      state: {
        isActive,
        isPlaying,
        isScrubbing,
        rate,
        status: this.getStatus(isUnprobed),
        hasStillCameras: pool.plan.stillClips.length > 0,
      },
      cameraStates: Object.fromEntries(
        this.getCameras().map((camera) => [
          camera,
          hasNoPlan ? LOADING_CAMERA_STATE : pool.getCameraState(camera),
        ]),
      ),
    });
    this.environment.onSnapshot(this.snapshot);
  }
}
