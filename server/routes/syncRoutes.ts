import { z } from 'zod';
import {
  MAX_RECORDS_PER_PULL,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  type PushResult,
} from '../../protocol/sync';
import { getRecordKey, syncRecordSchema, type SyncRecord } from '../../protocol/syncRecord';
import { getDevice, getLinkedDevice } from '../http/authentication';
import { ERROR_RESPONSES } from '../http/errorResponses';
import { enforceRateLimits } from '../http/rateLimiting';
import type { RoutePlugin } from '../http/serverContext';
import { MAX_CLOCK_LEAD_MS, MAX_RECORDS_PER_GROUP } from '../limits';
import { lockRequiredGroup } from '../repositories/syncGroups';
import { listRecordsAfter, storeNewerRecords } from '../repositories/syncRecords';

const RECORD_LIMIT_RESULT: PushResult = {
  status: 'rejected',
  reason: 'record_limit_reached',
  message: `Linked devices hold at most ${MAX_RECORDS_PER_GROUP} records`,
};

/** Returns null for a cursor of another group or database generation, or one beyond `lastSequence`. */
function parseCursor(
  cursor: string | undefined,
  expectedPrefix: string,
  lastSequence: number,
): number | null {
  const [, prefix, sequenceText] = /^(.+):(\d+)$/.exec(cursor ?? '') ?? [];
  return prefix === expectedPrefix && Number(sequenceText) <= lastSequence ? Number(sequenceText) : null;
}

function validateRecord(value: unknown, now: Date): { status: 'valid'; record: SyncRecord } | PushResult {
  const { success, data: record, error } = syncRecordSchema.safeParse(value);
  if (!success) {
    const message = z.prettifyError({ issues: error.issues.slice(0, 1) });
    return { status: 'rejected', reason: 'invalid_record', message };
  }
  // Lowering the timestamp here instead would make a retried push differ from the first one.
  if (record.updatedAt > now.getTime() + MAX_CLOCK_LEAD_MS) {
    const message = `updatedAt ${record.updatedAt} is ahead of the server time ${now.getTime()}`;
    return { status: 'rejected', reason: 'future_timestamp', message };
  }
  return { status: 'valid', record };
}

export const registerSyncRoutes: RoutePlugin = async (app, context) => {
  const { database, getCurrentTime } = context;

  app.get(
    '/v1/sync/records',
    {
      schema: {
        summary: 'Pull the records that changed after the cursor',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { id, groupId, lastSequence } = getLinkedDevice(request);
      const cursorPrefix = `${groupId}:${getDevice(request).databaseGeneration}`;
      const cursorSequence = parseCursor(request.query.cursor, cursorPrefix, lastSequence);
      const startSequence = cursorSequence ?? 0;
      // A poll without changes is not counted: counting would cost more than answering it.
      const hasChanges = startSequence < lastSequence;
      if (hasChanges) await enforceRateLimits(context, request, 'sync', { device: id });
      const rows = hasChanges
        ? await listRecordsAfter(database, groupId, startSequence, MAX_RECORDS_PER_PULL)
        : [];
      const endSequence = rows.at(-1)?.sequence ?? startSequence;
      return {
        records: rows.map(({ record }) => record),
        cursor: `${cursorPrefix}:${endSequence}`,
        hasMore: rows.length === MAX_RECORDS_PER_PULL,
        isRestarted: cursorSequence === null,
        serverTime: getCurrentTime().getTime(),
      };
    },
  );

  app.post(
    '/v1/sync/records',
    {
      schema: {
        summary: 'Push records; the newest version of each is kept',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { id } = getLinkedDevice(request);
      await enforceRateLimits(context, request, 'sync', { device: id });
      const now = getCurrentTime();
      const validations = request.body.records.map((value) => validateRecord(value, now));
      const records = validations.flatMap((result) => (result.status === 'valid' ? [result.record] : []));
      const refusedKeys = await database
        .transaction()
        .execute(async (transaction) =>
          storeNewerRecords(transaction, await lockRequiredGroup(transaction, id), records),
        );
      const results = validations.map((result): PushResult => {
        if (result.status !== 'valid') return result;
        return refusedKeys.has(getRecordKey(result.record)) ? RECORD_LIMIT_RESULT : { status: 'accepted' };
      });
      return { results };
    },
  );
};
