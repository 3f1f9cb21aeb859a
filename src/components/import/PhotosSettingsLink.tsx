import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { useServices } from '../../services/services';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { useRunAction } from '../../ui/toast';
import { sizes } from '../../ui/tokens';

export function PhotosSettingsLink(): ReactNode {
  const { device } = useServices();
  const runAction = useRunAction();
  return (
    <AppPressable
      role="link"
      accessibilityLabel="Photos access is off. Open Settings"
      feedback="fade"
      onPress={() => void runAction(() => device.openSystemSettings(), "Couldn't open Settings.")}
      style={styles.link}
    >
      <AppText variant="footnote" color={colors.textSecondary} isCentered>
        Photos access is off.{' '}
        <AppText variant="label" color={colors.accent}>
          Open Settings
        </AppText>
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
