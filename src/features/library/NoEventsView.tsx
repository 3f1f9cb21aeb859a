import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { EVENT_KIND_LABELS } from '../../domain/format/formatEvent';
import { formatInteger } from '../../domain/format/formatMeasurement';
import { EVENT_KINDS } from '../../domain/recording/eventSummary';
import {
  libraryEntriesAtom,
  libraryFilterAtom,
  libraryQueryAtom,
  libraryTabAtom,
  matchingEntriesAtom,
  resetLibraryFilterAtom,
} from '../../storage/library/libraryView';
import type { ButtonProps } from '../../ui/Button';
import { StateView } from '../../ui/StateView';

const EMPTY_TABS = {
  recent: {
    icon: Clock,
    title: 'No recent footage',
    message: 'The car keeps its latest driving on the USB drive. Tap Import to add it.',
  },
  saved: {
    icon: Bookmark,
    title: 'No saved events',
    message: 'Clips that you save in the car show here. Tap Import to add them.',
  },
  sentry: {
    icon: ShieldAlert,
    title: 'No Sentry events',
    message: 'What the car records while parked shows here. Tap Import to add it.',
  },
  imported: {
    icon: Images,
    title: 'No imported videos',
    message: 'Videos from Photos show here. Tap Import to add one.',
  },
} as const;

/** The current tab shows nothing, although the library has events. */
export function NoEventsView(): ReactNode {
  const [tab, setTab] = useAtom(libraryTabAtom);
  const entries = useAtomValue(libraryEntriesAtom);
  const matchingEntries = useAtomValue(matchingEntriesAtom);
  const query = useAtomValue(libraryQueryAtom).trim();
  const { review } = useAtomValue(libraryFilterAtom);
  const resetFilter = useSetAtom(resetLibraryFilterAtom);
  if (entries[tab].length === 0 && query === '') return <StateView {...EMPTY_TABS[tab]} />;

  const resetAction: ButtonProps = { variant: 'secondary', label: 'Show all events', onPress: resetFilter };
  if (review === 'unreviewed' && query === '') {
    return (
      <StateView
        icon={CheckCheck}
        title="Nothing left to review"
        message="You've watched every event that matches."
        actions={[resetAction]}
      />
    );
  }

  const otherTab = EVENT_KINDS.find((kind) => matchingEntries[kind].length > 0);
  const actions: ButtonProps[] = otherTab
    ? [
        {
          variant: 'secondary',
          label: `Show ${formatInteger(matchingEntries[otherTab].length)} in ${EVENT_KIND_LABELS[otherTab]}`,
          onPress: () => setTab(otherTab),
        },
        { ...resetAction, variant: 'plain' },
      ]
    : [resetAction];
  const message =
    query === '' ? 'Try fewer filters.' : `Nothing in ${EVENT_KIND_LABELS[tab]} matches “${query}”.`;
  return <StateView icon={SearchX} title="No matching events" message={message} actions={actions} />;
}
