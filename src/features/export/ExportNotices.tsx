import { useAtomValue } from 'jotai';
import Droplet from 'lucide-react-native/icons/droplet';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { listProOverlayTypes, type ProOverlayType } from '../../domain/export/applyEntitlement';
import type { ExportRequest } from '../../domain/export/exportRequest';
import type { SoundOmissionReason } from '../../domain/export/planSound';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { useAppNavigation } from '../../navigation/routes';
import { isProAtom } from '../../storage/pro/entitlement';
import { Notice } from '../../ui/Notice';

const PRO_OVERLAY_NAMES: Record<ProOverlayType, string> = {
  infotainment: 'the center-screen widget',
  vehicleData: 'vehicle data',
};

const SOUND_OMISSION_MESSAGES: Record<SoundOmissionReason, string> = {
  speedChange: 'Remove hyperlapse and slow motion in the editor to keep it.',
  severalClips: 'Sound is kept when you export one video at a time.',
  unsupportedFormat: "Its sound is in a format that an exported video can't hold.",
};

export function ProNotice({ request }: { request: ExportRequest }): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useAtomValue(isProAtom);
  if (isPro) return null;
  const names = listProOverlayTypes(request.parts.map(({ project }) => project)).map(
    (type) => PRO_OVERLAY_NAMES[type],
  );
  return (
    <Notice
      icon={Droplet}
      title="Exports with a watermark"
      message={
        names.length > 0
          ? `Without Pro, ${names.join(' and ')} will be left out.`
          : 'Pro removes it. Pay once.'
      }
      action={{ label: 'Get Pro', onPress: () => navigation.navigate('Pro') }}
    />
  );
}

export function SoundNotice({ reason }: { reason: SoundOmissionReason }): ReactNode {
  return (
    <Notice
      icon={VolumeOff}
      title="This video will have no sound"
      message={SOUND_OMISSION_MESSAGES[reason]}
    />
  );
}

type StorageNoticeProps = { requiredBytes: number; availableBytes: number };

export function StorageNotice({ requiredBytes, availableBytes }: StorageNoticeProps): ReactNode {
  return (
    <Notice
      icon={HardDrive}
      title="Not enough storage"
      message={`This export needs ${formatByteSize(requiredBytes)} while it runs, and ${formatByteSize(availableBytes)} is free. Free up space, trim the video or lower the resolution.`}
    />
  );
}
