import { getMean, sampleEvenly, sortByScore } from '../statistics';
import type { Face, Line, Pair } from '../types';
import {
  findNearY,
  getFontSimilarity,
  getHorizontalGap,
  getVerticalGap,
} from './regions';
import { scoreEntries } from './scoring';

/** One face and its name, as the pattern for all the others. */
export type Template = Pair;

// Sample sizes, which bound the work on a long roster.
const SEED_FACE_COUNT = 5;
const SEED_LINE_COUNT = 6;
const TEST_FACE_COUNT = 12;

// Distances in face sizes.
const MAX_CAPTION_DISTANCE = 4;
const MAX_ROW_GAP = 0.5;
const OFFSET_SCALE = 0.5;
const MAX_OFFSET_ERROR = 1;

const OTHER_BLOCK_INDEX_FACTOR = 0.5;
const MIN_MATCH_SCORE = 0.2;

/** Returns the y coordinate at which `template` expects the name of `face`. */
export function predictNameY(template: Template, face: Face): number {
  return face.centerY + template.line.centerY - template.face.centerY;
}

/** Returns how far `line` is from where `template` expects it, for any text alignment, in face sizes. */
export function getOffsetError(
  template: Template,
  face: Face,
  line: Line,
): number {
  const shiftX = face.centerX - template.face.centerX;
  const errorX = Math.min(
    Math.abs(line.left - template.line.left - shiftX),
    Math.abs(line.centerX - template.line.centerX - shiftX),
    Math.abs(line.right - template.line.right - shiftX),
  );
  const errorY = line.centerY - predictNameY(template, face);
  return Math.hypot(errorX, errorY) / template.face.size;
}

/** Rates from 0 to 1 whether `line` has the font size and block index of `reference`. */
export function getStyleSimilarity(
  reference: Pick<Line, 'fontSize' | 'blockIndex'>,
  line: Line,
): number {
  return (
    getFontSimilarity(reference.fontSize, line.fontSize) *
    (reference.blockIndex === line.blockIndex ? 1 : OTHER_BLOCK_INDEX_FACTOR)
  );
}

function scoreMatch(template: Template, face: Face, line: Line): number {
  const error = getOffsetError(template, face, line);
  if (error > MAX_OFFSET_ERROR) {
    return 0;
  }
  // The square root lets position outweigh the form of an unusual name.
  return (
    (getStyleSimilarity(template.line, line) * Math.sqrt(line.nameScore)) /
    (1 + (error / OFFSET_SCALE) ** 2)
  );
}

export interface ScoredPair extends Pair {
  score: number;
}

/** Takes pairs from the highest score down, using each face and line once. */
export function selectBestPairs(pairs: readonly ScoredPair[]): ScoredPair[] {
  const used = new Set<Face | Line>();
  return [...pairs]
    .sort((a, b) => b.score - a.score)
    .filter(({ face, line }) => {
      const isFree = !used.has(face) && !used.has(line);
      if (isFree) {
        used.add(face).add(line);
      }
      return isFree;
    });
}

/** Pairs each face with the line that fits `template`, if there is one. */
export function applyTemplate(
  template: Template,
  faces: readonly Face[],
  lines: readonly Line[],
): ScoredPair[] {
  const radius = MAX_OFFSET_ERROR * template.face.size;
  const matches: ScoredPair[] = [];
  for (const face of faces) {
    for (const line of findNearY(lines, predictNameY(template, face), radius)) {
      const score = scoreMatch(template, face, line);
      if (score >= MIN_MATCH_SCORE) {
        matches.push({ face, line, score });
      }
    }
  }
  return selectBestPairs(matches);
}

/** Lists the most plausible names of `face`: in its row at any distance, or near it. */
export function proposeTemplates(
  face: Face,
  lines: readonly Line[],
): Template[] {
  const maxDistance = MAX_CAPTION_DISTANCE * face.size;
  const templates = findNearY(lines, face.centerY, maxDistance)
    .filter(
      line =>
        getVerticalGap(face, line) <= MAX_ROW_GAP * face.size ||
        getHorizontalGap(face, line) <= maxDistance,
    )
    .map(line => ({ face, line }));
  return sortByScore(templates, template => scoreEntries([template])).slice(
    0,
    SEED_LINE_COUNT,
  );
}

/** Returns the `count` templates that repeat best, each for a different set of lines. */
export function findTemplates(
  faces: readonly Face[],
  lines: readonly Line[],
  count: number,
): Template[] {
  const testFaces = sampleEvenly(faces, TEST_FACE_COUNT);
  const trials = sampleEvenly(testFaces, SEED_FACE_COUNT)
    .flatMap(face => proposeTemplates(face, lines))
    .map(template => ({
      template,
      pairs: applyTemplate(template, testFaces, lines),
    }));
  const rankedTrials = sortByScore(
    trials,
    ({ pairs }) => scoreEntries(pairs) * getMean(pairs.map(pair => pair.score)),
  );
  const selected: typeof trials = [];
  for (const trial of rankedTrials) {
    const { face, line } = trial.template;
    const isCovered = selected.some(({ pairs }) =>
      pairs.some(pair => pair.face === face && pair.line === line),
    );
    if (!isCovered && selected.length < count) {
      selected.push(trial);
    }
  }
  return selected.map(trial => trial.template);
}
