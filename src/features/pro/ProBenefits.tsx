import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { sizes, spacing } from '../../ui/tokens';

const BENEFITS = [
  { icon: DropletOff, title: 'No watermark', description: 'Clean exports at every resolution' },
  { icon: Monitor, title: 'Center-screen widget', description: 'Speed, power, battery, map and path' },
  {
    icon: BatteryCharging,
    title: 'Vehicle-data overlays',
    description: 'Range, temperature, odometer and more',
  },
];

export function ProBenefits(): ReactNode {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon: BenefitIcon, title, description }) => (
        <View key={title} style={styles.row}>
          <View style={styles.symbol}>
            <BenefitIcon size={20} color={colors.accent} />
          </View>
          <View style={styles.text}>
            <AppText variant="headline">{title}</AppText>
            <AppText variant="footnote" color={colors.textSecondary}>
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardPadding },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardPadding },
  symbol: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
  text: { flex: 1 },
});
