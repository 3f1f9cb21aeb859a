import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Siren from 'lucide-react-native/icons/siren';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import type { Reason, ReasonType } from '../../domain/recording/reason';
import { AppText } from '../../ui/AppText';
import type { Icon } from '../../ui/icon';

export const REASON_ICONS: Record<ReasonType, Icon> = {
  impact: Zap,
  alarm: Siren,
  doorHandle: Hand,
  motion: ScanEye,
  emergencyBraking: CircleAlert,
  honk: Megaphone,
  savedByDriver: Bookmark,
  other: Info,
};

type ReasonLabelProps = { reason: Reason; isSentry: boolean; isStrengthShown?: boolean };

export function formatReason({ label, impactStrength }: Reason, isStrengthShown: boolean): string {
  return isStrengthShown && impactStrength !== null ? `${label} ${impactStrength.toFixed(2)}` : label;
}

export function ReasonLabel({ reason, isSentry, isStrengthShown = false }: ReasonLabelProps): ReactNode {
  const ReasonIcon = REASON_ICONS[reason.type];
  const color = isSentry || reason.type === 'emergencyBraking' ? colors.alert : colors.toolLabel;
  return (
    <View style={styles.row}>
      <ReasonIcon size={14} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {formatReason(reason, isStrengthShown)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
