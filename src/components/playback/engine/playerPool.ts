import { getClipKey } from '../../../domain/playback/clipSchedule';
import { getReducedPlayerCount } from '../../../domain/playback/decoderLoad';
import { planPlayers, type PlayerPlan, type PlayerPlanInput } from '../../../domain/playback/playerPlan';
import type { Camera } from '../../../domain/recording/camera';
import type { PlayableClip } from '../../../domain/recording/eventTimeline';
import type { CameraState } from '../playback';
import type { PlaybackEnvironment } from './playbackEnvironment';
import { SyncedPlayer } from './syncedPlayer';

/** A released decoder becomes available asynchronously. */
const DECODER_RETRY_DELAY_MS = 300;
/** A clip that gets no decoder this often, with fewer players each time, is itself undecodable. */
const MAX_DECODER_FAILURE_COUNT = 4;

const EMPTY_PLAN: PlayerPlan = { liveClips: [], stillClips: [], upcomingClips: [] };

/** Creates and releases one player per planned clip, within the number of decoders that the device has. */
export class PlayerPool {
  /** In descending priority. */
  livePlayers: SyncedPlayer[] = [];
  upcomingPlayers: SyncedPlayer[] = [];
  plan = EMPTY_PLAN;
  isSourceUnavailable = false;

  /** Each shows its last picture until the camera's live player has one. */
  private outgoingPlayers: SyncedPlayer[] = [];
  private readonly playersByKey = new Map<string, SyncedPlayer>();
  private readonly failedClipKeys = new Set<string>();
  private readonly decoderFailureCounts = new Map<string, number>();
  private maxPlayerCount = Infinity;
  private retryMonotonicMs = -Infinity;
  private nextPlayerId = 0;

  constructor(private readonly environment: PlaybackEnvironment) {}

  update(input: Omit<PlayerPlanInput, 'maxPlayerCount' | 'failedClipKeys'>, monotonicMs: number): void {
    const { maxPlayerCount, failedClipKeys } = this;
    this.plan = planPlayers({ ...input, maxPlayerCount, failedClipKeys });
    const previousPlayers = [...this.outgoingPlayers, ...this.livePlayers];
    this.livePlayers = this.plan.liveClips.map((clip) => this.getOrAddPlayer(clip));
    this.upcomingPlayers = this.plan.upcomingClips.map((clip) => this.getOrAddPlayer(clip));
    const plannedPlayers = [...this.livePlayers, ...this.upcomingPlayers];

    this.outgoingPlayers = this.livePlayers
      .filter((livePlayer) => !livePlayer.hasPicture)
      .flatMap(
        ({ clip }) => previousPlayers.find((old) => old.clip.camera === clip.camera && old.hasPicture) ?? [],
      )
      .filter((player) => this.contains(player) && !plannedPlayers.includes(player))
      .slice(0, maxPlayerCount - plannedPlayers.length);
    for (const player of this.outgoingPlayers) player.stop(monotonicMs);

    for (const player of this.playersByKey.values()) {
      if (!plannedPlayers.includes(player) && !this.outgoingPlayers.includes(player)) this.release(player);
    }
    if (monotonicMs < this.retryMonotonicMs) return;
    for (const player of plannedPlayers) {
      if (!player.isLoadRequested) void this.load(player);
    }
  }

  releaseAll(): void {
    for (const player of this.playersByKey.values()) this.release(player);
    this.livePlayers = [];
    this.upcomingPlayers = [];
    this.outgoingPlayers = [];
  }

  reduceLivePlayers(): void {
    this.maxPlayerCount = getReducedPlayerCount(this.livePlayers.length);
  }

  forgetFailures(): void {
    this.isSourceUnavailable = false;
    this.maxPlayerCount = Infinity;
    this.failedClipKeys.clear();
    this.decoderFailureCounts.clear();
  }

  getCameraState(camera: Camera): CameraState {
    const isOfCamera = (player: SyncedPlayer): boolean => player.clip.camera === camera;
    const cameraPlayers = [...this.upcomingPlayers, ...this.livePlayers, ...this.outgoingPlayers].filter(
      isOfCamera,
    );
    const players = cameraPlayers.flatMap(({ id, player }) => (player ? [{ id, player }] : []));
    const liveClip = this.plan.liveClips.find((clip) => clip.camera === camera);
    if (liveClip)
      return { status: cameraPlayers.at(-1)?.hasPicture ? 'live' : 'loading', clip: liveClip, players };
    const stillClip = this.plan.stillClips.find((clip) => clip.camera === camera);
    return { status: stillClip ? 'still' : 'noVideo', clip: stillClip ?? null, players };
  }

  private getOrAddPlayer(clip: PlayableClip): SyncedPlayer {
    const key = getClipKey(clip);
    const player =
      this.playersByKey.get(key) ?? new SyncedPlayer(this.nextPlayerId++, clip, this.environment);
    // Probing an earlier segment moves the clip in event time.
    player.clip = clip;
    this.playersByKey.set(key, player);
    return player;
  }

  private contains(player: SyncedPlayer): boolean {
    return this.playersByKey.get(getClipKey(player.clip)) === player;
  }

  private release(player: SyncedPlayer): void {
    this.playersByKey.delete(getClipKey(player.clip));
    player.player?.release();
    player.player = null;
  }

  private async load(player: SyncedPlayer): Promise<void> {
    player.isLoadRequested = true;
    try {
      const media = await this.environment.resolveMedia(player.clip.location);
      if (!this.contains(player)) return;
      player.load(media, (cause) => {
        if (cause === 'decoderUnavailable') this.handleDecoderFailure(player);
        else void this.handleClipFailure(player);
      });
      this.environment.requestTick();
    } catch {
      await this.handleClipFailure(player);
    }
  }

  private handleDecoderFailure(player: SyncedPlayer): void {
    const key = getClipKey(player.clip);
    const failureCount = (this.decoderFailureCounts.get(key) ?? 0) + 1;
    this.decoderFailureCounts.set(key, failureCount);
    this.release(player);
    if (failureCount < MAX_DECODER_FAILURE_COUNT) {
      this.maxPlayerCount = Math.max(Math.min(this.playersByKey.size, this.maxPlayerCount - 1), 1);
    } else {
      this.failedClipKeys.add(key);
      this.maxPlayerCount = Infinity;
    }
    this.retryMonotonicMs = this.environment.clock.getMonotonicMs() + DECODER_RETRY_DELAY_MS;
    this.environment.requestTick();
  }

  private async handleClipFailure(player: SyncedPlayer): Promise<void> {
    const isSourceAbsent = await this.environment.isSourceAbsent(player.clip.location);
    if (!this.contains(player)) return;
    if (isSourceAbsent) this.isSourceUnavailable = true;
    else this.failedClipKeys.add(getClipKey(player.clip));
    this.environment.requestTick();
  }
}
