import type { ReactNode } from 'react';
import { formatCount } from '../../../domain/format/formatMeasurement';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { NavigationBar } from '../../../ui/NavigationBar';
import { maxFontScales } from '../../../ui/tokens';

type DirectorHeaderProps = {
  cutCount: number;
  /** False where the layout has no room for `DirectorHint`, whose text the header then shows. */
  hasHint: boolean;
  onClose: () => void;
};

export function DirectorHeader({ cutCount, hasHint, onClose }: DirectorHeaderProps): ReactNode {
  const emptyText = hasHint ? 'No cuts yet' : 'Tap a camera to cut';
  const subtitle = cutCount > 0 ? `${formatCount(cutCount, 'cut')} · included in export` : emptyText;
  return <NavigationBar title="Director" subtitle={subtitle} onLeadingPress={onClose} />;
}

export function DirectorHint(): ReactNode {
  return (
    <AppText
      variant="footnote"
      color={colors.textSecondary}
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.control}
    >
      Tap a camera to cut at the playhead
    </AppText>
  );
}
