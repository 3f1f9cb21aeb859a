import { useMemo, useState, type ReactNode } from 'react';
import { OpenedEventGate } from '../../components/event/OpenedEventGate';
import {
  convertRange,
  getRangeAround,
  type EvidenceSelection,
} from '../../domain/evidence/evidenceSelection';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import type { ScreenProps } from '../../navigation/routes';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { EvidenceOptions } from './EvidenceOptions';
import { EvidenceStatus } from './EvidenceStatus';
import { useEvidenceJob } from './useEvidenceJob';

/** The selection's range is in the event time of `timeline`. */
type EditedSelection = { selection: EvidenceSelection; timeline: EventTimeline };

type EventEvidenceProps = {
  event: OpenedEvent;
  eventTimeMs: number | undefined;
  edited: EditedSelection | null;
  onEdit: (edited: EditedSelection) => void;
};

function EventEvidence({ event, eventTimeMs, edited, onEdit }: EventEvidenceProps): ReactNode {
  const { timeline } = event;
  const job = useEvidenceJob();
  const focusTimeMs = eventTimeMs ?? timeline.triggerEventTimeMs ?? 0;
  const selection = useMemo((): EvidenceSelection => {
    if (!edited) {
      return {
        range: getRangeAround(timeline, focusTimeMs),
        cameras: timeline.cameras,
        hasViewingCopy: false,
      };
    }
    return { ...edited.selection, range: convertRange(edited.selection.range, edited.timeline, timeline) };
  }, [edited, timeline, focusTimeMs]);
  const createPackage = (): void => job.start(event, selection);

  if (job.state.status !== 'idle') {
    return (
      <EvidenceStatus state={job.state} onShare={job.share} onRetry={createPackage} onReset={job.reset} />
    );
  }
  return (
    <EvidenceOptions
      event={event}
      selection={selection}
      focusTimeMs={focusTimeMs}
      onChange={(changes) => onEdit({ selection: { ...selection, ...changes }, timeline })}
      onCreate={createPackage}
    />
  );
}

export function EvidenceScreen({ route }: ScreenProps<'Evidence'>): ReactNode {
  const { eventId, eventTimeMs } = route.params;
  // Kept above the gate, so that an unplugged drive does not discard it.
  const [edited, setEdited] = useState<EditedSelection | null>(null);
  return (
    <OpenedEventGate eventId={eventId} leading="close">
      {(event) => (
        <EventEvidence event={event} eventTimeMs={eventTimeMs} edited={edited} onEdit={setEdited} />
      )}
    </OpenedEventGate>
  );
}
