import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { dismissImportAtom, importJobAtom } from '../../storage/import/importJob';
import { revealEventsAtom } from '../../storage/library/libraryView';
import { toastAtom } from '../../ui/toast';
import { describeImportJob, hasImportProblems } from './describeImportJob';

const isCompletedWithoutProblemsAtom = atom((get) => {
  const job = get(importJobAtom);
  return job?.status === 'completed' && !hasImportProblems(job);
});

const acknowledgeImportAtom = atom(null, (get, set, shouldRevealEvents: boolean) => {
  const job = get(importJobAtom);
  if (job?.status !== 'completed') return;
  if (shouldRevealEvents) set(revealEventsAtom, job.importedEventIds);
  if (!hasImportProblems(job)) set(toastAtom, { message: describeImportJob(job).title });
  set(dismissImportAtom);
});

/**
 * Returns the function that dismisses a completed import, and calls it if there is nothing to report. On an
 * import screen it also returns to the library and shows the new events.
 */
export function useFinishImport(location: 'importScreen' | 'library'): () => void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isCompletedWithoutProblems = useAtomValue(isCompletedWithoutProblemsAtom);
  const acknowledgeImport = useSetAtom(acknowledgeImportAtom);

  const finishImport = useCallback(() => {
    acknowledgeImport(location === 'importScreen');
    if (location === 'importScreen') navigation.popTo('Library');
  }, [acknowledgeImport, location, navigation]);

  useEffect(() => {
    if (isFocused && isCompletedWithoutProblems) finishImport();
  }, [isFocused, isCompletedWithoutProblems, finishImport]);

  return finishImport;
}
