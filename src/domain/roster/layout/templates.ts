import { getMean, sampleEvenly, sortByScore } from '../statistics';
import type { Face, Line, Pair } from '../types';
import { findNearY, getHorizontalGap, getVerticalGap } from './regions';
import { createPairedEntry, getProximity, scoreEntries } from './scoring';
import { getStyleSimilarity } from './style';

/** One face and its name, as the pattern for all the others. */
export type Template = Pair;

// Sample sizes, which bound the work on a long roster.
const SEED_FACE_COUNT = 5;
const SEED_LINE_COUNT = 6;
const TEST_FACE_COUNT = 12;
const MAX_TEMPLATE_COUNT = 3;
const RUNNER_UP_SCORE_RATIO = 0.55;

// Distances in face sizes.
const MAX_CAPTION_DISTANCE = 4;
const MAX_ROW_GAP = 0.5;
const OFFSET_SCALE = 0.5;
const MAX_OFFSET_ERROR = 1;

/** A template that matches once is believed only this close to its face. */
const MIN_SINGLE_PROXIMITY = 0.3;
const MIN_MATCH_SCORE = 0.2;

/** Tests whether the name is above or below its face, rather than beside it. */
export function isCaption({ face, line }: Template): boolean {
  const minGap = line.left < face.right ? 0 : face.size / 4;
  return getVerticalGap(face, line) > minGap;
}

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

/** Converts an offset error to a factor from 0 to 1. */
export function getFit(offsetError: number): number {
  return 1 / (1 + (offsetError / OFFSET_SCALE) ** 2);
}

function scoreMatch(template: Template, face: Face, line: Line): number {
  const error = getOffsetError(template, face, line);
  if (error > MAX_OFFSET_ERROR) {
    return 0;
  }
  // The square root lets position outweigh the form of an unusual name.
  return (
    getStyleSimilarity(template.line, line) *
    Math.sqrt(line.nameScore) *
    getFit(error)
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
function proposeTemplates(face: Face, lines: readonly Line[]): Template[] {
  const maxDistance = MAX_CAPTION_DISTANCE * face.size;
  const templates = findNearY(lines, face.centerY, maxDistance)
    .filter(
      line =>
        getVerticalGap(face, line) <= MAX_ROW_GAP * face.size ||
        getHorizontalGap(face, line) <= maxDistance,
    )
    .map(line => ({ face, line }));
  return sortByScore(templates, template =>
    scoreEntries([createPairedEntry(template)]),
  ).slice(0, SEED_LINE_COUNT);
}

interface Trial {
  template: Template;
  pairs: Pair[];
  score: number;
}

function tryTemplate(
  template: Template,
  faces: readonly Face[],
  lines: readonly Line[],
): Trial {
  const pairs = applyTemplate(template, faces, lines);
  const isPlausible =
    pairs.length > 1 || getProximity(template) >= MIN_SINGLE_PROXIMITY;
  const score =
    scoreEntries(pairs.map(pair => createPairedEntry(pair))) *
    getMean(pairs.map(pair => pair.score));
  return { template, pairs, score: isPlausible ? score : 0 };
}

/** Returns the templates that repeat best, each for a different set of lines. */
export function findTemplates(
  faces: readonly Face[],
  lines: readonly Line[],
): Template[] {
  const testFaces = sampleEvenly(faces, TEST_FACE_COUNT);
  const trials = sampleEvenly(testFaces, SEED_FACE_COUNT)
    .flatMap(face => proposeTemplates(face, lines))
    .map(template => tryTemplate(template, testFaces, lines))
    .sort((a, b) => b.score - a.score);
  const minScore = RUNNER_UP_SCORE_RATIO * (trials[0]?.score ?? 0);
  const selected: Trial[] = [];
  for (const trial of trials.filter(({ score }) => score > minScore)) {
    const { face, line } = trial.template;
    const isCovered = selected.some(({ pairs }) =>
      pairs.some(pair => pair.face === face && pair.line === line),
    );
    if (!isCovered) {
      selected.push(trial);
    }
  }
  return selected.slice(0, MAX_TEMPLATE_COUNT).map(trial => trial.template);
}
