import type {
  DrawCommand,
  LinearGradient,
  PathCommand,
  TextCommand,
} from '../../../src/domain/overlay/drawCommand';

type Context = OffscreenCanvasRenderingContext2D;

const TEXT_ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;

const fontLoadsByUri = new Map<string, Promise<void>>();

function getFontFamily(fontIndex: number): string {
  return `ExportFont${fontIndex}`;
}

/** A canvas has no setting for tabular numerals, so the fonts are registered again with that feature on. */
export async function loadFonts(fontUris: readonly string[]): Promise<void> {
  for (const [fontIndex, uri] of fontUris.entries()) {
    const fontLoad =
      fontLoadsByUri.get(uri) ??
      new FontFace(getFontFamily(fontIndex), `url("${uri}")`, { featureSettings: '"tnum"' })
        .load()
        .then((fontFace) => void document.fonts.add(fontFace));
    fontLoadsByUri.set(uri, fontLoad);
    await fontLoad;
  }
}

function createGradient(context: Context, { x1, y1, x2, y2, stops }: LinearGradient): CanvasGradient {
  const gradient = context.createLinearGradient(x1, y1, x2, y2);
  for (const { offset, color } of stops) gradient.addColorStop(offset, color);
  return gradient;
}

function drawPath(context: Context, { segments, matrix, fill, stroke }: PathCommand): void {
  context.setTransform(...matrix);
  context.beginPath();
  for (const segment of segments) {
    if (segment[0] === 'M') context.moveTo(segment[1], segment[2]);
    else if (segment[0] === 'L') context.lineTo(segment[1], segment[2]);
    else if (segment[0] === 'Z') context.closePath();
    else context.bezierCurveTo(segment[1], segment[2], segment[3], segment[4], segment[5], segment[6]);
  }
  if (fill) {
    context.fillStyle = typeof fill === 'string' ? fill : createGradient(context, fill);
    context.fill('evenodd');
  }
  if (stroke) {
    context.strokeStyle = stroke.color;
    context.lineWidth = stroke.width;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.stroke();
  }
  context.resetTransform();
}

function drawText(context: Context, { text, x, y, fontIndex, fontSize, anchor, color }: TextCommand): void {
  context.font = `${fontSize}px ${getFontFamily(fontIndex)}, sans-serif`;
  context.textRendering = 'geometricPrecision';
  context.textAlign = TEXT_ALIGNMENTS[anchor];
  context.fillStyle = color;
  context.fillText(text, x, y);
}

/** Replaces the content of the canvas. */
export function drawCommands(context: Context, commands: readonly DrawCommand[]): void {
  context.reset();
  for (const command of commands) {
    if (command.type === 'path') drawPath(context, command);
    else drawText(context, command);
  }
}
