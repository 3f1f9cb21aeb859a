export const REASON_LABELS = {
  impact: 'Impact',
  alarm: 'Impact with alarm',
  doorHandle: 'Door handle',
  motion: 'Motion nearby',
  emergencyBraking: 'Emergency braking',
  honk: 'Honk',
  savedByDriver: 'Saved by tap',
  other: 'Other',
} as const;

export type ReasonType = keyof typeof REASON_LABELS;

export const REASON_TYPES = Object.keys(REASON_LABELS) as ReasonType[];

export type Reason = {
  type: ReasonType;
  label: string;
  /** The number that ends an impact's reason. Its unit is not published. */
  impactStrength: number | null;
};

const REASON_PREFIXES: readonly (readonly [string, ReasonType])[] = [
  ['sentry_aware_object_detection', 'motion'],
  ['sentry_aware_accel', 'impact'],
  ['sentry_panic_accel', 'alarm'],
  ['sentry_locked_handle_pulled', 'doorHandle'],
  ['user_interaction_honk', 'honk'],
  ['user_interaction_dashcam', 'savedByDriver'],
  ['vehicle_auto_emergency_braking', 'emergencyBraking'],
];

/** Interprets the raw `reason` of event.json. The set is open, so an unknown value is made readable. */
export function describeReason(rawReason: string | null): Reason | null {
  const reason = rawReason?.trim().toLowerCase();
  if (!reason) return null;
  const match = REASON_PREFIXES.find(([prefix]) => reason.startsWith(prefix));
  if (!match) return { type: 'other', label: formatUnknownReason(reason), impactStrength: null };

  const [prefix, type] = match;
  const strength =
    type === 'impact' || type === 'alarm' ? Number.parseFloat(reason.slice(prefix.length + 1)) : NaN;
  return {
    type,
    label: REASON_LABELS[type],
    impactStrength: Number.isFinite(strength) ? Math.abs(strength) : null,
  };
}

function formatUnknownReason(reason: string): string {
  const words = reason
    .replace(/^(sentry_aware|user_interaction)_(?=.)/, '')
    .replace(/_+/g, ' ')
    .trim();
  return words === '' ? REASON_LABELS.other : words.charAt(0).toUpperCase() + words.slice(1);
}
