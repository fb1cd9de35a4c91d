import type { TextLine } from '../../geometry';
import { hasHanCharacter } from './words';

// Proportions of a typical sans-serif typeface, in em.
const ASCENT = 0.74;
const X_HEIGHT = 0.55;
const DESCENT = 0.21;
const HAN_HEIGHT = 0.94;
const HAN_DESCENT = 0.1;
const DEFAULT_ADVANCE = 0.57;
const ADVANCE_GROUPS: [characters: string, advance: number][] = [
  ['ABCDEFGHKLNOPQRSTUVXYZ', 0.66],
  ['mwMW@', 0.85],
  ['frt-()/', 0.35],
  ["ijlI .,:;'|!", 0.26],
];
const ADVANCES: Record<string, number> = Object.fromEntries(
  ADVANCE_GROUPS.flatMap(([characters, advance]) =>
    Array.from(characters, character => [character, advance]),
  ),
);

const DESCENDER = /[gjpqyQ(),@]/;
const WITHOUT_ASCENDER = /^[acegmnopqrsuvwxyz .,-]+$/;

/** Box heights are small and noisy, so the estimate from the width counts more. */
const WIDTH_WEIGHT = 0.7;
/** A box that is taller than this, relative to its width, includes part of a picture. */
const MAX_HEIGHT_RATIO = 1.5;

export interface FontMetrics {
  fontSize: number;
  baseline: number;
}

function getTextAdvance(text: string): number {
  let advance = 0;
  for (let index = 0; index < text.length; index++) {
    advance += ADVANCES[text.charAt(index)] ?? DEFAULT_ADVANCE;
  }
  return advance;
}

/**
 * Estimates the font from the ink box. The box height alone misleads: "Yusuf
 * Ng" is about 30% taller than "Ana Ross" in the same font.
 */
export function estimateFontMetrics({ text, box }: TextLine): FontMetrics {
  const bottom = box.y + box.height;
  if (hasHanCharacter(text)) {
    // Padding between the characters makes the width unreliable.
    const fontSize = box.height / HAN_HEIGHT;
    return { fontSize, baseline: bottom - HAN_DESCENT * fontSize };
  }
  const descent = DESCENDER.test(text) ? DESCENT : 0;
  const ascent = WITHOUT_ASCENDER.test(text) ? X_HEIGHT : ASCENT;
  const sizeFromWidth = box.width / getTextAdvance(text);
  const sizeFromHeight = Math.min(
    box.height / (ascent + descent),
    MAX_HEIGHT_RATIO * sizeFromWidth,
  );
  const fontSize =
    WIDTH_WEIGHT * sizeFromWidth + (1 - WIDTH_WEIGHT) * sizeFromHeight;
  return { fontSize, baseline: bottom - descent * fontSize };
}
