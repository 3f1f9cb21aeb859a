import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { getOpenedEventStateAtom, type OpenedEventState } from '../../storage/library/openedEvent';
import { getScreenSignalAtom, openEventForScreenAtom } from '../../storage/library/screenSignal';

/** Opens the event when the component mounts and whenever `eventId` changes. Unmounting stops a download. */
export function useOpenedEvent(eventId: string): OpenedEventState {
  const store = useStore();
  useEffect(() => {
    const unsubscribe = store.sub(getScreenSignalAtom(eventId), () => undefined);
    void store.set(openEventForScreenAtom, eventId);
    return unsubscribe;
  }, [eventId, store]);
  return useAtomValue(getOpenedEventStateAtom(eventId));
}
