import { atom } from 'jotai';
import { extractStyle, type ProjectStyle } from '../../domain/edit/projectStyle';
import { templateSchema, type Template } from '../../domain/edit/template';
import { getServices } from '../../services/services';
import { createRecordCollection } from '../records/recordCollection';
import { getNextUpdatedAt, readEditClock } from '../sync/editClock';

/** Includes tombstones, for sync. */
export const templateCollection = createRecordCollection({ name: 'template', schema: templateSchema });

/** The user's templates, by name. */
export const savedTemplatesAtom = atom((get) =>
  get(templateCollection.allRecordsAtom)
    .filter((template) => !template.deleted)
    .sort((first, second) => first.name.localeCompare(second.name)),
);

export const createTemplateAtom = atom(null, (get, set, name: string, style: ProjectStyle) => {
  const { device } = getServices(get);
  const identity = { id: device.createRandomId(), name, updatedAt: readEditClock(get), deleted: false };
  set(templateCollection.saveRecordsAtom, [{ ...extractStyle(style), ...identity }]);
});

const updateTemplateAtom = atom(null, (get, set, template: Template, changes: Partial<Template>) => {
  const updatedAt = getNextUpdatedAt(get, template.updatedAt);
  set(templateCollection.saveRecordsAtom, [{ ...template, ...changes, updatedAt }]);
});

export const renameTemplateAtom = atom(null, (_get, set, template: Template, name: string) =>
  set(updateTemplateAtom, template, { name }),
);

export const deleteTemplateAtom = atom(null, (_get, set, template: Template) =>
  set(updateTemplateAtom, template, { deleted: true, overlays: [] }),
);
