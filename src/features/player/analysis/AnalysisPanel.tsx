import Hourglass from 'lucide-react-native/icons/hourglass';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ComponentRef, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { useEventTelemetry } from '../../../components/telemetry/useEventTelemetry';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { StateView } from '../../../ui/StateView';
import { spacing } from '../../../ui/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { AssistSharesCard } from './AssistSharesCard';
import { BrakingRows } from './BrakingRows';
import { DriveTotals } from './DriveTotals';
import { GForceCard } from './GForceCard';
import { SmoothnessCard } from './SmoothnessCard';
import { SpeedCard } from './SpeedCard';

type AnalysisPanelProps = { event: OpenedEvent; playback: Playback };

/** Below this, a figure and its dial do not fit side by side in half of the panel. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** The first cards fill a phone's panel exactly, so nothing else shows that more follow. */
function flashScrollIndicators(scrollView: ComponentRef<typeof ScrollView> | null): void {
  scrollView?.flashScrollIndicators();
}

export function AnalysisPanel({ event, playback }: AnalysisPanelProps): ReactNode {
  const { status, track, analysis, isComplete } = useEventTelemetry(event.timeline);
  const [{ width }, onLayout] = useLayoutSize();
  const isStacked = width < MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View testID="analysis-panel" style={styles.panel} onLayout={onLayout}>
      {analysis ? (
        <ScrollView
          ref={flashScrollIndicators}
          persistentScrollbar
          indicatorStyle="white"
          contentContainerStyle={styles.cards}
        >
          <SpeedCard
            track={track}
            analysis={analysis}
            durationMs={event.timeline.durationMs}
            playback={playback}
          />
          <View style={styles.row}>
            <GForceCard track={track} peak={analysis.peakGForce} playback={playback} isStacked={isStacked} />
            <SmoothnessCard score={analysis.smoothnessScore} isStacked={isStacked} />
          </View>
          <BrakingRows markers={analysis.hardBrakingMarkers} playback={playback} />
          <DriveTotals analysis={analysis} playback={playback} />
          <AssistSharesCard shares={analysis.assistShares} />
          {!isComplete && (
            <Notice
              icon={Hourglass}
              title="Part of this drive isn't read yet"
              message="The figures cover what has loaded so far."
            />
          )}
        </ScrollView>
      ) : (
        <Card style={styles.stateCard}>
          {status === 'loading' ? (
            <StateView isCompact isLoading title="Reading telemetry" />
          ) : (
            <StateView
              isCompact
              icon={ChartSpline}
              title="No telemetry in this clip"
              message={explainMissingTelemetry(event, isComplete)}
            />
          )}
        </Card>
      )}
    </View>
  );
}

function explainMissingTelemetry({ summary }: OpenedEvent, isComplete: boolean): string {
  if (!isComplete) return 'The part that has loaded holds no driving data. Play on to check the rest.';
  if (summary.kind === 'imported') return 'Only original dashcam clips hold speed and driving data.';
  return 'The car records it only while driving, with software 2025.44.25 or later.';
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  cards: { gap: spacing.panel },
  row: { flexDirection: 'row', gap: spacing.panel },
  stateCard: { flex: 1, padding: 0 },
});
