import { atom } from 'jotai';
import { z } from 'zod';
import { listedSourceEventSchema } from '../../domain/import/listing';
import { localTimestampSchema } from '../../domain/time/localTimestamp';
import { createRecordCollection } from '../records/recordCollection';
import { createRecordAtom } from '../records/singleRecord';

export const DOWNLOAD_STAGING_DIRECTORY = 'temporary/downloads';

const queuedDownloadSchema = z.object({
  /** Also names the directory that holds its finished files until the event is complete. */
  id: z.string(),
  /** The `key` of the scanned event. */
  key: z.string(),
  rootId: z.string(),
  queueIndex: z.number(),
  startLocalTime: localTimestampSchema,
  sizeBytes: z.number().nullable(),
  listedEvent: z.array(listedSourceEventSchema).min(1),
});

export type QueuedDownload = z.infer<typeof queuedDownloadSchema>;

export const downloadRecords = createRecordCollection({ name: 'hubDownload', schema: queuedDownloadSchema });

export const isQueuePausedAtom = createRecordAtom({ name: 'hubDownloadsPaused', schema: z.boolean() }, false);

/** The unfinished downloads, in the order in which they run. */
export const queuedDownloadsAtom = atom((get) =>
  [...get(downloadRecords.allRecordsAtom)].sort((first, second) => first.queueIndex - second.queueIndex),
);

export const queuedKeysAtom = atom(
  (get): ReadonlySet<string> => new Set(get(queuedDownloadsAtom).map(({ key }) => key)),
);

export function getStagingDirectory(downloadId: string): string {
  return `${DOWNLOAD_STAGING_DIRECTORY}/${downloadId}`;
}
