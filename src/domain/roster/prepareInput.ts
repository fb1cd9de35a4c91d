import type { Rectangle, Size, TextLine } from '../geometry';
import { MAX_NOTE_LENGTH } from '../limits';
import { collapseWhitespace } from '../text';
import { resolveAvatarText } from './layout/avatarText';
import { linkBlocks } from './layout/blocks';
import { compareByPosition, createRegion, findNearY } from './layout/regions';
import { estimateFontMetrics } from './text/fontMetrics';
import { parseName } from './text/parseName';
import { isCommonName, scoreName } from './text/scoreName';

import type { Face, Line, ParsedName, RosterInput } from './types';

/** Icons are read as stray symbols or single letters. */
const MEANINGFUL_TEXT = /[a-z\d]{2}|[A-Z][A-Za-z]|[\u00c0-\u1fff\u3040-\ud7af]/;

/** "Mark as read" starts with a given name too. */
const MIN_CONFIRMED_SCORE = 0.3;

const STATUS_BAR_TEXT = /^(\d{1,3} ?%|[45]G\+?|LTE)$/;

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

interface TextAnalysis extends ParsedName {
  text: string;
  nameScore: number;
  isConfirmed: boolean;
  repeatCount: number;
}

/** Analyses each distinct text once, since subtitles and buttons repeat. */
function analyseTexts(lines: readonly TextLine[]): Map<string, TextAnalysis> {
  const analyses = new Map<string, TextAnalysis>();
  for (const line of lines) {
    const repeated = analyses.get(line.text);
    if (repeated) {
      repeated.repeatCount++;
      continue;
    }
    const text = collapseWhitespace(line.text.slice(0, MAX_NOTE_LENGTH));
    const { name, detail, hasListMarker } = parseName(text);
    const nameScore = scoreName(name);
    const isConfirmed = nameScore >= MIN_CONFIRMED_SCORE && isCommonName(name);
    analyses.set(line.text, {
      text,
      name,
      detail,
      hasListMarker,
      nameScore,
      isConfirmed,
      repeatCount: 1,
    });
  }
  return analyses;
}

function createLine(box: Rectangle, analysis: TextAnalysis): Line {
  return {
    ...createRegion(box),
    ...analysis,
    ...estimateFontMetrics({ text: analysis.text, box }),
    blockIndex: 0,
    previousInBlock: null,
    nextInBlock: null,
  };
}

/** Drops the top row if it shows a battery level or a network type, since a carrier resembles a name. */
function dropStatusBar(lines: Line[]): Line[] {
  const [first] = lines;
  if (!first) {
    return lines;
  }
  const topRow = findNearY(lines, first.centerY, first.fontSize);
  const isStatusBar = topRow.some(line => STATUS_BAR_TEXT.test(line.text));
  return isStatusBar ? lines.slice(topRow.length) : lines;
}

/** Returns the usable lines, measured, scored and ordered by `centerY`. */
export function prepareLines(input: RosterInput): Line[] {
  const textLines = input.lines.filter(
    ({ text, box }) => isVisible(box, input) && MEANINGFUL_TEXT.test(text),
  );
  const analyses = analyseTexts(textLines);
  const sortedLines = textLines
    .map(({ text, box }) => createLine(box, analyses.get(text)!))
    .filter(line => line.text !== '')
    .sort(compareByPosition);
  const lines = resolveAvatarText(dropStatusBar(sortedLines));
  linkBlocks(lines);
  return lines;
}
