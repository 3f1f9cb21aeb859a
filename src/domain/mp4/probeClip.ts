import { z } from 'zod';
import { readBytes, type ByteSource } from '../files/byteSource';
import { MalformedMp4Error } from './boxes';
import { ENCRYPTION_HEADER_BYTES, hasEncryptionHeader } from './encryption';
import { readMovie } from './readMovie';

export const clipProbeSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    /** From the first frame to the end of the last frame that lies completely inside the file. */
    durationMs: z.number(),
    /** A video player's position at the first frame. It is above 0 only in some remuxed files. */
    firstFrameTimeMs: z.number(),
    /** Displayed size in pixels, after the track's rotation. */
    width: z.number(),
    height: z.number(),
    /** Mean frames per second. */
    frameRate: z.number(),
    hasAudio: z.boolean(),
    /** `mvhd.creation_time`. Null if the file has none. */
    creationEpochMs: z.number().nullable(),
  }),
  z.object({ status: z.literal('damaged') }),
  z.object({ status: z.literal('encrypted') }),
]);

export type ClipProbe = z.infer<typeof clipProbeSchema>;

/** Rejects only if `source` does, so an unplugged drive never marks a clip as damaged. It leaves `source` open. */
export async function probeClip(source: ByteSource): Promise<ClipProbe> {
  if (hasEncryptionHeader(await readBytes(source, 0, ENCRYPTION_HEADER_BYTES)))
    return { status: 'encrypted' };
  try {
    const { displayedSize, hasAudio, creationEpochMs, presentation } = await readMovie(source);
    return {
      status: 'ok',
      durationMs: Math.round(presentation.durationMs),
      firstFrameTimeMs: Math.round(presentation.firstFrameTimeMs),
      ...displayedSize,
      frameRate: Math.round((presentation.sampleIndexes.length * 100_000) / presentation.durationMs) / 100,
      hasAudio,
      creationEpochMs,
    };
  } catch (error) {
    if (error instanceof MalformedMp4Error) return { status: 'damaged' };
    throw error;
  }
}
