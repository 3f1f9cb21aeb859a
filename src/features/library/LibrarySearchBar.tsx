import { useAtom, useAtomValue } from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { libraryFilterAtom, libraryQueryAtom } from '../../storage/library/libraryView';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/tokens';
import { listActiveFilters } from './activeFilters';
import { FilterSheet } from './FilterSheet';

export function LibrarySearchBar({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const [query, setQuery] = useAtom(libraryQueryAtom);
  const isFiltered = listActiveFilters(useAtomValue(libraryFilterAtom)).length > 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={[styles.bar, style]}>
      <SearchField
        placeholder="Search city or street"
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <IconButton
        variant={isFiltered ? 'accent' : 'surface'}
        icon={SlidersHorizontal}
        accessibilityLabel="Filter and sort"
        onPress={() => setIsSheetVisible(true)}
      />
      <FilterSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.card },
  field: { flex: 1 },
});
