import { colors } from './colors';
import type { Color, DrawCommand, LinearGradient, Matrix } from './drawCommand';
import { createCirclePath, createRoundedRectPath, fillPath, parsePath, strokePath } from './shapes';

// The paths of assets/artwork/interior.svg, whose frame is 1920 x 1080. Its colors are those of the night.

const WINDOWS =
  'M340 72Q960 26 1580 72Q1636 77 1652 134L1816 704Q1832 770 1764 772Q960 706 156 772Q88 770 104 704L268 134Q284 77 340 72Z' +
  'M0 96Q130 96 150 104Q176 116 164 156L0 660M1920 96Q1790 96 1770 104Q1744 116 1756 156L1920 660';
const WINDOW_OUTLINES = parsePath(WINDOWS);
const ROOF_AND_PILLARS = parsePath(`M0 0H1920V812Q960 716 0 812Z${WINDOWS}`);
const UPPER_DASHBOARD = parsePath('M0 812Q960 716 1920 812V884Q960 812 0 884Z');
const UPPER_DASHBOARD_EDGE = parsePath('M0 812Q960 716 1920 812');
const LOWER_DASHBOARD = parsePath('M0 884Q960 812 1920 884V1080H0Z');
const AMBIENT_GLOW = parsePath('M0 884Q960 812 1920 884V944Q960 872 0 944Z');
const AMBIENT_STRIP = parsePath('M0 882.2Q960 810.2 1920 882.2V885.8Q960 813.8 0 885.8Z');
const AIR_VENT = parsePath('M0 860Q960 784 1920 860');
const MIRROR_MOUNT = parsePath('M936 46H984L976 92H944Z');

const WHEEL_SPOKES = parsePath(
  'M-232-34Q-140-30-96-52H96Q140-30 232-34V34Q130 36 96 84L44 232H-44L-96 84Q-130 36-232 34Z',
);
const WHEEL_HUB = createRoundedRectPath({ x: -104, y: -72, width: 208, height: 176 }, 62);
const WHEEL_EMBLEM = parsePath('M-26 8H26');
const WHEEL_CONTROLS = [-196, 124].flatMap((x) =>
  createRoundedRectPath({ x, y: -18, width: 72, height: 38 }),
);
const WHEEL_BUTTONS = [-160, 160].flatMap((x) => createCirclePath(11, x, 1));
const WHEEL_RIM = [...createCirclePath(269), ...createCirclePath(223)];
const WHEEL_TOP_MARK = parsePath('M-6-268H6V-224H-6Z');

export const WHEEL_RADIUS = 272;

type GradientColors = [top: Color, bottom: Color];

const CABIN_COLORS: Record<'day' | 'night', Record<'roof' | 'upper' | 'lower', GradientColors>> = {
  day: {
    roof: ['#23262DE0', '#343841BD'],
    upper: ['#575C68B8', '#2E3138CC'],
    lower: ['#2A2D34D6', '#14161AE8'],
  },
  night: {
    roof: ['#0B0C10ED', '#1A1C23CC'],
    upper: ['#30333CB8', '#14161BD6'],
    lower: ['#15171CD6', '#07080AED'],
  },
};

function createVerticalGradient(y1: number, y2: number, gradientColors: readonly Color[]): LinearGradient {
  const stops = gradientColors.map((color, index) => ({
    offset: index / (gradientColors.length - 1),
    color,
  }));
  return { x1: 0, y1, x2: 0, y2, stops };
}

/** The night has darker trim and the ambient light. */
export function drawCabin(matrix: Matrix, isDay: boolean): DrawCommand[] {
  const { roof, upper, lower } = CABIN_COLORS[isDay ? 'day' : 'night'];
  const stripColors = isDay
    ? ['#FFFFFF0D', '#FFFFFF4D', '#FFFFFF0D']
    : ['#FFE3C40D', '#FFE3C4E6', '#FFE3C40D'];
  return [
    fillPath(ROOF_AND_PILLARS, createVerticalGradient(0, 812, roof), matrix),
    strokePath(WINDOW_OUTLINES, '#FFFFFF30', 2, matrix),
    fillPath(UPPER_DASHBOARD, createVerticalGradient(764, 884, upper), matrix),
    strokePath(UPPER_DASHBOARD_EDGE, '#FFFFFF2A', 1.5, matrix),
    fillPath(LOWER_DASHBOARD, createVerticalGradient(848, 1080, lower), matrix),
    ...(isDay
      ? []
      : [fillPath(AMBIENT_GLOW, createVerticalGradient(848, 944, ['#FFD2A633', '#FFD2A600']), matrix)]),
    fillPath(AMBIENT_STRIP, { ...createVerticalGradient(0, 0, stripColors), x2: 1920 }, matrix),
    strokePath(AIR_VENT, '#00000099', 7, matrix),
    fillPath(MIRROR_MOUNT, '#101115', matrix),
  ];
}

const HUB_GRADIENT = createVerticalGradient(-72, 104, ['#363A43', '#16181C']);
const RIM_GRADIENT = createVerticalGradient(-269, 269, ['#484C57', '#22252B', '#191B1F', '#101114']);

/** `matrix` moves and turns the wheel, which is centered on the origin. */
export function drawSteeringWheel(matrix: Matrix, isAssistSteering: boolean): DrawCommand[] {
  return [
    { ...strokePath(WHEEL_SPOKES, '#FFFFFF1F', 2, matrix), fill: '#15171BF5' },
    { ...strokePath(WHEEL_HUB, '#FFFFFF26', 2, matrix), fill: HUB_GRADIENT },
    strokePath(WHEEL_EMBLEM, colors.textTertiary, 4, matrix),
    { ...strokePath(WHEEL_CONTROLS, '#FFFFFF22', 1.5, matrix), fill: colors.background },
    fillPath(WHEEL_BUTTONS, '#6B717C', matrix),
    { ...strokePath(WHEEL_RIM, '#FFFFFF38', 1.5, matrix), fill: RIM_GRADIENT },
    fillPath(WHEEL_TOP_MARK, isAssistSteering ? colors.assist : colors.toolLabel, matrix),
  ];
}
