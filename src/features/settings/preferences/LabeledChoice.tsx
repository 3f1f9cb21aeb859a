import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/tokens';

/** A segmented control on a sheet, below its label. */
export function LabeledChoice<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactNode {
  return (
    <View style={styles.choice}>
      <AppText variant="label" color={colors.textSecondary}>
        {props.accessibilityLabel}
      </AppText>
      <SegmentedControl {...props} isOnSurface />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: spacing.panel } });
