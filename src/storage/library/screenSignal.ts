import { atom, type Atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { openEventAtom, type OpenedEventState } from './openedEvent';

/**
 * Each screen that shows the event subscribes to this atom, and the signal aborts when the last one
 * unsubscribes. Without a subscriber the signal never aborts.
 */
export const getScreenSignalAtom: (eventId: string) => Atom<AbortSignal> = atomFamily(() => {
  const idleSignal = new AbortController().signal;
  const signalAtom = atom(idleSignal);
  signalAtom.onMount = (setSignal) => {
    const controller = new AbortController();
    setSignal(controller.signal);
    return () => {
      controller.abort();
      setSignal(idleSignal);
    };
  };
  return signalAtom;
});

/** Like `openEventAtom`. Its download stops when no screen shows the event any longer. */
export const openEventForScreenAtom = atom(null, (get, set, eventId: string): Promise<OpenedEventState> =>
  set(openEventAtom, eventId, get(getScreenSignalAtom(eventId))),
);
