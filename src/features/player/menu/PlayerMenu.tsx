import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileCheck from 'lucide-react-native/icons/file-check';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useState, type ReactNode } from 'react';
import type { Playback } from '../../../components/playback/playback';
import { useKeyboardShortcuts } from '../../../components/playback/useKeyboardShortcuts';
import { formatInteger } from '../../../domain/format/formatMeasurement';
import type { Camera } from '../../../domain/recording/camera';
import { useAppNavigation } from '../../../navigation/routes';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { getAdjacentEventsAtom } from '../../../storage/libraryView';
import { getReviewStateAtom, setReviewStateAtom } from '../../../storage/reviewState';
import { settingsAtom } from '../../../storage/settings';
import { IconButton } from '../../../ui/IconButton';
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
  variant: 'plain' | 'surface';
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

/** The "More" button and its sheet. Opening it pauses, so that its actions apply to the frame on screen. */
export function PlayerMenu({ event, playback, camera, variant }: PlayerMenuProps): ReactNode {
  const eventId = event.summary.id;
  const navigation = useAppNavigation();
  const [isVisible, setIsVisible] = useState(false);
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

  function openMenu(): void {
    playback.pause();
    setIsVisible(true);
  }

  return (
    <>
      <IconButton icon={Ellipsis} variant={variant} accessibilityLabel="More" onPress={openMenu} />
      <MenuSheet
        isVisible={isVisible}
        title={
          eventCount > 1 ? `Event ${formatInteger(position)} of ${formatInteger(eventCount)}` : 'This event'
        }
        items={items}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
