import { clamp } from '../math/clamp';
import type { Point } from '../math/geometry';

/** A part of a line that is drawn straight, and its point that lies furthest from that chord. */
type Chord = {
  line: readonly Point[];
  startIndex: number;
  endIndex: number;
  splitIndex: number;
  squaredError: number;
};

function createChord(line: readonly Point[], startIndex: number, endIndex: number): Chord {
  const start = line[startIndex] as Point;
  const end = line[endIndex] as Point;
  const [chordX, chordY] = [end.x - start.x, end.y - start.y];
  const squaredLength = chordX * chordX + chordY * chordY || 1;
  const chord = { line, startIndex, endIndex, splitIndex: startIndex, squaredError: 0 };
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const { x, y } = line[index] as Point;
    const fraction = clamp(((x - start.x) * chordX + (y - start.y) * chordY) / squaredLength, 0, 1);
    const squaredError = (x - start.x - fraction * chordX) ** 2 + (y - start.y - fraction * chordY) ** 2;
    if (squaredError > chord.squaredError) {
      chord.squaredError = squaredError;
      chord.splitIndex = index;
    }
  }
  return chord;
}

/**
 * Douglas-Peucker with a budget: it keeps the ends of each line, then adds the point with the largest error
 * until that is below `tolerance` or all lines together have `maxPointCount` points.
 */
export function simplifyLines<LinePoint extends Point>(
  lines: readonly (readonly LinePoint[])[],
  maxPointCount: number,
  tolerance: number,
): LinePoint[][] {
  if (lines.length === 0) return [];
  const chords = lines.map((line) => createChord(line, 0, line.length - 1));
  while (chords.length + lines.length < maxPointCount) {
    const worstChord = chords.reduce((worst, chord) =>
      chord.squaredError > worst.squaredError ? chord : worst,
    );
    if (worstChord.squaredError <= tolerance ** 2) break;
    const { line, startIndex, splitIndex, endIndex } = worstChord;
    const halves = [createChord(line, startIndex, splitIndex), createChord(line, splitIndex, endIndex)];
    chords.splice(chords.indexOf(worstChord), 1, ...halves);
  }
  return lines.map((line) => {
    const endIndexes = chords.filter((chord) => chord.line === line).map((chord) => chord.endIndex);
    return [0, ...endIndexes].map((index) => line[index] as LinePoint);
  });
}
