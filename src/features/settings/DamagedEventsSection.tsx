import { useAtomValue, useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { RepairNotice } from '../../components/repair/RepairNotice';
import { sumBy } from '../../domain/collections/sumBy';
import { formatEventDayAndTime } from '../../domain/format/formatEvent';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { deleteEventsAtom } from '../../storage/library/editLibrary';
import { unplayableSummariesAtom } from '../../storage/library/eventSummaries';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { useRunAction } from '../../ui/toast';

/** Events without a playable clip. The library does not list them until they are repaired. */
export function DamagedEventsSection(): ReactNode {
  const summaries = useAtomValue(unplayableSummariesAtom);
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const deleteEvents = useSetAtom(deleteEventsAtom);
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);
  if (summaries.length === 0) return null;

  const countText = formatCount(summaries.length, 'damaged event');

  return (
    <>
      <ListSection title="Kept for repair">
        {summaries.map((summary) => (
          <RepairNotice
            key={summary.id}
            eventId={summary.id}
            title={formatEventDayAndTime(summary, format, currentLocalMs)}
          />
        ))}
        <ListRow
          type="destructive"
          icon={Trash}
          title={`Delete ${countText}`}
          value={formatByteSize(sumBy(summaries, (summary) => summary.copiedBytes))}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${countText}?`}
        message="The damaged clips are removed from this phone and can no longer be repaired here. Nothing is removed from your drive."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void runAction(
            () => deleteEvents(summaries.map(({ id }) => id)),
            "Couldn't delete them. Try again.",
          );
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
