import { atom, type Getter } from 'jotai';
import { createDefaultProject } from '../../domain/edit/createProject';
import type { Project } from '../../domain/edit/project';
import { combineSavedProjects, createSavedProject, savedProjectSchema } from '../../domain/edit/savedProject';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { getSourceEventIds } from '../../domain/recording/timelineIds';
import { getServices } from '../../services/services';
import { settingsAtom } from '../preferences/settings';
import { createRecordCollection } from '../records/recordCollection';

const projectCollection = createRecordCollection({ name: 'project', schema: savedProjectSchema });

/** Returns the event's saved project, or the default one if it was never edited. */
export function getProject(get: Getter, timeline: EventTimeline): Project {
  return (
    combineSavedProjects(get(projectCollection.allRecordsAtom), timeline) ??
    createDefaultProject(timeline, get(settingsAtom).defaultHandles)
  );
}

/** Throws if the write fails. */
export const saveProjectAtom = atom(null, (get, set, timeline: EventTimeline, project: Project) => {
  const records = get(projectCollection.allRecordsAtom);
  const epochMs = getServices(get).clock.getEpochMs();
  set(projectCollection.saveRecordsAtom, [
    createSavedProject(records, getSourceEventIds(timeline), project, epochMs),
  ]);
});
