import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentProps, ReactNode } from 'react';
import { getDamagedClipsAtom, getRepairStateAtom, repairEventAtom } from '../../storage/repair/repairEvent';
import { Notice } from '../../ui/Notice';
import {
  describeDamage,
  describeRepairFailure,
  describeRepairOutcome,
  type RepairText,
} from './describeRepair';

type RepairNoticeProps = Pick<ComponentProps<typeof Notice>, 'isOnSurface' | 'style'> & {
  eventId: string;
  /** Names the event where the screen does not. */
  title?: string;
};

/** Offers to repair all damaged clips of an event, and shows the progress and the outcome. */
export function RepairNotice({ eventId, title, ...noticeProps }: RepairNoticeProps): ReactNode {
  const damagedClips = useAtomValue(getDamagedClipsAtom(eventId));
  const [state, setState] = useAtom(getRepairStateAtom(eventId));
  const repairEvent = useSetAtom(repairEventAtom);
  const createRepairAction = (label: string): { label: string; onPress: () => void } => ({
    label,
    onPress: () => void repairEvent(eventId),
  });
  const addEventTitle = (text: RepairText): RepairText =>
    title ? { title, message: `${text.title}. ${text.message}` } : text;

  if (state.status === 'running') {
    return (
      <Notice
        {...noticeProps}
        icon={Wrench}
        title="Repairing…"
        progressFraction={state.progressFraction}
        action={{ label: 'Cancel', onPress: () => state.controller.abort() }}
      />
    );
  }
  if (state.status === 'finished') {
    const canRetry = state.unrepairableReasons.includes('noParameterSets');
    return (
      <Notice
        {...noticeProps}
        {...addEventTitle(describeRepairOutcome(state))}
        icon={state.unrepairableReasons.length === 0 ? Check : TriangleAlert}
        action={canRetry ? createRepairAction('Try again') : undefined}
        onDismiss={canRetry ? undefined : () => setState({ status: 'dismissed' })}
      />
    );
  }
  if (state.status === 'dismissed' || damagedClips.length === 0) return null;
  if (state.status === 'failed') {
    return (
      <Notice
        {...noticeProps}
        {...addEventTitle(describeRepairFailure(state.errorCode))}
        icon={TriangleAlert}
        action={createRepairAction('Try again')}
      />
    );
  }
  return (
    <Notice
      {...noticeProps}
      {...addEventTitle(describeDamage(damagedClips))}
      icon={Wrench}
      action={createRepairAction(damagedClips.length === 1 ? 'Repair clip' : 'Repair clips')}
    />
  );
}
