import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFrameComposer } from '../../domain/edit/composeFrame';
import type { FrameSource } from '../../domain/edit/frameSources';
import { REFERENCE_FRAME_SIZES } from '../../domain/edit/layout';
import type { Project } from '../../domain/edit/project';
import { resolveTrimRange } from '../../domain/edit/projectTimes';
import type { Size } from '../../domain/math/geometry';
import { mapRect, UNIT_RECT } from '../../domain/math/rect';
import { colors } from '../../domain/overlay/colors';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { isTimeInRange } from '../../domain/time/timeRange';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { useStill } from '../playback/useStill';
import { useEventVehicleData } from '../vehicleData/useEventVehicleData';
import { DrawCommandView } from './DrawCommandView';
import { getFractionalStyle } from './getFractionalStyle';
import { useEventData } from './useEventData';

const STILL_WIDTH = 960;

/** One frame of `project`: the trigger if the trim includes it, else the first. It fills its parent, which has the project's aspect ratio. */
export function ProjectStill({ event, project }: { event: OpenedEvent; project: Project }): ReactNode {
  const { timeline } = event;
  const eventData = useEventData(event, useEventVehicleData(event).snapshots);
  const frameSize = REFERENCE_FRAME_SIZES[project.orientation];
  const trimRange = resolveTrimRange(project, timeline);
  const triggerMs = timeline.triggerEventTimeMs;
  const eventTimeMs =
    triggerMs !== null && isTimeInRange(triggerMs, trimRange) ? triggerMs : trimRange.startMs;
  const { sources, layers } = useMemo(
    () => createFrameComposer(eventData, frameSize).composeFrame(project, eventTimeMs),
    [eventData, frameSize, project, eventTimeMs],
  );
  return (
    <View accessible role="img" aria-label="Preview of the video" style={styles.frame}>
      {sources.map((source) => (
        <SourceStill
          key={source.camera}
          source={source}
          timeline={timeline}
          eventTimeMs={eventTimeMs}
          frameSize={frameSize}
        />
      ))}
      {layers.map(({ id, bounds, opacity, commands }) => (
        <View key={id} style={[getFractionalStyle(bounds, frameSize), { opacity }]}>
          <DrawCommandView commands={commands} width={bounds.width} height={bounds.height} />
        </View>
      ))}
    </View>
  );
}

type SourceStillProps = {
  source: FrameSource;
  timeline: EventTimeline;
  eventTimeMs: number;
  frameSize: Size;
};

function SourceStill({ source, timeline, eventTimeMs, frameSize }: SourceStillProps): ReactNode {
  const uri = useStill(timeline, source.clip, eventTimeMs, STILL_WIDTH);
  const pictureStyle = getFractionalStyle(mapRect(UNIT_RECT, source.cropRect, UNIT_RECT), UNIT_RECT);
  return (
    <View
      style={[
        styles.source,
        getFractionalStyle(source.destinationRect, frameSize),
        source.isMirrored && styles.mirrored,
      ]}
    >
      <View style={pictureStyle}>
        {uri && <Image source={{ uri }} contentFit="fill" style={StyleSheet.absoluteFill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.videoBackground },
  source: { overflow: 'hidden', backgroundColor: colors.surface },
  mirrored: { transform: [{ scaleX: -1 }] },
});
