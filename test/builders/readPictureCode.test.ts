import { CAMERA_FILL_COLORS, encodeCodeBits, getCellColor } from './clip/pictureLayout';
import { readPictureCode, readPictureCodes } from './readPictureCode';

const CELL_PIXELS = 6;
const COLORS = {
  fill: CAMERA_FILL_COLORS.back,
  white: [255, 255, 255],
  black: [0, 0, 0],
  magenta: [255, 0, 255],
};

/** Draws a picture of 11 x 11 cells. `toCodeCell` maps a cell of the picture to a cell of the code. */
function drawPicture(codeBits: number, toCodeCell = (column: number, row: number) => [column, row]) {
  const size = 11 * CELL_PIXELS;
  const data = Array.from({ length: size * size }, (_, index) => {
    const [column, row] = toCodeCell(
      Math.floor((index % size) / CELL_PIXELS) - 2,
      Math.floor(index / size / CELL_PIXELS) - 2,
    );
    return [...COLORS[getCellColor(codeBits, column, row)], 255];
  }).flat();
  return { width: size, height: size, data };
}

test('reads the camera, the time and the bounds', () => {
  expect(readPictureCodes(drawPicture(encodeCodeBits(3_599_999)))).toEqual([
    {
      camera: 'back',
      eventTimeMs: 3_599_999,
      isMirrored: false,
      rotationDeg: 0,
      bounds: { x: 12, y: 12, width: 42, height: 42 },
    },
  ]);
});

test('reports mirroring and rotation', () => {
  const codeBits = encodeCodeBits(1234);

  expect(readPictureCode(drawPicture(codeBits, (column, row) => [6 - column, row]))).toMatchObject({
    eventTimeMs: 1234,
    isMirrored: true,
  });
  expect(readPictureCode(drawPicture(codeBits, (column, row) => [row, 6 - column]))).toMatchObject({
    eventTimeMs: 1234,
    rotationDeg: 90,
  });
});

test('refuses a code with any one wrong bit', () => {
  const codes = Array.from({ length: 25 }, (_, bitIndex) =>
    readPictureCode(drawPicture(encodeCodeBits(1234) ^ (1 << bitIndex))),
  );

  expect(codes).toEqual(Array(25).fill(null));
});

test('ignores a code outside the region', () => {
  expect(readPictureCode(drawPicture(encodeCodeBits(1)), { x: 0, y: 0, width: 20, height: 66 })).toBeNull();
});
