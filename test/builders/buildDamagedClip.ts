import { readMovie } from '../../src/domain/mp4/readMovie';
import { createMemoryByteSource } from '../support/memoryByteSource';
import { buildBox, encodeUint32 } from './clip/writeMp4';

/** Returns the bytes of every frame of a readable clip. */
export async function readSamples(clip: Uint8Array) {
  const { offsets, sizes } = (await readMovie(createMemoryByteSource(clip))).samples;
  return offsets.map((offset, index) => Buffer.from(clip.subarray(offset, offset + sizes[index])));
}

/** Returns NAL units as a sample holds them: each after its length. */
export function encodeSample(...nalUnits: ArrayLike<number>[]) {
  return Buffer.concat(nalUnits.flatMap((unit) => [encodeUint32(unit.length), Uint8Array.from(unit)]));
}

/** Returns a file that ends after `samples`. `sizeFields` are the 32-bit size of `mdat`, then its 64-bit size. */
export function buildDamagedClip(samples: Uint8Array[], [size, ...largeSize] = [0]) {
  const ftyp = buildBox('ftyp', 'mp42', encodeUint32(0), 'mp42isom');
  return Buffer.concat([ftyp, encodeUint32(size), Buffer.from('mdat'), encodeUint32(largeSize), ...samples]);
}
