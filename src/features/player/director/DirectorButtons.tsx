import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { sizes, spacing } from '../../../ui/tokens';
import type { Director } from './useDirector';

type DirectorButtonsProps = {
  director: Director;
  /** The cut at the playhead, or -1. */
  cutIndex: number;
  onDone: () => void;
};

export function DirectorButtons({ director, cutIndex, onDone }: DirectorButtonsProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon={Undo}
        variant="raised"
        size={sizes.button}
        accessibilityLabel="Undo"
        isDisabled={!director.canUndo}
        onPress={director.undo}
      />
      <Button
        label="Delete cut"
        icon={Trash}
        variant="secondary"
        isDisabled={cutIndex < 0}
        onPress={() => director.deleteCut(cutIndex)}
        style={styles.button}
      />
      <Button label="Done" onPress={onDone} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.card },
  button: { flexGrow: 1, flexShrink: 1 },
});
