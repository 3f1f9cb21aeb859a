import { useSetAtom } from 'jotai';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import type { ScannedEvent } from '../../storage/import/scan';
import { linkScannedEventAtom } from '../../storage/import/startImport';
import { toastAtom, useRunAction } from '../../ui/toast';

/** Returns the function that adds a remote event to the library as a link and opens it in the player. */
export function usePlayScannedEvent(): (event: ScannedEvent) => void {
  const navigation = useAppNavigation();
  const linkEvent = useSetAtom(linkScannedEventAtom);
  const showToast = useSetAtom(toastAtom);
  const runAction = useRunAction();
  const isLinkingRef = useRef(false);

  return useCallback(
    (event) => {
      if (isLinkingRef.current) return;
      isLinkingRef.current = true;
      void runAction(async () => {
        const eventId = await linkEvent(event).finally(() => (isLinkingRef.current = false));
        if (!eventId) showToast({ message: 'This event has no clip that can be played.', isError: true });
        else if (navigation.isFocused()) navigation.navigate('Player', { eventId });
      }, "Couldn't open that event. Check your connection and try again.");
    },
    [linkEvent, navigation, runAction, showToast],
  );
}
