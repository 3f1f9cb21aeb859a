import { createSilentTransfer } from '../../src/domain/files/transfer';
import { readNeighborFormat } from '../../src/domain/repair/readNeighborFormat';
import { repairClip, type ClipRepair } from '../../src/domain/repair/repairClip';
import { buildClip, type ClipOptions } from '../builders/buildClip';
import { readSamples } from '../builders/buildDamagedClip';
import { createMemoryByteSource } from './memoryByteSource';

export const CLIP_OPTIONS: ClipOptions = {
  durationMs: 1250,
  hasInBandParameterSets: true,
  telemetry: (eventTimeMs) => ({ speedKph: eventTimeMs < 500 ? 72 : 36 }),
};

export const createSamples = (options: ClipOptions = {}) =>
  readSamples(buildClip({ ...CLIP_OPTIONS, ...options }));

export function createNeighborFormat(options: ClipOptions = {}) {
  const clip = buildClip({ isFrameRateVariable: false, ...options });
  return readNeighborFormat(async () => createMemoryByteSource(clip), options.frameRate ?? 36);
}

export async function repairBytes(bytes: Uint8Array, overrides: Partial<ClipRepair> = {}) {
  const writes: { offset: number; data: Uint8Array }[] = [];
  const result = await repairClip({
    ...createSilentTransfer(),
    source: createMemoryByteSource(bytes),
    neighborFormat: null,
    openOutput: async () => ({
      writeBytes: async (offset, data) => void writes.push({ offset, data: data.slice() }),
      close: async () => undefined,
    }),
    ...overrides,
  });
  const output = Buffer.alloc(Math.max(0, ...writes.map(({ offset, data }) => offset + data.length)));
  for (const { offset, data } of writes) output.set(data, offset);
  const samples = result.status === 'repaired' ? await readSamples(output) : [];
  return { result, samples, source: createMemoryByteSource(output) };
}
