import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { applyOpacity, colors } from '../domain/overlay/colors';
import { ToastHost } from './ToastHost';
import { motion } from './tokens';

type ModalLayerProps = {
  isVisible: boolean;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Barely dims the screen, for a form about what the screen shows. */
  isBackdropLight?: boolean;
  children: ReactNode;
};

/** Covers the window with a backdrop and lays `children` out above the keyboard. */
export function ModalLayer(props: ModalLayerProps): ReactNode {
  const { isVisible, onClose } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timeout = setTimeout(() => setIsMounted(false), motion.toggleMs);
    return () => clearTimeout(timeout);
  }, [isVisible, isMounted]);

  // A keyboard that is already open would cover the layer.
  useEffect(() => {
    if (isVisible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isVisible]);

  if (!isMounted) return null;
  const content = <FadingContent {...props} />;
  // iOS refuses to present a view controller (a second modal, a picker, the share sheet) while a modal closes.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

function FadingContent({ isVisible, onClose, isBackdropLight, children }: ModalLayerProps): ReactNode {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withTiming(isVisible ? 1 : 0, { duration: motion.toggleMs })),
    [isVisible, opacity],
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View
        accessibilityViewIsModal
        aria-hidden={!isVisible}
        onAccessibilityEscape={onClose}
        style={[styles.fill, fadeStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, isBackdropLight && styles.lightBackdrop]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
        {isVisible ? <ToastHost /> : <View style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: applyOpacity(colors.videoBackground, 0.7) },
  lightBackdrop: { backgroundColor: applyOpacity(colors.videoBackground, 0.15) },
  content: { flex: 1, pointerEvents: 'box-none' },
});
