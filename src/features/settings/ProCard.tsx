import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import proBannerImage from '../../../assets/images/pro-banner.jpg';
import { applyOpacity, colors } from '../../domain/overlay/colors';
import { useAppNavigation } from '../../navigation/routes';
import { isProAtom } from '../../storage/pro/entitlement';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Logo } from '../../ui/Logo';
import { maxFontScales, radius, sizes, spacing } from '../../ui/tokens';

const FADE_COLORS = [
  colors.surface,
  applyOpacity(colors.surface, 0.7),
  applyOpacity(colors.surface, 0.1),
] as const;

export function ProCard(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useAtomValue(isProAtom);
  const [title, subtitle] = isPro ? ['You have Pro', 'Yours for good'] : ['Get Pro', 'Pay once'];

  return (
    <AppPressable
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('Pro')}
      style={styles.card}
    >
      <Image source={proBannerImage} contentPosition={{ top: '22%', left: '50%' }} style={styles.picture} />
      <LinearGradient
        colors={FADE_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.picture}
      />
      <View>
        <Logo size={38} />
      </View>
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="footnote" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      </View>
      {!isPro && (
        <View style={styles.unlockLabel}>
          <AppText variant="label" color={colors.onAccent} maxFontSizeMultiplier={maxFontScales.control}>
            Unlock
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 88,
    padding: spacing.cardPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  picture: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '60%' },
  text: { flex: 1 },
  unlockLabel: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.cardPadding,
    justifyContent: 'center',
    borderRadius: sizes.chip / 2,
    backgroundColor: colors.accent,
  },
});
