import type { MediaReference } from '../../src/domain/files/fileLocation';
import type { VideoPlayer, VideoPlayerListener } from '../../src/services/videoPlayers';

/** Each range is sampled uniformly for every operation, or for every player in the case of `clockError`. */
export type PlayerProfile = {
  loadLatencyMs: [number, number];
  seekLatencyMs: [number, number];
  startLatencyMs: [number, number];
  reportDelayMs: [number, number];
  clockError: [number, number];
  /** Android reports a seek as buffering; iOS does not. */
  isSeekReported: boolean;
};

export const PHONE_PROFILE: PlayerProfile = {
  loadLatencyMs: [150, 500],
  seekLatencyMs: [60, 250],
  startLatencyMs: [10, 60],
  reportDelayMs: [2, 30],
  clockError: [-0.003, 0.003],
  isSeekReported: false,
};

const REPORT_INTERVAL_MS = 80;

/** A linear congruential generator, so that a seed repeats a run. */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 2_654_435_761) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** A player in simulated time. `clipTimeMs` is its actual position, of which the controller receives only delayed reports. */
export class SimulatedPlayer implements VideoPlayer {
  clipTimeMs = 0;
  rate = 1;
  isPlaying = false;
  isScrubbing = false;
  isReleased = false;
  seekCount = 0;
  /** Below 1, the decoder silently falls behind. */
  speedFactor = 1;

  private timeMs = 0;
  private frozenUntilMs = Infinity;
  private stalledUntilMs = 0;
  private nextReportMs = 0;
  private pendingSeek: object | null = null;
  private scheduledActions: { timeMs: number; run: () => void }[] = [];
  private readonly clockFactor: number;

  constructor(
    readonly media: MediaReference,
    readonly hasAudio: boolean,
    readonly listener: VideoPlayerListener,
    private readonly profile: PlayerProfile,
    private readonly getRandom: () => number,
    loadError: 'decoderUnavailable' | 'other' | null,
  ) {
    this.clockFactor = 1 + this.sample(profile.clockError);
    this.schedule(this.sample(profile.loadLatencyMs), () =>
      loadError ? listener.onError(loadError) : listener.onReadyChange(true),
    );
  }

  play(): void {
    this.assertNotReleased();
    this.isPlaying = true;
    this.frozenUntilMs = this.timeMs + this.sample(this.profile.startLatencyMs);
    this.nextReportMs = this.timeMs;
  }

  pause(): void {
    this.assertNotReleased();
    this.isPlaying = false;
  }

  seek(clipTimeMs: number): void {
    this.assertNotReleased();
    this.seekCount += 1;
    const seek = {};
    this.pendingSeek = seek;
    this.clipTimeMs = clipTimeMs;
    if (this.profile.isSeekReported) this.schedule(5, () => this.listener.onReadyChange(false));
    this.schedule(this.sample(this.profile.seekLatencyMs), () => {
      if (this.pendingSeek !== seek) return;
      this.pendingSeek = null;
      if (this.profile.isSeekReported) this.listener.onReadyChange(true);
    });
  }

  setRate(rate: number): void {
    this.assertNotReleased();
    if (rate <= 0 || rate > 16) throw new RangeError(`rate ${rate} is outside (0, 16]`);
    this.rate = rate;
  }

  setScrubbing(isScrubbing: boolean): void {
    this.isScrubbing = isScrubbing;
  }

  release(): void {
    this.assertNotReleased();
    this.isReleased = true;
  }

  /** Freezes the picture without a report of it. */
  stall(durationMs: number): void {
    this.stalledUntilMs = this.timeMs + durationMs;
  }

  advance(elapsedMs: number): void {
    this.timeMs += elapsedMs;
    const isFrozen = this.pendingSeek || this.timeMs <= Math.max(this.frozenUntilMs, this.stalledUntilMs);
    if (this.isPlaying && !this.isScrubbing && !isFrozen) {
      this.clipTimeMs += elapsedMs * this.rate * this.clockFactor * this.speedFactor;
    }
    if (this.isPlaying && this.timeMs >= this.nextReportMs) {
      this.nextReportMs = this.timeMs + REPORT_INTERVAL_MS;
      const { clipTimeMs } = this;
      this.schedule(this.sample(this.profile.reportDelayMs), () => this.listener.onTimeUpdate(clipTimeMs));
    }
  }

  /** Delivers the events that are due. It is not called while the JavaScript thread is blocked. */
  deliverEvents(): void {
    if (!this.scheduledActions.some(({ timeMs }) => timeMs <= this.timeMs)) return;
    const dueActions = this.scheduledActions.filter(({ timeMs }) => timeMs <= this.timeMs);
    this.scheduledActions = this.scheduledActions.filter(({ timeMs }) => timeMs > this.timeMs);
    for (const { run } of dueActions) if (!this.isReleased) run();
  }

  private schedule(delayMs: number, run: () => void): void {
    this.scheduledActions.push({ timeMs: this.timeMs + delayMs, run });
  }

  private sample([minimum, maximum]: [number, number]): number {
    return minimum + this.getRandom() * (maximum - minimum);
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error(`the player of ${this.media.uri} is used after its release`);
  }
}
