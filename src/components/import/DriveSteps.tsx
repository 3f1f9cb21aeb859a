import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';

const STEPS = [
  {
    title: 'Take the USB drive out of the car',
    subtitle: "It's usually in the glovebox. Pause Dashcam first.",
  },
  { title: 'Plug it into this phone', subtitle: 'You may need a USB adapter.' },
  {
    title: 'Choose the drive',
    subtitle: 'Copy events to the phone, or watch them from the drive. Nothing on it is changed.',
  },
];

/** How footage gets from the car to the phone. */
export function DriveSteps({ isOnSurface = false }: { isOnSurface?: boolean }): ReactNode {
  return (
    <ListSection isOnSurface={isOnSurface}>
      {STEPS.map((step, index) => (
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
