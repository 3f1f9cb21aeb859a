import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import {
  getOpenedEventStateAtom,
  openEventAtom,
  type OpenedEventState,
} from '../../storage/library/openedEvent';

/** Opens the event when the component mounts and whenever `eventId` changes. */
export function useOpenedEvent(eventId: string): OpenedEventState {
  const openEvent = useSetAtom(openEventAtom);
  useEffect(() => void openEvent(eventId), [eventId, openEvent]);
  return useAtomValue(getOpenedEventStateAtom(eventId));
}
