import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

type StepListProps = { steps: readonly { title: string; subtitle?: string }[]; isOnSurface?: boolean };

/** Numbered instructions. */
export function StepList({ steps, isOnSurface }: StepListProps): ReactNode {
  return (
    <ListSection isOnSurface={isOnSurface}>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          {...step}
          leading={
            <View style={styles.number}>
              <AppText variant="badge">{index + 1}</AppText>
            </View>
          }
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
});
