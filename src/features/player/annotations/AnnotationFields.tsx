import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ANNOTATION_COLORS,
  parseTimeInput,
  stepFormTime,
  type AnnotationForm,
  type AnnotationFormErrors,
} from '../../../domain/edit/annotationForm';
import { colors } from '../../../domain/overlay/colors';
import { AppPressable } from '../../../ui/AppPressable';
import { TextField } from '../../../ui/TextField';
import { sizes, spacing } from '../../../ui/tokens';
import { TimeField } from './TimeField';

type AnnotationFieldsProps = {
  form: AnnotationForm;
  errors: AnnotationFormErrors;
  durationMs: number;
  onChange: (form: AnnotationForm) => void;
  /** Shows the frame at a time that the user stepped to. */
  onPreviewTime: (eventTimeMs: number) => void;
  onSubmit: () => void;
};

const TIME_FIELDS = [
  { field: 'startText', label: 'Start' },
  { field: 'endText', label: 'End' },
] as const;

export function AnnotationFields({
  form,
  errors,
  durationMs,
  onChange,
  onPreviewTime,
  onSubmit,
}: AnnotationFieldsProps): ReactNode {
  function stepTime(field: 'startText' | 'endText', stepMs: number): void {
    const steppedForm = stepFormTime(form, field, stepMs, durationMs);
    onChange(steppedForm);
    onPreviewTime(parseTimeInput(steppedForm[field]) ?? 0);
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="What happens here?"
        value={form.name}
        error={errors.name}
        returnKeyType="done"
        onChangeText={(name) => onChange({ ...form, name })}
        onSubmitEditing={onSubmit}
      />
      <View style={styles.times}>
        {TIME_FIELDS.map(({ field, label }) => (
          <TimeField
            key={field}
            label={label}
            value={form[field]}
            error={errors[field]}
            onChangeText={(text) => onChange({ ...form, [field]: text })}
            onStep={(stepMs) => stepTime(field, stepMs)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Color" style={styles.colors}>
        {ANNOTATION_COLORS.map(({ label, color }) => (
          <AppPressable
            key={color}
            role="radio"
            accessibilityLabel={label}
            aria-checked={color === form.color}
            onPress={() => onChange({ ...form, color })}
            style={[styles.swatchRing, color === form.color && { borderColor: color }]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === form.color && <Check size={18} strokeWidth={3} color={colors.background} />}
            </View>
          </AppPressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.card },
  colors: { flexDirection: 'row', justifyContent: 'space-between' },
  swatchRing: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    padding: 3,
  },
  swatch: { flex: 1, borderRadius: sizes.touchTarget / 2, alignItems: 'center', justifyContent: 'center' },
});
