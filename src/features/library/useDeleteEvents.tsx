import { useSetAtom, useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../domain/format/formatMeasurement';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { exportingSourceIdsAtom } from '../../storage/export/exportJobs';
import { deleteEventsAtom } from '../../storage/library/editLibrary';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { toastAtom, useRunAction } from '../../ui/toast';
import { describeDeletion } from './describeDeletion';
import { selectedEventIdsAtom } from './librarySelection';

type DeletionRequest = { title: string; events: readonly EventSummary[]; starNote: string | null };

/** The dialog deletes exactly the events that it described, whatever changes while it is open. */
export function useDeleteEvents(): {
  requestDeletion: (request: DeletionRequest) => void;
  deletionDialog: ReactNode;
} {
  const store = useStore();
  const deleteEvents = useSetAtom(deleteEventsAtom);
  const setSelectedEventIds = useSetAtom(selectedEventIdsAtom);
  const showToast = useSetAtom(toastAtom);
  const runAction = useRunAction();
  const [request, setRequest] = useState<DeletionRequest | null>(null);
  const [status, setStatus] = useState<'closed' | 'asking' | 'deleting'>('closed');

  async function confirmDeletion({ events }: DeletionRequest): Promise<void> {
    setStatus('deleting');
    const isDeleted = await runAction(
      () => deleteEvents(events.map(({ id }) => id)),
      "Couldn't delete everything. Try again.",
    );
    setStatus('closed');
    if (!isDeleted) return;
    setSelectedEventIds(null);
    showToast({ message: `${formatCount(events.length, 'event')} deleted` });
  }

  return {
    requestDeletion(nextRequest) {
      const exportingIds = store.get(exportingSourceIdsAtom);
      if (nextRequest.events.some(({ mergedFrom }) => mergedFrom.some((id) => exportingIds.has(id)))) {
        return showToast({
          message: 'An export still needs this footage. Let it finish or cancel it first.',
        });
      }
      setRequest(nextRequest);
      setStatus('asking');
    },
    deletionDialog: request && (
      <ConfirmDialog
        isVisible={status !== 'closed'}
        isLoading={status === 'deleting'}
        isDestructive
        title={request.title}
        message={[request.starNote, describeDeletion(request.events)].filter(Boolean).join(' ')}
        confirmLabel="Delete"
        onConfirm={() => void confirmDeletion(request)}
        onCancel={() => setStatus('closed')}
      />
    ),
  };
}
