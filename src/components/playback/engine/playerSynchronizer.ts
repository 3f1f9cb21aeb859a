import { isDecoderOverloaded, LOAD_WINDOW_MS } from '../../../domain/playback/decoderLoad';
import { getClockAdvanceMs, getReferenceDriftMs } from '../../../domain/playback/driftCorrection';
import type { PlayerPool } from './playerPool';
import type { SyncedPlayer } from './syncedPlayer';

/** After this long the clock runs as soon as the primary player is ready, and the others join later. */
const HOLD_TIMEOUT_MS = 1_500;

/** Holds the clock until the players of a pool are ready, then keeps the clock and the players together. */
export class PlayerSynchronizer {
  /** A `seek` hold moves the players to the clock. A `buffering` hold leaves them where they are. */
  private hold: { cause: 'seek' | 'buffering'; startMonotonicMs: number } | null = null;
  private load = { elapsedMs: 0, lostMs: 0 };

  constructor(private readonly pool: PlayerPool) {}

  get isHolding(): boolean {
    return this.hold !== null;
  }

  holdForSeek(monotonicMs: number): void {
    this.hold = { cause: 'seek', startMonotonicMs: monotonicMs };
    this.resetLoad();
  }

  /** Returns the event time `elapsedMs` after `eventTimeMs`. */
  advanceClock(eventTimeMs: number, rate: number, elapsedMs: number, monotonicMs: number): number {
    if (this.hold?.cause === 'seek') return eventTimeMs;
    const referenceDriftMs = this.measureReferenceDriftMs(eventTimeMs + elapsedMs * rate, monotonicMs);
    const advanceMs = this.hold ? 0 : getClockAdvanceMs(elapsedMs, rate, referenceDriftMs);
    // Falling behind at a fast rate says nothing about the normal rate.
    if (rate <= 1) this.recordLoad(elapsedMs, elapsedMs - advanceMs / rate);
    else this.resetLoad();
    return eventTimeMs + advanceMs;
  }

  /** Shows the frames at `eventTimeMs` without playing. */
  parkPlayers(eventTimeMs: number, isScrubbing: boolean, monotonicMs: number): void {
    if (this.hold?.cause !== 'seek') this.holdForSeek(monotonicMs);
    for (const player of this.getPlayers()) player.park(eventTimeMs, isScrubbing, monotonicMs);
  }

  runPlayers(eventTimeMs: number, rate: number, monotonicMs: number): void {
    const [primaryPlayer] = this.pool.livePlayers;
    if (!this.hold && primaryPlayer?.isBuffering)
      this.hold = { cause: 'buffering', startMonotonicMs: monotonicMs };
    if (this.hold?.cause === 'seek' || primaryPlayer?.hasPicture === false) {
      this.parkPlayers(eventTimeMs, false, monotonicMs);
    } else if (this.hold) {
      for (const player of this.getPlayers()) player.stop(monotonicMs);
    }

    if (this.hold) {
      const hasTimedOut = monotonicMs - this.hold.startMonotonicMs >= HOLD_TIMEOUT_MS;
      const awaitedPlayers = this.pool.livePlayers.slice(0, hasTimedOut ? 1 : undefined);
      if (!awaitedPlayers.every((player) => player.isSettled(monotonicMs))) return;
      this.hold = null;
    }

    const referenceDriftMs = this.measureReferenceDriftMs(eventTimeMs, monotonicMs);
    for (const player of this.getPlayers()) player.follow(eventTimeMs, rate, referenceDriftMs, monotonicMs);
  }

  private getPlayers(): SyncedPlayer[] {
    return [...this.pool.livePlayers, ...this.pool.upcomingPlayers];
  }

  private measureReferenceDriftMs(eventTimeMs: number, monotonicMs: number): number {
    return getReferenceDriftMs(
      this.pool.livePlayers.flatMap((player) => player.measureDriftMs(eventTimeMs, monotonicMs) ?? []),
    );
  }

  private recordLoad(elapsedMs: number, lostMs: number): void {
    this.load = { elapsedMs: this.load.elapsedMs + elapsedMs, lostMs: this.load.lostMs + lostMs };
    if (this.load.elapsedMs < LOAD_WINDOW_MS) return;
    const correctiveSeekCount = Math.max(
      0,
      ...this.pool.livePlayers.map((player) => player.correctiveSeekCount),
    );
    if (isDecoderOverloaded({ ...this.load, correctiveSeekCount })) this.pool.reduceLivePlayers();
    this.resetLoad();
  }

  private resetLoad(): void {
    this.load = { elapsedMs: 0, lostMs: 0 };
    for (const player of this.pool.livePlayers) player.correctiveSeekCount = 0;
  }
}
