import type { Rect, Size } from '../math/geometry';
import { roundRect, scaleRect, UNIT_RECT } from '../math/rect';
import { LAYOUT, REFERENCE_FRAME_SIZES, type LayoutId, type Orientation } from './layout';

/** `lines` are rows of slot indexes, or columns if `isTransposed`. `weights` are their relative sizes. */
type Grid = { lines: number[][]; weights?: number[]; isTransposed?: boolean };

type GridByOrientation = Record<Orientation, Grid>;

// Pixels of the reference frame.
const SLOT_GAP = 4;
const INSET_RECTS: Partial<Record<LayoutId, Record<Orientation, Rect[]>>> = {
  [LAYOUT.backInset]: {
    landscape: [{ x: 1368, y: 40, width: 512, height: 332 }],
    portrait: [{ x: 300, y: 1440, width: 480, height: 312 }],
  },
  [LAYOUT.repeaterInsets]: {
    landscape: [40, 1368].map((x) => ({ x, y: 708, width: 512, height: 332 })),
    portrait: [44, 560].map((x) => ({ x, y: 1444, width: 476, height: 308 })),
  },
  [LAYOUT.interior]: {
    landscape: [{ x: 790, y: 94, width: 340, height: 92 }],
    portrait: [{ x: 320, y: 170, width: 440, height: 120 }],
  },
};

const SINGLE: GridByOrientation = { landscape: { lines: [[0]] }, portrait: { lines: [[0]] } };
const PAIR: GridByOrientation = { landscape: { lines: [[0, 1]] }, portrait: { lines: [[0], [1]] } };
const ONE_OVER_TWO: Grid = { lines: [[0], [1, 2]], weights: [3, 2] };
const ONE_OVER_THREE: Grid = { lines: [[0], [1, 2, 3]], weights: [17, 8] };

/** The arrangements of three or more cameras, by layout and camera count. */
// prettier-ignore
const GRIDS: Partial<Record<LayoutId, Record<number, GridByOrientation>>> = {
  [LAYOUT.threeAcross]: {
    3: { landscape: { lines: [[1, 0, 2]] }, portrait: { lines: [[1], [0], [2]] } },
  },
  [LAYOUT.frontOverThree]: {
    3: { landscape: ONE_OVER_TWO, portrait: { ...ONE_OVER_TWO, weights: [17, 8] } },
    4: { landscape: ONE_OVER_THREE, portrait: ONE_OVER_THREE },
  },
  [LAYOUT.fourGrid]: {
    3: { landscape: { lines: [[0], [1, 2]] }, portrait: { lines: [[0], [1, 2]] } },
    4: { landscape: { lines: [[0, 1], [2, 3]] }, portrait: { lines: [[0], [1], [2, 3]], weights: [3, 3, 2] } },
  },
  [LAYOUT.sixGrid]: {
    3: { landscape: { ...ONE_OVER_TWO, isTransposed: true }, portrait: { lines: [[0], [1], [2]] } },
    4: {
      landscape: { ...ONE_OVER_THREE, isTransposed: true },
      portrait: { lines: [[0], [1, 3], [2]], weights: [3, 2, 3] },
    },
    5: { landscape: { lines: [[1, 0, 2], [3, 4]] }, portrait: { lines: [[0], [1, 2], [3, 4]], weights: [3, 2, 2] } },
    6: {
      landscape: { lines: [[1, 0, 2], [3, 4, 5]] },
      portrait: { lines: [[0], [1, 2], [3, 5], [4]], weights: [3, 2, 2, 3] },
    },
  },
};

/** True if the secondary slots lie above the primary one instead of beside it. */
export function hasInsetSlots(layoutId: LayoutId): boolean {
  return layoutId in INSET_RECTS;
}

/** True if `slotRect`, in pixels of the reference frame, takes up less than a third of it. */
export function isSlotSmall(slotRect: Rect, orientation: Orientation): boolean {
  const { width, height } = REFERENCE_FRAME_SIZES[orientation];
  return 3 * slotRect.width * slotRect.height < width * height;
}

/** Returns whole pixels of `frameSize`, by slot index. */
export function getSlotRects(
  layoutId: LayoutId,
  orientation: Orientation,
  slotCount: number,
  frameSize: Size = REFERENCE_FRAME_SIZES[orientation],
): Rect[] {
  const referenceSize = REFERENCE_FRAME_SIZES[orientation];
  const insetRects = INSET_RECTS[layoutId]?.[orientation];
  const grids = GRIDS[layoutId]?.[slotCount] ?? (slotCount > 1 ? PAIR : SINGLE);
  const rects = insetRects
    ? [scaleRect(UNIT_RECT, referenceSize), ...insetRects]
    : getGridRects(grids[orientation], referenceSize);
  const scale = {
    width: frameSize.width / referenceSize.width,
    height: frameSize.height / referenceSize.height,
  };
  return rects.slice(0, slotCount).map((rect) => roundRect(scaleRect(rect, scale)));
}

function getGridRects({ lines, weights, isTransposed }: Grid, size: Size): Rect[] {
  const [lineLength, crossLength] = isTransposed ? [size.height, size.width] : [size.width, size.height];
  const lineWeights = weights ?? lines.map(() => 1);
  const totalWeight = lineWeights.reduce((sum, weight) => sum + weight);
  const rects: Rect[] = [];
  let y = 0;
  lines.forEach((slotIndexes, lineIndex) => {
    const height = ((crossLength + SLOT_GAP) * (lineWeights[lineIndex] ?? 1)) / totalWeight - SLOT_GAP;
    const width = (lineLength + SLOT_GAP) / slotIndexes.length - SLOT_GAP;
    slotIndexes.forEach((slotIndex, cellIndex) => {
      const x = cellIndex * (width + SLOT_GAP);
      rects[slotIndex] = isTransposed
        ? { x: y, y: x, width: height, height: width }
        : { x, y, width, height };
    });
    y += height + SLOT_GAP;
  });
  return rects;
}
