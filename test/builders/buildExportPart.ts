import { createDefaultProject } from '../../src/domain/edit/createProject';
import type { EventData } from '../../src/domain/edit/eventData';
import type { ResolvedPart } from '../../src/domain/export/splitOutput';
import { toStoredRange } from '../../src/domain/recording/storedTime';
import { buildEventData } from './buildEventData';

/** An event with its default project. */
export function buildPart(overrides: Partial<EventData> = {}): ResolvedPart {
  const eventData = buildEventData(overrides);
  return { eventData, project: createDefaultProject(eventData.timeline) };
}

export function setSpeed(part: ResolvedPart, startMs: number, endMs: number, speed: number): ResolvedPart {
  const speedRange = { id: 'range', speed, ...toStoredRange(part.eventData.timeline, { startMs, endMs }) };
  return { ...part, project: { ...part.project, speedRanges: [speedRange] } };
}
