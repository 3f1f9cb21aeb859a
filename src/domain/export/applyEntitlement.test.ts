import { buildPart } from '../../../test/builders/buildExportPart';
import { createFrameComposer } from '../edit/composeFrame';
import { createAppWatermark, createOverlayItem } from '../edit/createProject';
import type { OverlayItem } from '../edit/overlayItem';
import { applyEntitlement, listProOverlayTypes } from './applyEntitlement';

const { project: defaultProject, eventData } = buildPart();
const watermark = createAppWatermark(defaultProject);
const buildProject = (overlays: OverlayItem[]) => ({ ...defaultProject, overlays });
const proItems = [
  createOverlayItem('vehicleData', 'landscape'),
  createOverlayItem('infotainment', 'landscape'),
];

function composeTopLayer(overlays: OverlayItem[]) {
  const project = applyEntitlement(buildProject(overlays), false);
  return createFrameComposer(eventData, { width: 1280, height: 720 }).composeFrame(project, 0).layers.at(-1)!;
}

test.each<[string, OverlayItem[]]>([
  ['removed', []],
  ['shrunk', [{ ...watermark, w: 0.001, h: 0.001 }]],
  ['squeezed', [{ ...watermark, w: 0.001 }]],
  ['faded', [{ ...watermark, opacity: 0.1 }]],
  ['outside the frame', [{ ...watermark, x: 1, y: 1 }]],
  ['replaced by blank text', [{ ...watermark, text: ' ' }]],
  ['covered', [watermark, { ...watermark, id: 'cover', type: 'handle', text: 'cover' }]],
])('a free export has a full-size, opaque watermark on top if it was %s', (_description, overlays) => {
  const { bounds, opacity, commands } = composeTopLayer(overlays);

  const defaultBounds = composeTopLayer([watermark]).bounds;
  expect(commands).toContainEqual(expect.objectContaining({ text: 'Dashcam Video Viewer' }));
  expect(opacity).toBe(1);
  expect(bounds.width).toBeGreaterThanOrEqual(defaultBounds.width - 1);
  expect(bounds.height).toBeGreaterThanOrEqual(defaultBounds.height - 1);
});

test('a free export keeps the position that the user gave the watermark', () => {
  expect(composeTopLayer([{ ...watermark, x: 0.25, y: 0.5 }]).bounds).toMatchObject({ x: 320, y: 360 });
});

test('a free export leaves out the Pro overlays, and they can be named', () => {
  const project = buildProject(proItems);

  expect(applyEntitlement(project, false).overlays.map(({ type }) => type)).toEqual(['watermark']);
  expect(listProOverlayTypes([defaultProject, project])).toEqual(['infotainment', 'vehicleData']);
});

test("a Pro export keeps the Pro overlays and the user's own watermark, but not the app's", () => {
  const keptItems = [...proItems, { ...watermark, id: 'own', text: 'My channel' }];

  expect(applyEntitlement(buildProject([watermark, ...keptItems]), true).overlays).toEqual(keptItems);
});
