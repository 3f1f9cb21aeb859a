import { useAtomValue } from 'jotai';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/event/Thumbnail';
import { ProjectStill } from '../../components/overlay/ProjectStill';
import { useEventThumbnail } from '../../components/library/useEventThumbnail';
import { applyEntitlement } from '../../domain/export/applyEntitlement';
import type { ExportPart, ExportRequest } from '../../domain/export/exportRequest';
import type { Size } from '../../domain/math/geometry';
import { colors } from '../../domain/overlay/colors';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { getEventSummaryAtom } from '../../storage/library/eventSummaries';
import { getOpenedEventStateAtom } from '../../storage/library/openedEvent';
import { radius } from '../../ui/tokens';

function EventPicture({ summary }: { summary: EventSummary }): ReactNode {
  return <Thumbnail uri={useEventThumbnail(summary)} style={StyleSheet.absoluteFill} />;
}

// Its parent renders with every progress report.
const PartPicture = memo(function PartPicture({
  part,
  isPro,
}: {
  part: ExportPart;
  isPro: boolean;
}): ReactNode {
  const eventState = useAtomValue(getOpenedEventStateAtom(part.eventId));
  const summary = useAtomValue(getEventSummaryAtom(part.eventId));
  const project = useMemo(() => applyEntitlement(part.project, isPro), [part.project, isPro]);
  if (eventState.status === 'ready') return <ProjectStill event={eventState.event} project={project} />;
  return summary && <EventPicture summary={summary} />;
});

type FramePreviewProps = { request: ExportRequest; isPro: boolean; size: Size };

/** A frame as it will be exported, or the event's thumbnail while its footage is not open. */
export function FramePreview({ request, isPro, size }: FramePreviewProps): ReactNode {
  return (
    <View style={[styles.frame, size]}>
      <PartPicture part={request.parts[0] as ExportPart} isPro={isPro} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.tool, overflow: 'hidden', backgroundColor: colors.surface },
});
