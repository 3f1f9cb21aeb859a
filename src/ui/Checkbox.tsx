import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../domain/overlay/colors';
import { motion, sizes } from './tokens';

/** Only the mark. The row or card around it is the control, with the role and the state. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const markStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: motion.toggleMs }),
  }));
  return (
    <View style={styles.outline}>
      <Animated.View style={[styles.mark, markStyle]}>
        <Check size={15} strokeWidth={3} color={colors.onAccent} />
      </Animated.View>
    </View>
  );
}

const circle = {
  width: sizes.checkbox,
  height: sizes.checkbox,
  borderRadius: sizes.checkbox / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const styles = StyleSheet.create({
  outline: { ...circle, borderWidth: 1.5, borderColor: colors.textTertiary },
  mark: { ...circle, backgroundColor: colors.accent },
});
