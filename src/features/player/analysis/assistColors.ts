import { colors } from '../../../domain/overlay/colors';
import type { AssistState } from '../../../domain/telemetry/telemetrySample';

/** Ordered from the most to the least assistance. */
export const ASSIST_COLORS: Record<AssistState, { fill: string; text: string }> = {
  selfDriving: { fill: colors.assist, text: colors.background },
  autosteer: { fill: colors.autosteer, text: colors.assistText },
  cruiseControl: { fill: colors.assistText, text: colors.background },
  off: { fill: colors.track, text: colors.textPrimary },
};
