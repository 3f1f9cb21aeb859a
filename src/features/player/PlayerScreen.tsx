import { useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { OpenedEventGate } from '../../components/event/OpenedEventGate';
import type { ScreenProps } from '../../navigation/routes';
import { AdjacentEventButton } from './controls/AdjacentEventButton';
import { EventPlayer } from './EventPlayer';

export function PlayerScreen(): ReactNode {
  const { eventId, initialEventTimeMs } = useRoute<ScreenProps<'Player'>['route']>().params;
  return <OpenedPlayer key={eventId} eventId={eventId} initialEventTimeMs={initialEventTimeMs} />;
}

function OpenedPlayer({ eventId, initialEventTimeMs }: ScreenProps<'Player'>['route']['params']): ReactNode {
  // The gate replaces the player while the source is absent, and the player then continues where it was.
  const [startEventTimeMs, setStartEventTimeMs] = useState(initialEventTimeMs);
  const actions = (
    <>
      <AdjacentEventButton eventId={eventId} direction="previous" />
      <AdjacentEventButton eventId={eventId} direction="next" />
    </>
  );
  return (
    <OpenedEventGate eventId={eventId} actions={actions}>
      {(event) => (
        <EventPlayer event={event} initialEventTimeMs={startEventTimeMs} onUnmount={setStartEventTimeMs} />
      )}
    </OpenedEventGate>
  );
}
