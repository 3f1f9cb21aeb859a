import { z } from 'zod';
import { syncRecordSchema } from './syncRecord';

export const MAX_BODY_BYTES = 1_048_576;
export const MAX_RECORDS_PER_PUSH = 200;
export const MAX_RECORDS_PER_PULL = 200;

// The receiver validates each record separately, so that an invalid one does not fail its batch.
// The first option always matches; the second only describes a record in OpenAPI.
const recordListSchema = z.array(z.union([z.unknown(), syncRecordSchema]));

export const pushRequestSchema = z.object({ records: recordListSchema.min(1).max(MAX_RECORDS_PER_PUSH) });

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted') }).describe('The server holds this version or a newer one.'),
  z.object({
    status: z.literal('rejected'),
    reason: z.enum(['invalid_record', 'future_timestamp', 'record_limit_reached']),
    message: z.string(),
  }),
]);

export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema).describe('One result per record, in the order of the request'),
});

export const pullQuerySchema = z.object({
  cursor: z.string().max(100).optional().describe('The `cursor` of the previous response'),
});

export const pullResponseSchema = z.object({
  records: recordListSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
  isRestarted: z
    .boolean()
    .describe('The request had no valid cursor, so the server may lack records pushed earlier.'),
  serverTime: z.int().describe('Epoch milliseconds'),
});

export type PullResponse = z.infer<typeof pullResponseSchema>;
