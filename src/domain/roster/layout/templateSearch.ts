import { getMean, sampleEvenly, sortByScore } from '../statistics';
import type { Face, Line, Pair } from '../types';
import { findNearY, getHorizontalGap, getVerticalGap } from './regions';
import { createPairedEntry, getProximity, scoreEntries } from './scoring';
import { applyTemplate, type Template } from './templates';

// Sample sizes, which bound the work on a long roster.
const SEED_FACE_COUNT = 5;
const SEED_LINE_COUNT = 6;
const TEST_FACE_COUNT = 12;
const MAX_TEMPLATE_COUNT = 3;
/** A template below this share of the best score is not worth a full reading. */
const RUNNER_UP_SCORE_RATIO = 0.55;

// In face sizes.
const MAX_CAPTION_DISTANCE = 4;
const MAX_ROW_GAP = 0.5;

/** A template that matches only once needs at least this proximity. */
const MIN_SINGLE_PROXIMITY = 0.3;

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
