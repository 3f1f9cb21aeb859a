import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { EVENT_KIND_LABELS } from '../../domain/format/formatEvent';
import { formatCount, formatInteger } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { EVENT_KINDS } from '../../domain/recording/eventSummary';
import { libraryTabAtom, matchingEntriesAtom } from '../../storage/library/libraryView';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { maxFontScales, radius } from '../../ui/tokens';

/** Each tab counts its events that pass the search and the filter. */
export function LibraryTabs({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const [tab, setTab] = useAtom(libraryTabAtom);
  const matchingEntries = useAtomValue(matchingEntriesAtom);
  return (
    <View role="tablist" style={[styles.track, style]}>
      {EVENT_KINDS.map((kind) => {
        const isSelected = kind === tab;
        const color = isSelected ? colors.background : colors.textSecondary;
        const eventCount = matchingEntries[kind].length;
        return (
          <AppPressable
            key={kind}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={`${EVENT_KIND_LABELS[kind]}, ${formatCount(eventCount, 'event')}`}
            onPress={() => setTab(kind)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="headline"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.control}
            >
              {formatInteger(eventCount)}
            </AppText>
            <AppText variant="caption" color={color} numberOfLines={1}>
              {EVENT_KIND_LABELS[kind]}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card, padding: 3, backgroundColor: colors.surface },
  tab: {
    flex: 1,
    minHeight: 50,
    borderRadius: radius.card - 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedTab: { backgroundColor: colors.textPrimary },
});
