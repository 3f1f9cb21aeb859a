import { BitWriter } from './bitWriter';

export const AUDIO_SAMPLE_RATE = 48_000;
export const AAC_FRAME_SAMPLE_COUNT = 1024;

/** AAC-LC, 48 kHz, mono. */
export const AUDIO_SPECIFIC_CONFIG = [0x11, 0x88];

const BAND_COUNT = 20;
const NOISE_CODEBOOK = 13;

/** Returns a frame of audible noise. Perceptual noise substitution needs no spectral data. */
export function encodeNoiseFrame() {
  const writer = new BitWriter().writeBits(0, 7).writeBits(165, 8); // Single channel element and its gain
  writer.writeBits(0, 4).writeBits(BAND_COUNT, 6).writeBits(0, 1); // One long window
  writer.writeBits(NOISE_CODEBOOK, 4).writeBits(BAND_COUNT, 5);
  writer.writeBits(256, 9).writeBits(0, BAND_COUNT - 1); // The same energy in every band
  return writer.writeBits(0, 3).writeBits(0b111, 3).finishBytes(); // No coding tool; end of frame
}
