import { useAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { libraryFilterAtom } from '../../storage/library/libraryView';
import { Chip } from '../../ui/Chip';
import { spacing } from '../../ui/tokens';
import { listActiveFilters } from './activeFilters';

export function ActiveFilterChips(): ReactNode {
  const [filter, setFilter] = useAtom(libraryFilterAtom);
  const activeFilters = listActiveFilters(filter);
  if (activeFilters.length === 0) return null;
  return (
    <View style={styles.chips}>
      {activeFilters.map(({ label, filterWithout }) => (
        <Chip
          key={label}
          icon={X}
          label={label}
          accessibilityLabel={`Remove filter: ${label}`}
          onPress={() => setFilter(filterWithout)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -4, marginBottom: 4, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.card },
});
