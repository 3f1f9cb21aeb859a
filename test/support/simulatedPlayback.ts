import { PlaybackController } from '../../src/components/playback/engine/playbackController';
import type { PlaybackSnapshot } from '../../src/components/playback/engine/playbackEnvironment';
import type { PlaybackProgram } from '../../src/domain/playback/playbackProgram';
import type { Camera } from '../../src/domain/recording/camera';
import type { EventTimeline } from '../../src/domain/recording/eventTimeline';
import { createRandom, PHONE_PROFILE, SimulatedPlayer, type PlayerProfile } from './simulatedPlayers';

type SimulationOptions = {
  timeline: EventTimeline;
  eventTimeMs?: number;
  program?: Partial<PlaybackProgram>;
  profile?: Partial<PlayerProfile>;
  seed?: number;
  /** A player beyond this count fails to get a decoder. */
  decoderCount?: number;
};

const STEP_MS = 4;
const DISPLAY_FRAME_MS = 16;

/** Runs the real controller against simulated players in simulated time. The first camera is primary. */
export class SimulatedPlayback {
  readonly controller: PlaybackController;
  /** The players that are not released. */
  players: SimulatedPlayer[] = [];
  snapshot!: PlaybackSnapshot;
  endCount = 0;
  tickCount = 0;
  isSourceAbsent = false;
  /** File paths whose player fails with this cause. */
  readonly loadErrors = new Map<string, 'decoderUnavailable' | 'other'>();

  private monotonicMs = 0;
  private blockedUntilMs = 0;
  private isTickRequested = false;

  constructor({
    timeline,
    eventTimeMs = 0,
    seed = 1,
    decoderCount = Infinity,
    ...options
  }: SimulationOptions) {
    const getRandom = createRandom(seed);
    const profile = { ...PHONE_PROFILE, ...options.profile };
    this.controller = new PlaybackController(
      {
        clock: { getMonotonicMs: () => this.monotonicMs },
        videoPlayers: {
          createPlayer: (media, hasAudio, listener) => {
            const isDecoderFree = this.players.filter((player) => !player.isReleased).length < decoderCount;
            const loadError = isDecoderFree ? (this.loadErrors.get(media.uri) ?? null) : 'decoderUnavailable';
            const player = new SimulatedPlayer(media, hasAudio, listener, profile, getRandom, loadError);
            this.players.push(player);
            return player;
          },
        },
        resolveMedia: async ({ filePath }) => ({ uri: filePath }),
        isSourceAbsent: async () => this.isSourceAbsent,
        readFrameTimesMs: async ({ durationMs, frameRate }) =>
          Array.from({ length: (durationMs * frameRate) / 1000 }, (_, index) => (index * 1000) / frameRate),
        requestTick: () => (this.isTickRequested = true),
        onSnapshot: (snapshot) => (this.snapshot = snapshot),
        onEnded: () => (this.endCount += 1),
      },
      timeline,
      {
        range: { startMs: 0, endMs: timeline.durationMs },
        rateRanges: [],
        isLooping: false,
        ...options.program,
      },
      eventTimeMs,
    );
    timeline.cameras.forEach((camera, index) => this.controller.attachCamera(camera, index === 0));
    this.controller.setActive(true);
  }

  /** Calls `onFrame` after every display frame. */
  async run(durationMs: number, onFrame?: () => void): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      this.monotonicMs += STEP_MS;
      for (const player of this.players) player.advance(STEP_MS);
      const isBlocked = this.monotonicMs < this.blockedUntilMs;
      if (!isBlocked) for (const player of this.players) player.deliverEvents();
      if (this.monotonicMs % DISPLAY_FRAME_MS !== 0) continue;
      if (this.isTickRequested && !isBlocked) {
        this.isTickRequested = false;
        this.tickCount += 1;
        this.controller.tick();
      }
      // Lets the controller's promises settle.
      await Promise.resolve();
      this.players = this.players.filter((player) => !player.isReleased);
      onFrame?.();
    }
  }

  /** The players go on, while ticks and reports are delayed. */
  blockJavaScript(durationMs: number): void {
    this.blockedUntilMs = this.monotonicMs + durationMs;
  }

  /** Returns the player whose picture the camera shows. */
  getVisiblePlayer(camera: Camera): SimulatedPlayer | null {
    const cameraState = this.snapshot.cameraStates[camera];
    return cameraState?.status === 'live' ? (cameraState.players.at(-1)?.player as SimulatedPlayer) : null;
  }

  /** Returns the true event time of the camera's picture. */
  getPictureTimeMs(camera: Camera): number | null {
    const player = this.getVisiblePlayer(camera);
    if (!player) return null;
    for (const { clips } of this.controller.getTimeline().segments) {
      const clip = clips[camera];
      if (clip?.status === 'ok' && clip.location.filePath === player.media.uri)
        return clip.startMs + player.clipTimeMs;
    }
    return null;
  }

  /** The distance between the earliest and the latest picture, without those that await a late start. */
  getSpreadMs(): number {
    const { cameras } = this.controller.getTimeline();
    const timesMs = cameras.flatMap((camera) => {
      const isAwaitingStart = this.getVisiblePlayer(camera)?.clipTimeMs === 0;
      return isAwaitingStart ? [] : (this.getPictureTimeMs(camera) ?? []);
    });
    return timesMs.length > 0 ? Math.max(...timesMs) - Math.min(...timesMs) : 0;
  }
}
