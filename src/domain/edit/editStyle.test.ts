import { buildTimeline } from '../../../test/builders/buildTimeline';
import { expandRect, getBoundingRect, intersectRects } from '../math/rect';
import { createBuiltInTemplates } from './builtInTemplates';
import { createDefaultProject, createOverlayItem } from './createProject';
import {
  addOverlay,
  applyTemplate,
  setSpeedAndLocationHidden,
  removeOverlays,
  setLayout,
  setOrientation,
  setOverlayContent,
  transformOverlays,
} from './editStyle';
import { LAYOUT, LAYOUT_IDS } from './layout';
import { SAFE_AREAS } from './overlayAnchors';
import { groupOverlays } from './overlayGroups';
import { getOverlayRect, isTelemetryOverlayType } from './overlayItem';
import type { Project } from './project';
import { extractStyle, type ProjectStyle } from './projectStyle';

const project = createDefaultProject(buildTimeline(), ['@owner']);

function getRect(style: ProjectStyle, id: string) {
  return getOverlayRect(style.overlays.find((item) => item.id === id)!);
}

function moveOverlay(id: string, x: number, y: number) {
  return transformOverlays(project, [id], getRect(project, id), { ...getRect(project, id), x, y });
}

function listGroupIds(style: ProjectStyle) {
  return groupOverlays(style.overlays).map((group) => group.map(({ id }) => id).join());
}

function listOverlaps({ overlays }: ProjectStyle) {
  const groups = groupOverlays(overlays).map((group) => ({
    id: group[0].id,
    rect: expandRect(getBoundingRect(group.map(getOverlayRect)), -1e-6),
  }));
  return groups.flatMap((group, index) =>
    groups
      .slice(index + 1)
      .filter(({ rect }) => intersectRects(rect, group.rect))
      .map(({ id }) => `${group.id} and ${id}`),
  );
}

const arrangements = LAYOUT_IDS.flatMap((layoutId) =>
  (['landscape', 'portrait'] as const).map((orientation) => ({ layoutId, orientation })),
);

test.each(arrangements)(
  'no overlay covers another in layout $layoutId, $orientation',
  ({ layoutId, orientation }) => {
    const styledProject = setOrientation(setLayout(project, layoutId), orientation);

    const fullProject = (['minimap', 'versionBadge', 'vehicleData', 'infotainment'] as const)
      .filter((type) => !styledProject.overlays.some((item) => item.type === type))
      .reduce((current, type) => addOverlay(current, createOverlayItem(type, orientation)), styledProject);

    expect(listOverlaps(styledProject)).toEqual([]);
    expect(listOverlaps(fullProject)).toEqual([]);
  },
);

test.each(LAYOUT_IDS)('the default overlays of portrait layout %i lie inside the safe area', (layoutId) => {
  const { overlays } = setOrientation(setLayout(project, layoutId), 'portrait');
  const safeArea = expandRect(SAFE_AREAS.portrait, 1e-6);

  const outsideIds = overlays
    .filter((item) => {
      const { width, height } = getBoundingRect([safeArea, getOverlayRect(item)]);
      return width > safeArea.width + 1e-6 || height > safeArea.height + 1e-6;
    })
    .map(({ id }) => id);

  // The interior's center screen is part of its dashboard.
  expect(outsideIds).toEqual(layoutId === LAYOUT.interior ? ['infotainment'] : []);
});

test.each(createBuiltInTemplates(['@owner']))(
  'no overlay covers another in the template $name',
  ({ style }) => {
    expect(listOverlaps(style)).toEqual([]);
  },
);

test('a new project has the default handles', () => {
  expect(project.overlays.filter(({ type }) => type === 'handle')).toMatchObject([{ text: '@owner' }]);
});

test('the cluster closes the gap of a removed item', () => {
  expect(listGroupIds(removeOverlays(project, ['steering']))[0]).toBe(
    'gear,pedals,signals,speed,gforce,assist',
  );
});

