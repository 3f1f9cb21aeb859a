import { z } from 'zod';

const MAX_SNAPSHOTS_PER_UPLOAD = 1_000;
export const MAX_ASSIST_VERSION_LENGTH = 40;
export const MAX_SNAPSHOT_RANGE_MS = 6 * 3_600_000;

const instantSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'must be ISO 8601 with seconds and a UTC offset, like 2026-09-14T16:42:00-07:00',
  })
  // Another year comes from a wrong clock or unit, and its snapshot would match no recording.
  .refine((text) => text.startsWith('2'), 'must be in the years 2000 to 2999');

const createMeasurementSchema = (minimum: number, maximum: number): z.ZodType<number | null | undefined> =>
  z.number().min(minimum).max(maximum).nullish();

// Unknown keys are refused, so that a misspelled field is reported instead of being dropped.
const snapshotSchema = z.strictObject({
  at: instantSchema.describe('ISO 8601 with a UTC offset. It is stored to the second.'),
  batteryPct: createMeasurementSchema(0, 100),
  rangeKm: createMeasurementSchema(0, 5_000),
  powerKw: createMeasurementSchema(-2_000, 2_000),
  tempC: createMeasurementSchema(-100, 100),
  odometerKm: createMeasurementSchema(0, 10_000_000),
  assistVersion: z
    .string()
    .max(MAX_ASSIST_VERSION_LENGTH)
    .regex(/^\P{Cc}*$/u, 'must not contain control characters')
    .nullish(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotUploadSchema = z.object({
  snapshots: z.array(snapshotSchema).min(1).max(MAX_SNAPSHOTS_PER_UPLOAD),
});

export const snapshotUploadResponseSchema = z.object({ storedCount: z.int() });

export const snapshotRangeSchema = z
  .object({ from: instantSchema.describe('Inclusive'), to: instantSchema.describe('Exclusive') })
  .refine(
    ({ from, to }) => {
      const durationMs = Date.parse(to) - Date.parse(from);
      return durationMs > 0 && durationMs <= MAX_SNAPSHOT_RANGE_MS;
    },
    { path: ['to'], error: `must be after from, by at most ${MAX_SNAPSHOT_RANGE_MS / 3_600_000} hours` },
  );

export const snapshotListSchema = z.object({ snapshots: z.array(z.object(snapshotSchema.shape)) });
