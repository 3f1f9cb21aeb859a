import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import FileCheck from 'lucide-react-native/icons/file-check';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import type { Playback } from '../../../components/playback/playback';
import { useKeyboardShortcuts } from '../../../components/playback/useKeyboardShortcuts';
import { formatInteger } from '../../../domain/format/formatMeasurement';
import type { Camera } from '../../../domain/recording/camera';
import { useAppNavigation } from '../../../navigation/routes';
import { getAdjacentEventsAtom } from '../../../storage/library/libraryView';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { getReviewStateAtom, setReviewStateAtom } from '../../../storage/library/reviewState';
import { settingsAtom } from '../../../storage/preferences/settings';
import { MenuSheet, type MenuItem } from '../../../ui/MenuSheet';
import { toastAtom, useRunAction } from '../../../ui/toast';
import { useAdjacentEvent } from '../controls/useAdjacentEvent';
import { useCopyItems } from './useCopyItems';
import { useFrameItems } from './useFrameItems';

type PlayerMenuProps = {
  event: OpenedEvent;
  playback: Playback;
  /** The camera whose frame is saved or shared. */
  camera: Camera;
  isVisible: boolean;
  onClose: () => void;
};

function useStarItem(eventId: string): MenuItem {
  const runAction = useRunAction();
  const showToast = useSetAtom(toastAtom);
  const setReviewState = useSetAtom(setReviewStateAtom);
  const { isStarred } = useAtomValue(getReviewStateAtom(eventId));
  function toggleStar(): void {
    setReviewState([eventId], { isStarred: !isStarred });
    showToast({ message: isStarred ? 'Star removed' : 'Starred' });
  }
  return {
    label: isStarred ? 'Remove star' : 'Star',
    icon: isStarred ? StarOff : Star,
    onPress: () => void runAction(toggleStar),
  };
}

function useMirrorItem(): MenuItem {
  const runAction = useRunAction();
  const [{ areRearCamerasMirrored }, changeSettings] = useAtom(settingsAtom);
  return {
    label: areRearCamerasMirrored ? 'Stop mirroring rear cameras' : 'Mirror rear cameras',
    icon: ArrowLeftRight,
    onPress: () => void runAction(() => changeSettings({ areRearCamerasMirrored: !areRearCamerasMirrored })),
  };
}

/** The sheet of the "More" button. Its keyboard shortcuts also work while it is closed. */
export function PlayerMenu({ event, playback, camera, ...sheetProps }: PlayerMenuProps): ReactNode {
  const eventId = event.summary.id;
  const navigation = useAppNavigation();
  const { position, eventCount } = useAtomValue(getAdjacentEventsAtom(eventId));
  const previousItem = useAdjacentEvent(eventId, 'previous');
  const nextItem = useAdjacentEvent(eventId, 'next');
  const starItem = useStarItem(eventId);
  const mirrorItem = useMirrorItem();
  useKeyboardShortcuts({ p: previousItem.onPress, n: nextItem.onPress, s: starItem.onPress });

  const items: MenuItem[] = [
    ...(eventCount > 1 ? [previousItem, nextItem] : []),
    starItem,
    ...useFrameItems(event, playback, camera),
    {
      label: 'Share evidence',
      description: 'Original clips for an insurer or the police',
      icon: FileCheck,
      onPress: () => navigation.navigate('Evidence', { eventId, eventTimeMs: playback.getEventTimeMs() }),
    },
    ...useCopyItems(event.summary),
    ...(event.timeline.cameras.length > 1 ? [mirrorItem] : []),
  ];

  const title =
    eventCount > 1 ? `Event ${formatInteger(position)} of ${formatInteger(eventCount)}` : 'This event';
  return <MenuSheet {...sheetProps} title={title} items={items} />;
}
