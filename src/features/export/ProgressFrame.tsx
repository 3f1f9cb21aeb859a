import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../domain/math/geometry';
import { colors } from '../../domain/overlay/colors';
import { radius } from '../../ui/tokens';

export const PROGRESS_FRAME_MARGIN = 10;

const STROKE_WIDTH = 4;

type ProgressFrameProps = {
  contentSize: Size;
  progressFraction: number;
  isPaused: boolean;
  children: ReactNode;
};

/** Draws progress as a rounded outline around `children`, clockwise from the top center. */
export function ProgressFrame({
  contentSize,
  progressFraction,
  isPaused,
  children,
}: ProgressFrameProps): ReactNode {
  const width = contentSize.width + 2 * PROGRESS_FRAME_MARGIN;
  const height = contentSize.height + 2 * PROGRESS_FRAME_MARGIN;
  const cornerRadius = radius.tool + PROGRESS_FRAME_MARGIN - STROKE_WIDTH / 2;
  const horizontalLength = width - STROKE_WIDTH - 2 * cornerRadius;
  const verticalLength = height - STROKE_WIDTH - 2 * cornerRadius;
  const perimeter = 2 * (horizontalLength + verticalLength + Math.PI * cornerRadius);
  const createCorner = (xSign: number, ySign: number): string =>
    `a${cornerRadius} ${cornerRadius} 0 0 1 ${xSign * cornerRadius} ${ySign * cornerRadius}`;
  const outline = [
    `M${width / 2} ${STROKE_WIDTH / 2}h${horizontalLength / 2}${createCorner(1, 1)}`,
    `v${verticalLength}${createCorner(-1, 1)}`,
    `h${-horizontalLength}${createCorner(-1, -1)}`,
    `v${-verticalLength}${createCorner(1, -1)}Z`,
  ].join('');

  return (
    <View style={styles.frame}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
        <Path d={outline} fill="none" stroke={colors.surfaceRaised} strokeWidth={STROKE_WIDTH} />
        <Path
          d={outline}
          fill="none"
          stroke={isPaused ? colors.textTertiary : colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[perimeter * progressFraction, perimeter]}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: PROGRESS_FRAME_MARGIN } });
