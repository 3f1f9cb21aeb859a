import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { layout, motion, radius, spacing } from './tokens';

type SheetProps = {
  isVisible: boolean;
  title: string;
  /** Asks to close the sheet. A form with unsaved text can confirm first. */
  onClose: () => void;
  /** Replaces the close button. */
  headerAccessory?: ReactNode;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** Shows a narrow sheet at one side of a landscape window, which leaves the rest visible. */
  dockedSide?: 'left' | 'right';
  isBackdropLight?: boolean;
  children: ReactNode;
};

const MIN_CENTERED_WINDOW_SIZE = 600;
const HIDDEN_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export function Sheet(props: SheetProps): ReactNode {
  return (
    <ModalLayer isVisible={props.isVisible} onClose={props.onClose} isBackdropLight={props.isBackdropLight}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({
  isVisible,
  title,
  onClose,
  headerAccessory,
  footer,
  dockedSide,
  isBackdropLight,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCentered = !dockedSide && Math.min(width, height) >= MIN_CENTERED_WINDOW_SIZE;
  const dockedFrameStyle = {
    alignItems: dockedSide === 'left' ? 'flex-start' : 'flex-end',
    paddingLeft: Math.max(insets.left, spacing.card),
    paddingRight: Math.max(insets.right, spacing.card),
  } as const;
  const offset = useSharedValue(HIDDEN_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: Math.max(offset.get(), 0) }] }));
  useEffect(
    () => offset.set(withSpring(isVisible ? 0 : HIDDEN_OFFSET, motion.panelSpring)),
    [isVisible, offset],
  );

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => offset.set(event.translationY),
    onDeactivate: (event) => {
      offset.set(withSpring(0, motion.panelSpring));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
    },
  });

  return (
    <View
      style={[
        styles.frame,
        isCentered && styles.centeredFrame,
        { paddingTop: insets.top + spacing.card },
        dockedSide && dockedFrameStyle,
      ]}
    >
      <Animated.View
        style={[
          styles.panel,
          isCentered ? styles.centeredPanel : { paddingBottom: Math.max(insets.bottom, spacing.screen) },
          dockedSide && styles.dockedPanel,
          isBackdropLight && styles.outlinedPanel,
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, isCentered && styles.hiddenHandle]} />
            <View style={styles.header}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              {headerAccessory ?? (
                <IconButton
                  icon={X}
                  variant="raised"
                  accessibilityLabel={`Close ${title}`}
                  onPress={onClose}
                />
              )}
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: { justifyContent: 'center', paddingBottom: radius.sheet },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.sheetWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dockedPanel: { maxWidth: 340 },
  outlinedPanel: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.track },
  centeredPanel: { borderRadius: radius.sheet, paddingBottom: spacing.screen },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginTop: 8,
    backgroundColor: colors.track,
  },
  hiddenHandle: { opacity: 0 },
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: spacing.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.screen, gap: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.screen, gap: 4 },
});
