const FIRST_ASCII_CODE = 32;

/** Advance widths of Inter SemiBold with tabular numerals, in hundredths of the font size. */
const ASCII_ADVANCES = [
  25, 32, 52, 64, 65, 100, 66, 33, 37, 37, 54, 67, 32, 65, 32, 38, 65, 65, 65, 65, 65, 65, 65, 65, 65, 65, 32,
  33, 67, 67, 67, 54, 100, 73, 66, 74, 72, 61, 59, 75, 75, 28, 58, 70, 57, 92, 76, 77, 65, 77, 65, 65, 66, 74,
  73, 102, 72, 71, 65, 37, 38, 37, 48, 47, 35, 57, 62, 58, 62, 59, 39, 63, 61, 26, 26, 57, 26, 90, 61, 61, 62,
  62, 40, 55, 35, 61, 59, 84, 57, 59, 57, 45, 36, 45, 67,
];

const OTHER_ADVANCES: Record<string, number> = { '°': 46, '·': 32, '−': 67, '—': 100 };

function getAdvance(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  const advance = ASCII_ADVANCES[code - FIRST_ASCII_CODE] ?? OTHER_ADVANCES[character];
  if (advance !== undefined) return advance;
  if (code < 0x1100) return 70;
  const isEmoji = code > 0xffff || (code >= 0x2600 && code < 0x2c00);
  return isEmoji ? 130 : 100;
}

/**
 * Estimates the width of one line. The platform's text engine draws it, so the estimate is close for
 * ASCII in the heaviest font and an overestimate otherwise.
 */
export function measureText(text: string, fontSize: number): number {
  let totalAdvance = 0;
  for (const character of text) totalAdvance += getAdvance(character);
  return (totalAdvance * fontSize) / 100;
}

/** Returns `fontSize`, reduced as far as needed for `text` to fit `maxWidth`. */
export function fitFontSize(text: string, fontSize: number, maxWidth: number): number {
  return Math.min(fontSize, maxWidth / measureText(text, 1));
}
