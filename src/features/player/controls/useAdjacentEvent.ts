import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ScreenProps } from '../../../navigation/routes';
import { getAdjacentEventsAtom } from '../../../storage/library/libraryView';
import type { Icon } from '../../../ui/icon';

export type EventDirection = 'previous' | 'next';

type AdjacentEventAction = { label: string; icon: Icon; isDisabled: boolean; onPress: () => void };

const APPEARANCES = {
  previous: { label: 'Previous event', icon: SkipBack },
  next: { label: 'Next event', icon: SkipForward },
};

/** Returns the action that opens the card above or below this event's, in the library's current order. */
export function useAdjacentEvent(eventId: string, direction: EventDirection): AdjacentEventAction {
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const adjacentEventId = useAtomValue(getAdjacentEventsAtom(eventId))[`${direction}EventId`];
  return {
    ...APPEARANCES[direction],
    isDisabled: adjacentEventId === null,
    onPress() {
      if (adjacentEventId) navigation.setParams({ eventId: adjacentEventId, initialEventTimeMs: undefined });
    },
  };
}
