import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TelemetryCluster } from '../../../components/overlay/TelemetryCluster';
import type { Playback } from '../../../components/playback/playback';
import { colors } from '../../../domain/overlay/colors';
import type { EventTelemetry } from '../../../storage/telemetry/eventTelemetry';
import { AppText } from '../../../ui/AppText';
import { maxFontScales } from '../../../ui/tokens';

type TelemetryRowProps = {
  playback: Playback;
  telemetry: EventTelemetry;
  /** While telemetry loads, whether it is expected. */
  hasTelemetry: boolean;
};

export const NO_TELEMETRY_TEXT = 'No telemetry in this clip';

export function TelemetryRow({ playback, telemetry, hasTelemetry }: TelemetryRowProps): ReactNode {
  if (hasTelemetry) {
    return <TelemetryCluster variant="full" track={telemetry.track} eventTimeAtom={playback.eventTimeAtom} />;
  }
  if (telemetry.status === 'loading') return null;
  return (
    <View style={styles.notice}>
      <Gauge size={15} color={colors.textTertiary} />
      <AppText
        variant="footnote"
        color={colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {NO_TELEMETRY_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
