export const LOAD_WINDOW_MS = 6_000;

const MAX_LOST_TIME_FRACTION = 0.2;
const MAX_CORRECTIVE_SEEK_COUNT = 3;
const REDUCED_PLAYER_COUNTS = [4, 2, 1];

export type DecoderLoad = {
  elapsedMs: number;
  /** The part of `elapsedMs` in which the clock waited for the players. */
  lostMs: number;
  /** The highest count of any one player. */
  correctiveSeekCount: number;
};

/** Detects decoders that fall behind without an error, either all together or one again and again. */
export function isDecoderOverloaded({ elapsedMs, lostMs, correctiveSeekCount }: DecoderLoad): boolean {
  return lostMs > elapsedMs * MAX_LOST_TIME_FRACTION || correctiveSeekCount > MAX_CORRECTIVE_SEEK_COUNT;
}

export function getReducedPlayerCount(playerCount: number): number {
  return REDUCED_PLAYER_COUNTS.find((count) => count < playerCount) ?? 1;
}
