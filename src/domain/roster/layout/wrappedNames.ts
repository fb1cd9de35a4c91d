import { getQuantile } from '../statistics';
import { NAME_PARTICLES } from '../text/vocabulary';
import { countNameWords, hasHanCharacter, isSingleWord } from '../text/words';
import type { Line } from '../types';
import { getFontSimilarity, getMedianFontSize, SAME_FONT_RATIO } from './style';

const MIN_PART_SCORE = 0.3;
const MIN_FONT_SIMILARITY = 0.6;
const MAX_LINE_COUNT = 3;
/** A layout has subtitles if more than this share of its names has a line below. */
const MIN_SUBTITLE_SHARE = 0.3;

/** Tests whether `line` reads as the start of a longer name. */
function isIncomplete({ name, text }: Line): boolean {
  return (
    isSingleWord(name) ||
    /[-,]$/.test(text) ||
    NAME_PARTICLES.has(name.slice(name.lastIndexOf(' ') + 1))
  );
}

function getWidth(line: Line): number {
  return line.right - line.left;
}

/** Creates a test of whether `next`, the line below `line`, continues one of `names`. */
function createWrapTest(names: Line[]): (line: Line, next: Line) => boolean {
  const nameSet = new Set(names);
  const nameSize = getMedianFontSize(names);
  const maxWidth = getQuantile(names.map(getWidth), 1);
  const completeNames = names.filter(line => !isIncomplete(line));
  const subtitles = completeNames.flatMap(line => line.nextInBlock ?? []);
  const hasSubtitles =
    subtitles.length > MIN_SUBTITLE_SHARE * completeNames.length;
  const subtitleSize = getMedianFontSize(subtitles);
  const hasSmallerSubtitles =
    hasSubtitles && subtitleSize < SAME_FONT_RATIO * nameSize;
  const minSize = hasSmallerSubtitles ? (nameSize + subtitleSize) / 2 : 0;

  // "Mary Beth" reads as complete. It continues only with a single family name
  // that did not fit, and that cannot be the subtitle.
  const isOverflow = (line: Line, next: Line): boolean =>
    countNameWords(next.name) === 1 &&
    getWidth(line) + getWidth(next) > maxWidth &&
    (!hasSubtitles || (hasSmallerSubtitles && next.nextInBlock !== null));

  return (line, next) =>
    !nameSet.has(next) &&
    !hasHanCharacter(line.name + next.name) &&
    next.nameScore >= MIN_PART_SCORE &&
    next.fontSize >= minSize &&
    getFontSimilarity(nameSize, next.fontSize) >= MIN_FONT_SIMILARITY &&
    (isIncomplete(line) || isOverflow(line, next));
}

/** Returns the lines of each name: itself and those onto which it wraps. */
export function joinWrappedNames(names: Line[]): Map<Line, Line[]> {
  const continuesName = createWrapTest(names);
  return new Map(
    names.map(name => {
      const parts = [name];
      let last = name;
      while (
        last.nextInBlock &&
        parts.length < MAX_LINE_COUNT &&
        continuesName(last, last.nextInBlock)
      ) {
        last = last.nextInBlock;
        parts.push(last);
      }
      return [name, parts];
    }),
  );
}
