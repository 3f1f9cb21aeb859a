import { atom } from 'jotai';
import { z } from 'zod';
import { getRecordKey, serializeRecord } from '../../../protocol/syncRecord';
import { annotationSchema } from '../../domain/edit/annotation';
import { templateSchema } from '../../domain/edit/template';
import { annotationRecords } from '../edit/annotations';
import { templateCollection } from '../edit/templates';

/** A record as this version of the app stores it, with the `kind` that it has in the protocol. */
export const localRecordSchema = z.discriminatedUnion('kind', [
  annotationSchema.extend({ kind: z.literal('annotation') }),
  templateSchema.extend({ kind: z.literal('template') }),
]);

export type LocalRecord = z.infer<typeof localRecordSchema>;

type SerializedRecord = { record: LocalRecord; text: string };

// An unchanged record keeps its identity, so saving one record does not serialize all the others again.
const serializationCache = new WeakMap<object, SerializedRecord>();

function serializeStoredRecord(kind: LocalRecord['kind'], storedRecord: object): SerializedRecord {
  const cachedResult = serializationCache.get(storedRecord);
  if (cachedResult) return cachedResult;
  // Parsing gives a record that was just saved the same fields and values as after a relaunch.
  const record = localRecordSchema.parse({ ...storedRecord, kind });
  const result = { record, text: serializeRecord(record) };
  serializationCache.set(storedRecord, result);
  return result;
}

export const localRecordsByKeyAtom = atom((get): ReadonlyMap<string, SerializedRecord> => {
  const results = [
    ...get(annotationRecords.allRecordsAtom).map((record) => serializeStoredRecord('annotation', record)),
    ...get(templateCollection.allRecordsAtom).map((record) => serializeStoredRecord('template', record)),
  ];
  return new Map(results.map((result) => [getRecordKey(result.record), result]));
});

export const saveLocalRecordsAtom = atom(null, (_get, set, records: readonly LocalRecord[]) => {
  // Parsing removes `kind`.
  const annotations = records
    .filter(({ kind }) => kind === 'annotation')
    .map((record) => annotationSchema.parse(record));
  const templates = records
    .filter(({ kind }) => kind === 'template')
    .map((record) => templateSchema.parse(record));
  if (annotations.length > 0) set(annotationRecords.saveRecordsAtom, annotations);
  if (templates.length > 0) set(templateCollection.saveRecordsAtom, templates);
});
