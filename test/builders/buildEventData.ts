import { createFrameComposer, type ComposedFrame } from '../../src/domain/edit/composeFrame';
import type { EventData } from '../../src/domain/edit/eventData';
import { REFERENCE_FRAME_SIZES } from '../../src/domain/edit/layout';
import type { Project } from '../../src/domain/edit/project';
import { buildTimeline } from './buildTimeline';

export function buildEventData(overrides: Partial<EventData> = {}): EventData {
  return {
    timeline: buildTimeline(),
    track: [],
    cuts: [],
    annotations: [],
    snapshots: [],
    location: { city: 'Oakland', street: 'Grand Ave', lat: null, lon: null },
    format: { distanceUnit: 'kilometer', temperatureUnit: 'celsius', hourCycle: '24' },
    settings: { areRearCamerasMirrored: false, assistVersion: '' },
    ...overrides,
  };
}

/** Composes one frame of 1920 x 1080 or 1080 x 1920 pixels. */
export function composeReferenceFrame(project: Project, eventData: EventData, eventTimeMs = 0) {
  return createFrameComposer(eventData, REFERENCE_FRAME_SIZES[project.orientation]).composeFrame(
    project,
    eventTimeMs,
  );
}

/** Returns the text that the layers draw whose id starts with `layerIdPrefix`. */
export function listFrameTexts({ layers }: ComposedFrame, layerIdPrefix = '') {
  return layers
    .filter(({ id }) => id.startsWith(layerIdPrefix))
    .flatMap(({ commands }) =>
      commands.flatMap((command) => (command.type === 'text' ? [command.text] : [])),
    );
}
