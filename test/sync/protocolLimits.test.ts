import { pairingCodeSchema } from '../../protocol/devices';
import { MAX_RECORD_NAME_LENGTH, serializeRecord, syncRecordSchema } from '../../protocol/syncRecord';
import { MAX_ANNOTATION_NAME_LENGTH } from '../../src/domain/edit/annotation';
import { createDefaultProject } from '../../src/domain/edit/createProject';
import {
  MAX_OVERLAY_COUNT,
  MAX_OVERLAY_TEXT_LENGTH,
  VEHICLE_DATA_FIELDS,
} from '../../src/domain/edit/overlayItem';
import { MAX_TEMPLATE_NAME_LENGTH, templateSchema } from '../../src/domain/edit/template';
import { buildTimeline } from '../builders/buildTimeline';

test('the app and the protocol allow the same name length', () => {
  expect([MAX_ANNOTATION_NAME_LENGTH, MAX_TEMPLATE_NAME_LENGTH]).toEqual([
    MAX_RECORD_NAME_LENGTH,
    MAX_RECORD_NAME_LENGTH,
  ]);
});

test('the protocol carries a template at the limits of the editor unchanged', () => {
  const project = createDefaultProject(buildTimeline());
  const overlay = {
    ...project.overlays[0],
    ...{ x: 1 / 3, y: 1 / 3, w: 1 / 3, h: 1 / 3, opacity: 1 / 3 },
    id: '7c1f0e0a-3f5b-4b53-9d43-0d6f1c1f6a10',
    fields: [...VEHICLE_DATA_FIELDS],
    text: '🚗'.repeat(MAX_OVERLAY_TEXT_LENGTH),
  };
  const template = templateSchema.parse({
    ...project,
    overlays: Array(MAX_OVERLAY_COUNT).fill(overlay),
    ...{ id: 'a', name: 'x'.repeat(MAX_TEMPLATE_NAME_LENGTH), updatedAt: 1, deleted: false },
  });

  expect(syncRecordSchema.parse({ ...template, kind: 'template' })).toEqual({
    ...template,
    kind: 'template',
  });
});

test('serialization does not depend on the order of keys', () => {
  expect(serializeRecord({ overlays: [{ y: 1, x: 2 }], id: 'a' })).toBe(
    '{"id":"a","overlays":[{"x":2,"y":1}]}',
  );
});

test('a typed pairing code ignores case and separators, and reads O, I and L as digits', () => {
  expect(pairingCodeSchema.parse(' oil9-ab cd ')).toBe('0119ABCD');
});

test('a template with 1,000 invalid overlays gives one issue', () => {
  const template = { kind: 'template', id: 'a', name: 'A', updatedAt: 1, deleted: false, layoutId: 1 };

  const { error } = syncRecordSchema.safeParse({
    ...template,
    orientation: 'portrait',
    overlays: Array(1_000).fill(0),
  });

  expect(error.issues).toMatchObject([{ path: ['overlays'] }]);
});
