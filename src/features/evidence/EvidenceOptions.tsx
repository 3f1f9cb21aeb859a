import { useAtomValue, useStore } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RepairNotice } from '../../components/repair/RepairNotice';
import type { EvidenceSelection } from '../../domain/evidence/evidenceSelection';
import { planEvidence } from '../../domain/evidence/planEvidence';
import { formatEventDayAndTime, formatEventTitle } from '../../domain/format/formatEvent';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { readEventManifests } from '../../storage/library/manifests';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { CameraPicker } from './CameraPicker';
import { EvidenceContents } from './EvidenceContents';
import { EvidenceFooter } from './EvidenceFooter';
import { EvidenceRange } from './EvidenceRange';

type EvidenceOptionsProps = {
  event: OpenedEvent;
  selection: EvidenceSelection;
  focusTimeMs: number;
  onChange: (changes: Partial<EvidenceSelection>) => void;
  onCreate: () => void;
};

export function EvidenceOptions({
  event,
  selection,
  focusTimeMs,
  onChange,
  onCreate,
}: EvidenceOptionsProps): ReactNode {
  const { summary, timeline } = event;
  const store = useStore();
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const isBeside = useWindowClass() !== 'phonePortrait';
  const manifests = useMemo(() => readEventManifests(store.get, event.summary), [store, event]);
  const plan = planEvidence(timeline, manifests, selection);

  const header = (
    <NavigationBar
      title="Share evidence"
      subtitle={`${formatEventDayAndTime(summary, format, currentLocalMs)} · ${formatEventTitle(summary)}`}
      leading="close"
    />
  );
  const rangeView = (
    <EvidenceRange
      timeline={timeline}
      selection={selection}
      focusTimeMs={focusTimeMs}
      isFillingHeight={isBeside}
      onChange={(range) => onChange({ range })}
    />
  );
  const details = (
    <>
      <RepairNotice eventId={summary.id} />
      {timeline.cameras.length > 1 && (
        <CameraPicker
          cameras={timeline.cameras}
          selectedCameras={selection.cameras}
          onChange={(cameras) => onChange({ cameras })}
        />
      )}
      <EvidenceContents timeline={timeline} plan={plan} selection={selection} onChange={onChange} />
    </>
  );
  const footer = <EvidenceFooter plan={plan} onCreate={onCreate} />;

  // One element tree serves both arrangements, so that a rotation keeps the playhead and an open sheet.
  return (
    <Screen
      isScrollable
      isFullWidth={isBeside}
      header={header}
      footer={!isBeside && footer}
      contentStyle={isBeside && styles.columns}
    >
      {rangeView}
      <View style={isBeside && styles.sideColumn}>
        <ScrollView
          scrollEnabled={isBeside}
          indicatorStyle="white"
          style={styles.detailsScroll}
          contentContainerStyle={styles.details}
        >
          {details}
        </ScrollView>
        {isBeside && footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 24, paddingBottom: spacing.card },
  sideColumn: { width: 380, maxWidth: '50%', justifyContent: 'center', gap: spacing.row },
  detailsScroll: { flexGrow: 0 },
  details: { gap: spacing.screen },
});
