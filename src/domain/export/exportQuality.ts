import { z } from 'zod';
import type { EncoderConfig } from './segmentPlan';

export const RESOLUTIONS = ['720p', '1080p', '4k'] as const;
export const FRAME_RATES = [30, 60] as const;

export const exportQualitySchema = z.object({
  resolution: z.enum(RESOLUTIONS),
  frameRate: z.literal(FRAME_RATES),
});

export type ExportQuality = z.infer<typeof exportQualitySchema>;

export const RESOLUTION_LABELS = { '720p': '720p', '1080p': '1080p', '4k': '4K' } as const;

/** `bitRate` is for 30 fps. */
const ENCODER_PRESETS = {
  '720p': { longSide: 1280, shortSide: 720, bitRate: 5e6 },
  '1080p': { longSide: 1920, shortSide: 1080, bitRate: 11e6 },
  '4k': { longSide: 3840, shortSide: 2160, bitRate: 36e6 },
};

const BIT_RATE_FACTORS = { 30: 1, 60: 1.5 };

export function getEncoderConfig(
  { resolution, frameRate }: ExportQuality,
  orientation: 'portrait' | 'landscape',
): EncoderConfig {
  const { longSide, shortSide, bitRate } = ENCODER_PRESETS[resolution];
  const [width, height] = orientation === 'portrait' ? [shortSide, longSide] : [longSide, shortSide];
  return { width, height, frameRate, bitRate: bitRate * BIT_RATE_FACTORS[frameRate] };
}

export function estimateOutputBytes(quality: ExportQuality, outputDurationMs: number): number {
  return Math.ceil((getEncoderConfig(quality, 'landscape').bitRate * outputDurationMs) / 8000);
}

/** The segments and the finished file exist at the same time, beside the copies of linked clips. */
export function getRequiredBytes(outputBytes: number, linkedClipBytes: number): number {
  return 2 * outputBytes + linkedClipBytes;
}

/** Returns "1080p · 30 fps". */
export function formatQuality({ resolution, frameRate }: ExportQuality): string {
  return `${RESOLUTION_LABELS[resolution]} · ${frameRate} fps`;
}

/**
 * Returns the best of `supportedQualities`, which are in ascending order, that does not exceed `preferred`.
 * The lowest quality is tried even if the encoder does not list it.
 */
export function chooseSupportedQuality(
  preferred: ExportQuality,
  supportedQualities: readonly ExportQuality[],
): ExportQuality {
  const isWithinPreferred = ({ resolution, frameRate }: ExportQuality): boolean =>
    RESOLUTIONS.indexOf(resolution) <= RESOLUTIONS.indexOf(preferred.resolution) &&
    frameRate <= preferred.frameRate;
  return supportedQualities.filter(isWithinPreferred).at(-1) ?? { resolution: '720p', frameRate: 30 };
}