test('an item that is dragged out of the cluster stands alone', () => {
  expect(listGroupIds(moveOverlay('steering', 0.1, 0.5)).slice(0, 2)).toEqual([
    'gear,pedals,signals,speed,gforce,assist',
    'steering',
  ]);
});

test('an overlay that the user moved stays there through a layout change', () => {
  const changedProject = setLayout(moveOverlay('timestamp', 0.25, 0.5), LAYOUT.interior);

  expect(getRect(changedProject, 'timestamp')).toMatchObject({ x: 0.25, y: 0.5 });
});

test('an overlay that the user moved keeps its size in pixels through an orientation change', () => {
  const { width, height } = getRect(
    setOrientation(moveOverlay('timestamp', 0.25, 0.5), 'portrait'),
    'timestamp',
  );

  expect([width * 1080, height * 1920]).toEqual([expect.closeTo(288), expect.closeTo(105.6)]);
});

test('an overlay cannot leave the frame', () => {
  expect(getRect(moveOverlay('timestamp', 2, -1), 'timestamp')).toMatchObject({ x: 0.85, y: 0 });
});

test('the interior exchanges the cluster for the center screen and keeps the handle', () => {
  expect(listGroupIds(setLayout(project, LAYOUT.interior))).toEqual([
    'timestamp',
    'annotation',
    'watermark',
    'handle-0',
    'infotainment',
  ]);
});

test('a removed default overlay stays removed through a layout change', () => {
  const changedProject = setLayout(removeOverlays(project, ['timestamp']), LAYOUT.sixGrid);

  expect(listGroupIds(changedProject)).not.toContain('timestamp');
});

test('the longest text fits into a portrait frame', () => {
  const changedProject = setOverlayContent(setOrientation(project, 'portrait'), 'handle-0', {
    text: 'W'.repeat(60),
  });

  expect(getRect(changedProject, 'handle-0')).toMatchObject({ x: 0, width: 1 });
});

test('the turn signals close the gap of the hidden speed', () => {
  expect(getRect(setSpeedAndLocationHidden(project, true), 'signals').width * 1200).toBeCloseTo(60);
});

test('a template that was saved with the speed hidden has room for it in another project', () => {
  const style = extractStyle(setSpeedAndLocationHidden(project, true));

  expect(applyTemplate(project, style)).toEqual(project);
});

describe('a cluster that the user moved', () => {
  function moveCluster(source: Project, y: number) {
    const items = source.overlays.filter(
      ({ type }) => isTelemetryOverlayType(type) && !(type === 'speed' && source.isSpeedAndLocationHidden),
    );
    const rect = getBoundingRect(items.map(getOverlayRect));
    return transformOverlays(
      source,
      items.map(({ id }) => id),
      rect,
      { ...rect, y },
    );
  }

  test('closes the gap of the hidden speed', () => {
    const changedProject = setSpeedAndLocationHidden(moveCluster(project, 0.5), true);

    expect(getRect(changedProject, 'signals')).toMatchObject({
      y: expect.closeTo(0.5),
      width: expect.closeTo(0.05, 5),
    });
  });

  test('takes the speed back, also if it was moved while the speed was hidden', () => {
    const movedProject = moveCluster(setSpeedAndLocationHidden(project, true), 0.5);

    expect(getRect(setSpeedAndLocationHidden(movedProject, false), 'speed')).toMatchObject({
      x: expect.closeTo(0.46958, 4),
      y: expect.closeTo(0.5),
    });
  });

  test('has no gap in a template that is applied while the speed is hidden', () => {
    const style = extractStyle(moveCluster(project, 0.5));

    const changedProject = applyTemplate(setSpeedAndLocationHidden(project, true), style);

    expect(getRect(changedProject, 'signals').width).toBeCloseTo(0.05, 5);
  });
});

test('a city that was switched off stays off through orientation changes', () => {
  const changedProject = setOverlayContent(project, 'timestamp', { fields: ['date'] });

  const { overlays } = setOrientation(setOrientation(changedProject, 'portrait'), 'landscape');

  expect(overlays.find(({ type }) => type === 'timestamp')?.fields).toEqual(['date']);
});
