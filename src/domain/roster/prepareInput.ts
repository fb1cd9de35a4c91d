import type { Rectangle, Size, TextLine } from '../geometry';
import { MAX_NOTE_LENGTH } from '../limits';
import { collapseWhitespace } from '../text';
import { linkBlocks } from './layout/blocks';
import { compareByPosition, createRegion } from './layout/regions';
import { estimateFontMetrics } from './text/fontMetrics';
import { parseName } from './text/parseName';
import { scoreName } from './text/scoreName';
import type { Face, Line, RosterInput } from './types';

/** Icons and avatars are read as stray symbols, single letters or initials. */
const MEANINGFUL_TEXT =
  /[a-z\d]{2}|[A-Z][a-z]|[A-Z]{3}|[\u00c0-\u1fff\u3040-\ud7af]/;

function isVisible({ x, y, width, height }: Rectangle, image: Size): boolean {
  return (
    Number.isFinite(x + y + width + height) &&
    width > 0 &&
    height > 0 &&
    x < image.width &&
    y < image.height &&
    x + width > 0 &&
    y + height > 0
  );
}

/** Returns the usable faces, ordered by `centerY`. */
export function prepareFaces(input: RosterInput): Face[] {
  return input.faces
    .flatMap((box, index) =>
      isVisible(box, input)
        ? { ...createRegion(box), index, size: (box.width + box.height) / 2 }
        : [],
    )
    .sort(compareByPosition);
}

function createLine(line: TextLine, repeatCount: number): Line {
  const { left, right, top, bottom, centerX, centerY } = createRegion(line.box);
  const { fontSize, baseline } = estimateFontMetrics(line);
  const { name, detail, hasListMarker } = parseName(line.text);
  // Object spread is several times slower than this literal on Hermes.
  return {
    left,
    right,
    top,
    bottom,
    centerX,
    centerY,
    fontSize,
    baseline,
    name,
    detail,
    hasListMarker,
    text: line.text,
    nameScore: scoreName(name),
    repeatCount,
    blockIndex: 0,
    previousInBlock: null,
    nextInBlock: null,
  };
}

/** Returns the usable lines, measured, scored and ordered by `centerY`. */
export function prepareLines(input: RosterInput): Line[] {
  const textLines = input.lines
    .filter(
      ({ text, box }) => isVisible(box, input) && MEANINGFUL_TEXT.test(text),
    )
    .map(({ text, box }) => ({
      text: collapseWhitespace(text.slice(0, MAX_NOTE_LENGTH)),
      box,
    }))
    .filter(({ text }) => text !== '');
  const repeatCounts = new Map<string, number>();
  for (const { text } of textLines) {
    repeatCounts.set(text, (repeatCounts.get(text) ?? 0) + 1);
  }
  const lines = textLines
    .map(line => createLine(line, repeatCounts.get(line.text) ?? 1))
    .sort(compareByPosition);
  linkBlocks(lines);
  return lines;
}
