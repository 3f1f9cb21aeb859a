import { atom } from 'jotai';
import { sumBy } from '../../domain/collections/sumBy';
import { allSummariesAtom, eventSummariesAtom } from './eventSummaries';

export type LibraryUsage = {
  /** Includes the damaged clips that are kept for repair. */
  copiedBytes: number;
  copiedEventCount: number;
  linkedEventCount: number;
};

export const libraryUsageAtom = atom((get): LibraryUsage => {
  const summaries = get(eventSummariesAtom);
  const copiedEventCount = summaries.filter((summary) => summary.storageKind === 'device').length;
  return {
    copiedBytes: sumBy(get(allSummariesAtom), (summary) => summary.copiedBytes),
    copiedEventCount,
    linkedEventCount: summaries.length - copiedEventCount,
  };
});
