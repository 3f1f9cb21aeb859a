import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ModalLayer } from './ModalLayer';
import { radius, spacing } from './tokens';

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isVisible={isVisible} onClose={onCancel}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText variant="bodyValue" color={colors.textSecondary}>
              {message}
            </AppText>
          </ScrollView>
          <ButtonRow>
            <Button variant="onSheet" label={cancelLabel} onPress={onCancel} />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ButtonRow>
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    padding: spacing.screen,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    padding: spacing.screen,
    gap: spacing.screen,
    backgroundColor: colors.surface,
  },
  text: { padding: 6, gap: spacing.card },
});
