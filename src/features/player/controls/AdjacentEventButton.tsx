import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { useAdjacentEvent, type EventDirection } from './useAdjacentEvent';

type AdjacentEventButtonProps = { eventId: string; direction: EventDirection; variant?: 'plain' | 'surface' };

export function AdjacentEventButton({ eventId, direction, variant }: AdjacentEventButtonProps): ReactNode {
  const { label, ...buttonProps } = useAdjacentEvent(eventId, direction);
  return <IconButton {...buttonProps} variant={variant} accessibilityLabel={label} />;
}
