import { useAtomValue, useStore } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { OpenedEventGate } from '../../components/event/OpenedEventGate';
import { formatEventTitle } from '../../domain/format/formatEvent';
import type { ScreenProps } from '../../navigation/routes';
import { getProject } from '../../storage/edit/projects';
import { pendingExportRequestAtom } from '../../storage/export/exportActions';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { ExportOptions } from './ExportOptions';

function EventExportOptions({ event }: { event: OpenedEvent }): ReactNode {
  const store = useStore();
  const request = useMemo(
    () => ({
      title: formatEventTitle(event.summary),
      parts: [{ eventId: event.summary.id, project: getProject(store.get, event.timeline) }],
    }),
    [store, event],
  );
  return <ExportOptions request={request} />;
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { eventId } = route.params;
  const pendingRequest = useAtomValue(pendingExportRequestAtom);
  if (eventId !== undefined) {
    return (
      <OpenedEventGate eventId={eventId} leading="close">
        {(event) => <EventExportOptions event={event} />}
      </OpenedEventGate>
    );
  }
  if (!pendingRequest) throw new Error('the Export route requires eventId or pendingExportRequestAtom');
  return <ExportOptions request={pendingRequest} />;
}
