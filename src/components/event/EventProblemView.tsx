import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { reconnectEventAtom } from '../../storage/import/startImport';
import { openEventForScreenAtom } from '../../storage/library/screenSignal';
import type { ButtonProps } from '../../ui/Button';
import { StateView } from '../../ui/StateView';
import { RepairNotice } from '../repair/RepairNotice';
import { describeEventProblem, type EventProblem } from './describeEventProblem';

type EventProblemViewProps = { eventId: string; problem: EventProblem; isCompact?: boolean };

export function EventProblemView({ eventId, problem, isCompact = false }: EventProblemViewProps): ReactNode {
  const openEvent = useSetAtom(openEventForScreenAtom);
  const reconnectEvent = useSetAtom(reconnectEventAtom);
  const { canRetry, icon, ...text } = describeEventProblem(problem);

  const isDamaged = problem.status === 'failed' && problem.reason === 'noReadableClip';
  const actions: ButtonProps[] = canRetry
    ? [{ label: 'Try again', onPress: () => void openEvent(eventId) }]
    : [];
  if (problem.status === 'sourceAbsent' && problem.sourceKind !== 'hub') {
    const reconnectAction = {
      label: 'Choose the folder again',
      onPress: () => void reconnectEvent(eventId),
    };
    if (problem.errorCode === 'accessDenied') actions.unshift(reconnectAction);
    else actions.push(reconnectAction);
  }
  return (
    <StateView
      {...text}
      icon={isCompact ? undefined : icon}
      actions={
        isCompact ? actions.slice(0, 1).map((action) => ({ ...action, variant: 'secondary' })) : actions
      }
      isCompact={isCompact}
    >
      {isDamaged && !isCompact && <RepairNotice eventId={eventId} />}
    </StateView>
  );
}
