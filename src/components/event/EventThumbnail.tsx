import type { ComponentProps, ReactNode } from 'react';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { useEventThumbnail } from '../library/useEventThumbnail';
import { Thumbnail } from './Thumbnail';

type EventThumbnailProps = Pick<ComponentProps<typeof Thumbnail>, 'style' | 'children'> & {
  summary: EventSummary;
};

export function EventThumbnail({ summary, ...thumbnailProps }: EventThumbnailProps): ReactNode {
  return <Thumbnail {...thumbnailProps} uri={useEventThumbnail(summary)} recyclingKey={summary.id} />;
}
