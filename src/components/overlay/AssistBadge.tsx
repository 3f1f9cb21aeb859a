import { atom, useAtomValue, type Atom } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawAssistPill, formatAssistVersion } from '../../domain/overlay/widgets/drawLabels';
import { ASSIST_STATE_LABELS } from '../../domain/overlay/widgets/telemetryWidgets';
import { getPillWidth, PILL } from '../../domain/overlay/widgetSizes';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { findSampleAt, type TelemetryTrack } from '../../domain/telemetry/telemetrySample';
import { findSnapshotAt } from '../../domain/vehicleData/eventSnapshots';
import type { VehicleDataSnapshot } from '../../domain/vehicleData/vehicleDataSnapshot';
import { settingsAtom } from '../../storage/preferences/settings';
import { DrawCommandView } from './DrawCommandView';

/** Gives the pill's text the size of a badge's. */
const SCALE = 11 / PILL.fontSize;
const MAX_WIDTH = 240;

type AssistBadgeProps = {
  timeline: EventTimeline;
  track: TelemetryTrack;
  snapshots: readonly VehicleDataSnapshot[];
  eventTimeAtom: Atom<number>;
};

/** Names the active assist state and the software version. Renders nothing if neither is known. */
export function AssistBadge({ timeline, track, snapshots, eventTimeAtom }: AssistBadgeProps): ReactNode {
  const textAtom = useMemo(
    () =>
      atom((get) => {
        const eventTimeMs = get(eventTimeAtom);
        const state = findSampleAt(track, eventTimeMs)?.assistState ?? 'off';
        const snapshot = findSnapshotAt(snapshots, timeline, eventTimeMs);
        const version = formatAssistVersion(snapshot?.assistVersion, get(settingsAtom).assistVersion);
        return [state === 'off' ? null : ASSIST_STATE_LABELS[state], version].filter(Boolean).join(' · ');
      }),
    [timeline, track, snapshots, eventTimeAtom],
  );
  const text = useAtomValue(textAtom);
  if (!text) return null;
  const width = Math.min(getPillWidth(text, true), MAX_WIDTH);
  return (
    <View accessible role="img" aria-label={text} style={[styles.badge, { width: width * SCALE }]}>
      <DrawCommandView commands={drawAssistPill(width, text)} width={width} height={PILL.height} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { height: PILL.height * SCALE, pointerEvents: 'none' } });
