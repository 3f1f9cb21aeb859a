import { atom, useAtomValue, useStore } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import {
  describeImportJob,
  getImportFraction,
  hasImportProblems,
} from '../../../components/import/describeImportJob';
import { formatByteSize } from '../../../domain/format/formatMeasurement';
import type { EventSummary } from '../../../domain/recording/eventSummary';
import { dismissImportAtom, importJobAtom } from '../../../storage/import/importJob';
import { copyLinkedEventsAtom } from '../../../storage/import/startImport';
import type { MenuItem } from '../../../ui/MenuSheet';
import { toastAtom, useRunAction } from '../../../ui/toast';

/** Null unless an import is running. */
const importPercentAtom = atom((get) => {
  const job = get(importJobAtom);
  return job?.status === 'running' ? Math.floor(getImportFraction(job) * 100) : null;
});

/** Returns "Copy to phone" for a linked event. Playback goes on during the copy. */
export function useCopyItems({ id, storageKind, sizeBytes }: EventSummary): MenuItem[] {
  const store = useStore();
  const runAction = useRunAction();
  const importPercent = useAtomValue(importPercentAtom);
  if (storageKind === 'device') return [];

  async function copyEvent(): Promise<void> {
    store.set(toastAtom, { message: 'Copying to this phone…' });
    await store.set(copyLinkedEventsAtom, [id]);
    const job = store.get(importJobAtom);
    if (!job) return;
    store.set(toastAtom, { message: describeImportJob(job).title, isError: job.status === 'failed' });
    // Any other outcome stays in the library, which has the details and the retry.
    if (job.status === 'completed' && !hasImportProblems(job)) store.set(dismissImportAtom);
  }

  const sizeText = sizeBytes > 0 ? formatByteSize(sizeBytes) : undefined;
  return [
    {
      label: 'Copy to phone',
      description: importPercent === null ? sizeText : `An import is running · ${importPercent}%`,
      icon: Download,
      isDisabled: importPercent !== null,
      onPress: () => void runAction(copyEvent, "Couldn't copy this event. Try again."),
    },
  ];
}
