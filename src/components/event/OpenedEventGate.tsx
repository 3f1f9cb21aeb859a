import { useAtomValue } from 'jotai';
import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { formatEventDayAndTime, formatEventTitle } from '../../domain/format/formatEvent';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { getEventSummaryAtom } from '../../storage/library/eventSummaries';
import type { OpenedEvent, OpenedEventState } from '../../storage/library/openedEvent';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { NavigationBar } from '../../ui/NavigationBar';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { EventProblemView } from './EventProblemView';
import { useOpenedEvent } from './useOpenedEvent';

type BarProps = Pick<ComponentProps<typeof NavigationBar>, 'leading' | 'actions'>;

type OpenedEventGateProps = BarProps & {
  eventId: string;
  /** Mounted again for each event. */
  children: (event: OpenedEvent) => ReactNode;
};

/** Opens an event, and until it is ready shows a whole screen with the progress or the problem. */
export function OpenedEventGate({ eventId, children, ...barProps }: OpenedEventGateProps): ReactNode {
  const state = useOpenedEvent(eventId);
  if (state.status !== 'ready') return <UnopenedEventScreen eventId={eventId} state={state} {...barProps} />;
  return <Fragment key={state.event.summary.id}>{children(state.event)}</Fragment>;
}

type UnopenedEventScreenProps = BarProps & {
  eventId: string;
  state: Exclude<OpenedEventState, { status: 'ready' }>;
};

function UnopenedEventScreen({ eventId, state, ...barProps }: UnopenedEventScreenProps): ReactNode {
  const summary = useAtomValue(getEventSummaryAtom(eventId));
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const header = (
    <NavigationBar
      {...barProps}
      title={summary ? formatEventTitle(summary) : 'Event'}
      subtitle={summary ? formatEventDayAndTime(summary, format, currentLocalMs) : undefined}
    />
  );
  return (
    <Screen isFullWidth header={header}>
      {state.status === 'loading' ? (
        <StateView isLoading isCompact title="Opening…">
          {state.progressFraction !== null && (
            <ProgressBar accessibilityLabel="Opening the event" fraction={state.progressFraction} />
          )}
        </StateView>
      ) : (
        <EventProblemView eventId={eventId} problem={state} />
      )}
    </Screen>
  );
}
