import { useAtomValue } from 'jotai';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import type { ReactNode } from 'react';
import { useEventTelemetry } from '../../components/telemetry/useEventTelemetry';
import { sumBy } from '../../domain/collections/sumBy';
import type { EvidenceSelection } from '../../domain/evidence/evidenceSelection';
import {
  countOriginalClips,
  estimateFileBytes,
  estimateViewingCopyBytes,
  type EvidencePlan,
} from '../../domain/evidence/planEvidence';
import { formatEventClock, formatRangeEndClock } from '../../domain/evidence/summary/summaryData';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Switch } from '../../ui/Switch';

type EvidenceContentsProps = {
  timeline: EventTimeline;
  plan: EvidencePlan;
  selection: EvidenceSelection;
  onChange: (changes: Partial<EvidenceSelection>) => void;
};

export function EvidenceContents({ timeline, plan, selection, onChange }: EvidenceContentsProps): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const telemetry = useEventTelemetry(timeline);
  const hasNoTelemetry = telemetry.status === 'none' && telemetry.isComplete;
  const { files, segments } = plan;
  const startMs = segments[0]?.startMs ?? 0;
  const clipRange = { startMs, endMs: startMs + sumBy(segments, ({ durationMs }) => durationMs) };
  const clipRangeText = `${formatEventClock({ timeline, format }, startMs)} to ${formatRangeEndClock({ timeline, format }, clipRange)}`;
  const repairedCount = files.filter(({ role }) => role === 'repairedCopy').length;

  return (
    <ListSection title="In the ZIP file">
      <ListRow
        icon={Film}
        title={`${formatCount(countOriginalClips(files), 'original clip')}${repairedCount > 0 ? `, ${repairedCount} repaired` : ''}`}
        subtitle={`Uncut, ${clipRangeText}`}
        value={formatByteSize(sumBy(files, estimateFileBytes))}
      />
      <ListRow
        icon={FileText}
        title={hasNoTelemetry ? 'Summary and checksums' : 'Summary, data and checksums'}
        subtitle={
          hasNoTelemetry
            ? 'One page to print. This event has no speed data.'
            : 'One page to print, and a spreadsheet'
        }
      />
      <ListRow
        icon={MonitorPlay}
        title="Viewing copy"
        subtitle={`One timestamped video, ${formatByteSize(estimateViewingCopyBytes(selection))}`}
        trailing={
          <Switch
            accessibilityLabel="Viewing copy"
            isOn={selection.hasViewingCopy}
            onChange={(hasViewingCopy) => onChange({ hasViewingCopy })}
          />
        }
      />
    </ListSection>
  );
}
