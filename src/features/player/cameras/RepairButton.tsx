import { useAtomValue, useSetAtom } from 'jotai';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RepairNotice } from '../../../components/repair/RepairNotice';
import { formatCount } from '../../../domain/format/formatMeasurement';
import {
  getDamagedClipsAtom,
  getRepairStateAtom,
  repairEventAtom,
} from '../../../storage/repair/repairEvent';
import { AppPressable } from '../../../ui/AppPressable';
import { Badge } from '../../../ui/Badge';
import { Sheet } from '../../../ui/Sheet';
import { sizes } from '../../../ui/tokens';

/** Shown for the whole event, because a segment whose clips are all damaged has no time to show it at. */
export function RepairButton({
  eventId,
  style,
}: {
  eventId: string;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const damagedClipCount = useAtomValue(getDamagedClipsAtom(eventId)).length;
  const { status } = useAtomValue(getRepairStateAtom(eventId));
  const repairEvent = useSetAtom(repairEventAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && status === 'dismissed') setIsSheetOpen(false);
  const label =
    status === 'running' ? 'Repairing…' : `Repair ${formatCount(damagedClipCount, 'damaged clip')}`;

  function startRepair(): void {
    setIsSheetOpen(true);
    if (status === 'idle') void repairEvent(eventId);
  }

  return (
    <>
      {damagedClipCount > 0 && status !== 'dismissed' && (
        <AppPressable accessibilityLabel={label} onPress={startRepair} style={[styles.button, style]}>
          <Badge label={label} icon={Wrench} variant="accent" />
        </AppPressable>
      )}
      <Sheet isVisible={isSheetOpen} title="Repair" onClose={() => setIsSheetOpen(false)}>
        <RepairNotice eventId={eventId} isOnSurface />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { height: sizes.touchTarget, justifyContent: 'center' } });
