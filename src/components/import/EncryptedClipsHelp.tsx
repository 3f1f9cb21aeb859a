import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

export const ENCRYPTION_EXPLANATION =
  'The car locked these clips, and only Tesla has the keys. Do one of these, then scan again.';

export function DecryptionSteps({ isOnSurface = false }: { isOnSurface?: boolean }): ReactNode {
  return (
    <ListSection isOnSurface={isOnSurface}>
      <ListRow
        icon={LockOpen}
        title="Decrypt a clip in the car"
        subtitle="Tap the padlock in the car's Dashcam viewer."
      />
      <ListRow icon={Globe} title="Decrypt on a computer" subtitle="Open the clips at dashcam.tesla.com." />
      <ListRow
        icon={Settings}
        title="Stop encrypting new clips"
        subtitle="In the car, turn off Controls > Safety > Encrypt Dashcam Recordings."
      />
    </ListSection>
  );
}

export function EncryptedClipsNotice({ clipCount }: { clipCount: number }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Notice
        icon={Lock}
        title={formatCount(clipCount, 'encrypted clip')}
        message="Decrypt them first, then scan again."
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title="Encrypted clips" onClose={() => setIsSheetVisible(false)}>
        <AppText variant="bodyValue" color={colors.textSecondary}>
          {ENCRYPTION_EXPLANATION}
        </AppText>
        <DecryptionSteps isOnSurface />
      </Sheet>
    </>
  );
}
