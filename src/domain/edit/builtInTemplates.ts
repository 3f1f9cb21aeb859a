import { createHandleItems, createOverlayItem, createStyle, getDefaultOverlayTypes } from './createProject';
import { LAYOUT, type LayoutId, type Orientation } from './layout';
import type { OverlayType } from './overlayItem';
import type { ProjectStyle } from './projectStyle';

export type BuiltInTemplate = { name: string; description: string; style: ProjectStyle };

/** None needs Pro. `handles` are added to each. */
export function createBuiltInTemplates(handles: readonly string[]): BuiltInTemplate[] {
  function createTemplateStyle(
    layoutId: LayoutId,
    orientation: Orientation,
    types: OverlayType[],
  ): ProjectStyle {
    const items = types.map((type) => createOverlayItem(type, orientation));
    return createStyle(layoutId, orientation, [...items, ...createHandleItems(handles, orientation)]);
  }

  return [
    {
      name: 'Social reel',
      description: 'Vertical, with speed and signals',
      style: createTemplateStyle(
        LAYOUT.frontOverThree,
        'portrait',
        getDefaultOverlayTypes(LAYOUT.frontOverThree, 'portrait'),
      ),
    },
    {
      name: 'Road trip',
      description: 'Mirror views, route and full telemetry',
      style: createTemplateStyle(LAYOUT.repeaterInsets, 'landscape', [
        ...getDefaultOverlayTypes(LAYOUT.repeaterInsets, 'landscape'),
        'minimap',
        'versionBadge',
      ]),
    },
    {
      name: 'Every angle',
      description: 'All cameras, labeled, with date and time',
      style: createTemplateStyle(LAYOUT.sixGrid, 'landscape', ['timestamp', 'annotation', 'watermark']),
    },
  ];
}
