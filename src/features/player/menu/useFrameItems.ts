import { useAtomValue, useSetAtom } from 'jotai';
import ImageDown from 'lucide-react-native/icons/image-down';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { usePhotoPermission } from '../../../components/photos/usePhotoPermission';
import type { Playback } from '../../../components/playback/playback';
import { CAMERA_LABELS, type Camera } from '../../../domain/recording/camera';
import type { PlayableClip } from '../../../domain/recording/eventTimeline';
import { useServices } from '../../../services/services';
import { captureFrameAtom } from '../../../storage/library/frameCapture';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import type { MenuItem } from '../../../ui/MenuSheet';
import { toastAtom, useRunAction } from '../../../ui/toast';

/** Returns the actions that save and share the frame that `camera` shows. */
export function useFrameItems(
  { timeline, summary }: OpenedEvent,
  playback: Playback,
  camera: Camera,
): MenuItem[] {
  const { device, files, photoLibrary, sharing } = useServices();
  const runAction = useRunAction();
  const showToast = useSetAtom(toastAtom);
  const captureFrame = useSetAtom(captureFrameAtom);
  const permission = usePhotoPermission();
  const { clip } = useAtomValue(playback.getCameraAtom(camera));
  const openSettings = (): void =>
    void runAction(() => device.openSystemSettings(), "Couldn't open Settings.");

  async function saveFrame(shownClip: PlayableClip): Promise<void> {
    const eventTimeMs = playback.getEventTimeMs();
    if ((await photoLibrary.requestPermission()) !== 'granted') {
      const action = { label: 'Settings', onPress: openSettings };
      return showToast({ message: 'Allow access to Photos to save frames.', isError: true, action });
    }
    const path = await captureFrame(timeline, shownClip, eventTimeMs);
    await photoLibrary.saveFile(path);
    await files.deletePath(path);
    showToast({ message: 'Frame saved to Photos' });
  }

  async function shareFrame(shownClip: PlayableClip): Promise<void> {
    await sharing.shareFile(await captureFrame(timeline, shownClip, playback.getEventTimeMs()), 'image/jpeg');
  }

  const cameraText = summary.kind === 'imported' ? '' : `${CAMERA_LABELS[camera]} camera · `;
  const saveItem: MenuItem = {
    label: 'Save frame to Photos',
    description: cameraText + (clip ? `${clip.width} × ${clip.height}` : 'No video here'),
    icon: ImageDown,
    isDisabled: !clip,
    onPress: () => clip && void runAction(() => saveFrame(clip), "Couldn't save this frame. Try again."),
  };
  const settingsItem: MenuItem = {
    label: 'Allow Photos access in Settings',
    description: 'Needed to save frames',
    icon: Settings,
    onPress: openSettings,
  };
  const shareItem: MenuItem = {
    label: 'Share frame',
    icon: Share,
    isDisabled: !clip,
    onPress: () => clip && void runAction(() => shareFrame(clip), "Couldn't share this frame. Try again."),
  };
  return [permission === 'denied' ? settingsItem : saveItem, shareItem];
}
