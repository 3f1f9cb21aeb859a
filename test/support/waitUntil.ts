import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 45_000;

/** Polls a condition that another process or connection makes true. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadlineMs)
      throw new Error(`Not satisfied after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await delay(POLL_INTERVAL_MS);
  }
}
