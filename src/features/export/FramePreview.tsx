import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/event/Thumbnail';
import { useEventThumbnail } from '../../components/library/useEventThumbnail';
import type { ExportPart, ExportRequest } from '../../domain/export/exportRequest';
import type { Size } from '../../domain/math/geometry';
import { colors } from '../../domain/overlay/colors';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { getEventSummaryAtom } from '../../storage/library/eventSummaries';
import { radius } from '../../ui/tokens';

function EventPicture({ summary }: { summary: EventSummary }): ReactNode {
  return <Thumbnail uri={useEventThumbnail(summary)} style={StyleSheet.absoluteFill} />;
}

type FramePreviewProps = { request: ExportRequest; isPro: boolean; size: Size };

export function FramePreview({ request, size }: FramePreviewProps): ReactNode {
  const { eventId } = request.parts[0] as ExportPart;
  const summary = useAtomValue(getEventSummaryAtom(eventId));
  return <View style={[styles.frame, size]}>{summary && <EventPicture summary={summary} />}</View>;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.tool, overflow: 'hidden', backgroundColor: colors.surface },
});
