import { spacing } from '../../../ui/tokens';
import { layOutLandscape } from './layOutLandscape';
import { layOutPortrait } from './layOutPortrait';
import { layOutWide } from './layOutWide';
import {
  getLayoutClass,
  getSafeArea,
  getTimelineHeight,
  HEIGHTS,
  type PlayerLayout,
  type PlayerLayoutInput,
} from './playerLayout';
import { insetSides, splitBottom, splitLeft } from './rectSplits';

const LAYOUT_FUNCTIONS = { portrait: layOutPortrait, landscape: layOutLandscape, wide: layOutWide };
const FULLSCREEN_TRANSPORT_WIDTH = 340;

function layOutFullscreen(input: PlayerLayoutInput): PlayerLayout {
  const layoutClass = getLayoutClass(input.size);
  const main = { x: 0, y: 0, ...input.size };
  const [controlRow, aboveControls] = splitBottom(getSafeArea(input), HEIGHTS.transport);
  const insetRow = insetSides(controlRow, spacing.screen);
  const shared = {
    main,
    tiles: [],
    clusterVariant: layoutClass === 'wide' ? 'full' : 'compact',
  } satisfies Partial<PlayerLayout>;
  const getScrim = (top: number): PlayerLayout['scrim'] =>
    splitBottom(main, main.height - top + 2 * spacing.screen)[0];

  if (layoutClass === 'portrait') {
    const [timeline, mainOverlay] = splitBottom(aboveControls, getTimelineHeight(input));
    const scrim = getScrim(timeline.y);
    return {
      ...shared,
      mainOverlay,
      scrim,
      transport: insetRow,
      timeline: insetSides(timeline, spacing.screen),
    };
  }
  const [transport, timelineArea] = splitLeft(insetRow, FULLSCREEN_TRANSPORT_WIDTH, spacing.screen);
  const [timeline] = splitBottom(timelineArea, HEIGHTS.compactTimeline);
  return { ...shared, mainOverlay: aboveControls, scrim: getScrim(controlRow.y), transport, timeline };
}

export function layOutPlayer(input: PlayerLayoutInput): PlayerLayout {
  return input.isFullscreen ? layOutFullscreen(input) : LAYOUT_FUNCTIONS[getLayoutClass(input.size)](input);
}
