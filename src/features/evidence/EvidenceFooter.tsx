import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStorageCapacity } from '../../components/import/useStorageCapacity';
import { countOriginalClips, type EvidencePlan } from '../../domain/evidence/planEvidence';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';

function describeProblem({ files, requiredBytes }: EvidencePlan, availableBytes: number): string | null {
  if (countOriginalClips(files) === 0) return 'Choose a camera that recorded at this time.';
  if (availableBytes >= requiredBytes) return null;
  return `Free up ${formatByteSize(requiredBytes - availableBytes)} on this phone, or choose less footage.`;
}

export function EvidenceFooter({ plan, onCreate }: { plan: EvidencePlan; onCreate: () => void }): ReactNode {
  const problem = describeProblem(plan, useStorageCapacity()?.availableBytes ?? Infinity);
  const NoteIcon = problem ? TriangleAlert : MapPin;
  const color = problem ? colors.alert : colors.textSecondary;
  const sizeText = countOriginalClips(plan.files) > 0 ? ` · ${formatByteSize(plan.estimatedBytes)}` : '';
  return (
    <View style={styles.footer}>
      <View style={styles.note}>
        <NoteIcon size={15} color={color} />
        <AppText
          role={problem ? 'alert' : undefined}
          variant="footnote"
          color={color}
          style={styles.noteText}
        >
          {problem ?? 'Originals contain your position and speed.'}
        </AppText>
      </View>
      <Button label={`Create ZIP file${sizeText}`} isDisabled={problem !== null} onPress={onCreate} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.card },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
});
