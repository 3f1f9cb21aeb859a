import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { getClockTimeParts } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppText } from '../../ui/AppText';
import { maxFontScales } from '../../ui/tokens';

/** Large digits with a small AM or PM. */
export function ClockTime({
  localMs,
  variant = 'title',
}: {
  localMs: number;
  variant?: 'title' | 'titleLarge';
}): ReactNode {
  const { digits, period } = getClockTimeParts(localMs, useAtomValue(displayFormatAtom));
  return (
    <AppText variant={variant} numberOfLines={1}>
      {digits}
      {period && (
        <AppText
          variant="label"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.control}
          style={{ letterSpacing: 0 }}
        >
          {` ${period}`}
        </AppText>
      )}
    </AppText>
  );
}
