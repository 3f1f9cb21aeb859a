import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import {
  getOpenedEventStateAtom,
  openEventAtom,
  type OpenedEventState,
} from '../../storage/library/openedEvent';

/** Opens the event when the component mounts and whenever `eventId` changes. Unmounting stops a download. */
export function useOpenedEvent(eventId: string): OpenedEventState {
  const openEvent = useSetAtom(openEventAtom);
  useEffect(() => {
    const controller = new AbortController();
    void openEvent(eventId, controller.signal);
    return () => controller.abort();
  }, [eventId, openEvent]);
  return useAtomValue(getOpenedEventStateAtom(eventId));
}
