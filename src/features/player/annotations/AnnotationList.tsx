import type { ReactNode } from 'react';
import type { TimelineAnnotation } from '../../../domain/edit/annotation';
import { formatTimecode } from '../../../domain/format/formatTime';
import { ColorDot } from '../../../ui/ColorDot';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';

type AnnotationListProps = {
  annotations: readonly TimelineAnnotation[];
  onSelect: (annotation: TimelineAnnotation) => void;
};

export function AnnotationList({ annotations, onSelect }: AnnotationListProps): ReactNode {
  return (
    <ListSection isOnSurface>
      {annotations.map((annotation) => (
        <ListRow
          key={annotation.id}
          title={annotation.name}
          value={`${formatTimecode(annotation.startMs)} to ${formatTimecode(annotation.endMs)}`}
          leading={<ColorDot color={annotation.color} size={12} />}
          onPress={() => onSelect(annotation)}
        />
      ))}
    </ListSection>
  );
}
