import { z } from 'zod';
import { cameraSchema } from '../recording/camera';
import { storedRangeSchema, storedTimeSchema } from '../recording/storedTime';
import { cropSchema } from './crop';
import { fractionSchema } from './overlayItem';
import { projectStyleSchema } from './projectStyle';

export const SLOW_MOTION_SPEEDS = [0.25, 0.5] as const;
export const HYPERLAPSE_SPEEDS = [2, 4, 8, 16, 32] as const;

const speedRangeSchema = storedRangeSchema.extend({
  id: z.string(),
  speed: z.union([z.literal(SLOW_MOTION_SPEEDS), z.number().min(2).max(32)]),
});

/** Each end has its own segment, so a segment that is added or repaired between them uncovers nothing. */
const maskSchema = z.object({
  id: z.string(),
  camera: cameraSchema,
  /** Null is the start of the event, also after it grows. */
  start: storedTimeSchema.nullable(),
  /** Null is the end of the event, also after it grows. */
  end: storedTimeSchema.nullable(),
  /** `rect` is in fractions of the camera's whole, unmirrored picture. */
  keyframes: z
    .array(
      storedTimeSchema.extend({
        rect: z.object({
          x: fractionSchema,
          y: fractionSchema,
          width: fractionSchema,
          height: fractionSchema,
        }),
      }),
    )
    .min(1),
});

/** One edit of an event. Every time is a stored time: `projectTimes.ts` converts them to event time. */
export const projectSchema = projectStyleSchema.extend({
  /** A camera is in at most one slot, so its crop follows it through cuts and layout changes. */
  crops: z.partialRecord(cameraSchema, cropSchema),
  /** Null is the start of the event. */
  trimStart: storedTimeSchema.nullable(),
  /** Null is the end of the event. */
  trimEnd: storedTimeSchema.nullable(),
  speedRanges: z.array(speedRangeSchema),
  masks: z.array(maskSchema),
  isSpeedAndLocationHidden: z.boolean(),
  areDirectorCutsApplied: z.boolean(),
  /** False shows every camera unmirrored, whatever the setting. */
  isMirroringAllowed: z.boolean(),
});

export type Project = z.infer<typeof projectSchema>;
export type StoredMask = z.infer<typeof maskSchema>;
