import { z } from 'zod';

export const MAX_RECORD_NAME_LENGTH = 40;
const MAX_RECORD_TEXT_LENGTH = 32_000;

const MAX_OVERLAY_COUNT = 100;

const commonFields = {
  id: z.string().regex(/^[\w.:-]{1,128}$/),
  name: z.string().min(1).max(MAX_RECORD_NAME_LENGTH),
  updatedAt: z.int().min(0).describe('Epoch milliseconds'),
  deleted: z.boolean(),
};

const annotationRecordSchema = z.object({
  kind: z.literal('annotation'),
  ...commonFields,
  sourceEventId: z.string().min(1).max(256),
  segmentTimestamp: z.iso.datetime({ local: true }),
  referenceClip: z.object({ camera: z.string().max(32), sizeBytes: z.int().min(0) }).optional(),
  startMs: z.number().min(0),
  endMs: z.number().min(0),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
});

// The server does not interpret a template's options or overlays, so a new one needs no server release.
const optionSchema = z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())]);
const overlayListSchema = z.array(z.record(z.string(), optionSchema)).max(MAX_OVERLAY_COUNT);

/** Reports one issue for the value. An issue for each element of a 1 MiB array takes seconds to build. */
function createSingleIssueSchema(schema: z.ZodType, description: string): z.ZodUnknown {
  return z
    .unknown()
    .refine((value) => z.validate(schema, value), { error: `must be ${description}`, abort: true })
    .describe(description);
}

const templateRecordSchema = z
  .object({
    kind: z.literal('template'),
    ...commonFields,
    layoutId: z.int().min(1),
    orientation: z.enum(['portrait', 'landscape']),
    overlays: createSingleIssueSchema(
      overlayListSchema,
      `a list of at most ${MAX_OVERLAY_COUNT} flat objects`,
    ),
  })
  .catchall(
    createSingleIssueSchema(
      z.union([optionSchema, overlayListSchema]),
      'a scalar, or a list of strings or flat objects',
    ),
  );

export const syncRecordSchema = z
  .discriminatedUnion('kind', [annotationRecordSchema, templateRecordSchema])
  .refine((record) => JSON.stringify(record).length <= MAX_RECORD_TEXT_LENGTH, {
    error: `must be at most ${MAX_RECORD_TEXT_LENGTH} characters of JSON`,
  });

export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** The fields that identify and order the versions of a record. */
export type RecordVersion = Pick<SyncRecord, 'kind' | 'id' | 'updatedAt' | 'deleted'>;

export function getRecordKey({ kind, id }: Pick<SyncRecord, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

/** Returns JSON with sorted keys, so that equal records have equal text. */
export function serializeRecord(record: RecordVersion): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)))
      : value,
  );
}

/**
 * The total order that the server and every device apply: the later `updatedAt` wins, then a
 * tombstone, then the greater serialized text.
 */
export function isNewerVersion(record: RecordVersion, otherRecord: RecordVersion): boolean {
  if (record.updatedAt !== otherRecord.updatedAt) return record.updatedAt > otherRecord.updatedAt;
  if (record.deleted !== otherRecord.deleted) return record.deleted;
  return serializeRecord(record) > serializeRecord(otherRecord);
}
