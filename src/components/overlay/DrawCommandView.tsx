import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import type { Size } from '../../domain/math/geometry';
import {
  FONT_FAMILIES,
  type DrawCommand,
  type PathCommand,
  type PathSegment,
  type TextCommand,
} from '../../domain/overlay/drawCommand';

// As a style, it reaches the text renderers of Android and the browser. iOS ignores it.
const TEXT_PROPS = { style: { fontFeatureSettings: "'tnum'" } } as const;

// Widgets share the segments of their symbols between frames.
const pathDataBySegments = new WeakMap<PathSegment[], string>();

function getPathData(segments: PathSegment[]): string {
  const pathData = pathDataBySegments.get(segments) ?? segments.map((segment) => segment.join(' ')).join(' ');
  pathDataBySegments.set(segments, pathData);
  return pathData;
}

function renderPath({ segments, matrix, fill = 'none', stroke }: PathCommand, key: string): ReactNode {
  const path = (
    <Path
      key={key}
      d={getPathData(segments)}
      transform={matrix}
      fill={typeof fill === 'string' ? fill : `url(#${key})`}
      fillRule="evenodd"
      stroke={stroke?.color}
      strokeWidth={stroke?.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
  if (typeof fill === 'string') return path;
  const { stops, ...endpoints } = fill;
  return [
    <Defs key="gradient">
      <LinearGradient id={key} gradientUnits="userSpaceOnUse" {...endpoints}>
        {stops.map(({ offset, color }) => (
          // The native gradient ignores the alpha channel of `stopColor`.
          <Stop
            key={offset}
            offset={offset}
            stopColor={color.slice(0, 7)}
            stopOpacity={parseInt(color.slice(7) || 'FF', 16) / 255}
          />
        ))}
      </LinearGradient>
    </Defs>,
    path,
  ];
}

function renderText({ text, x, y, fontIndex, fontSize, anchor, color }: TextCommand, key: string): ReactNode {
  return (
    <Text
      key={key}
      x={x}
      y={y}
      fontFamily={FONT_FAMILIES[fontIndex]}
      fontSize={fontSize}
      textAnchor={anchor}
      fill={color}
      {...TEXT_PROPS}
    >
      {text}
    </Text>
  );
}

type DrawCommandViewProps = Size & { commands: readonly DrawCommand[] };

/** Fills its parent with the area from the origin to `width` and `height`, in the unit of `commands`. */
export const DrawCommandView = memo(function DrawCommandView({
  commands,
  width,
  height,
}: DrawCommandViewProps): ReactNode {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} aria-hidden>
      {commands.map((command, index) =>
        command.type === 'path'
          ? renderPath(command, `${idPrefix}-${index}`)
          : renderText(command, `${idPrefix}-${index}`),
      )}
    </Svg>
  );
});
