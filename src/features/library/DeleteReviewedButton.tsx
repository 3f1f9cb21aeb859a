import { atom, useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/format/formatMeasurement';
import { partitionReviewedEvents } from '../../domain/library/review';
import { visibleEntriesAtom } from '../../storage/library/libraryView';
import { reviewIndexAtom } from '../../storage/library/reviewState';
import { Button } from '../../ui/Button';
import { useDeleteEvents } from './useDeleteEvents';

const reviewedEventsAtom = atom((get) =>
  partitionReviewedEvents(
    get(visibleEntriesAtom).map((entry) => entry.summary),
    get(reviewIndexAtom),
  ),
);

/** Acts on the events that the list shows, and is absent if none of them can be deleted. */
export function DeleteReviewedButton(): ReactNode {
  const { deletableEvents, starredEvents } = useAtomValue(reviewedEventsAtom);
  const { requestDeletion, deletionDialog } = useDeleteEvents();
  const request = {
    title: `Delete ${formatCount(deletableEvents.length, 'reviewed event')}?`,
    events: deletableEvents,
    starNote:
      starredEvents.length > 0 ? `${formatCount(starredEvents.length, 'starred event')} will be kept.` : null,
  };
  return (
    <>
      {deletableEvents.length > 0 && (
        <Button
          variant="plain"
          icon={Trash}
          label="Delete reviewed"
          onPress={() => requestDeletion(request)}
        />
      )}
      {deletionDialog}
    </>
  );
}
