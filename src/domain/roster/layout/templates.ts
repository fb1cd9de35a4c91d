import type { Face, Line, Pair } from '../types';
import { findNearY } from './regions';
import { getStyleSimilarity } from './style';

/** One face and its name, as the pattern for all the others. */
export type Template = Pair;

// In face sizes.
const OFFSET_SCALE = 0.5;
const MAX_OFFSET_ERROR = 1;

const MIN_MATCH_SCORE = 0.2;

/** Returns the y coordinate at which `template` expects the name of `face`. */
function predictNameY(template: Template, face: Face): number {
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

export interface Match extends Pair {
  score: number;
}

/** Takes matches from the highest score down, using each face and line once. */
function selectBestMatches(matches: Match[]): Match[] {
  const used = new Set<Face | Line>();
  return matches
    .sort((a, b) => b.score - a.score)
    .filter(({ face, line }) => {
      const isFree = !used.has(face) && !used.has(line);
      if (isFree) {
        used.add(face).add(line);
      }
      return isFree;
    });
}

interface MatchRule {
  /** The largest vertical error, in pixels. */
  radius: number;
  /** The largest offset error, in face sizes. */
  maxError: number;
  /** Returns 0 to reject the line. */
  getScore: (line: Line, error: number) => number;
}

/** Pairs each face with the best line near the position that `template` predicts. */
export function matchFaces(
  template: Template,
  faces: readonly Face[],
  lines: readonly Line[],
  { radius, maxError, getScore }: MatchRule,
): Match[] {
  const matches: Match[] = [];
  const reach = maxError * template.face.size;
  for (const face of faces) {
    const shiftX = face.centerX - template.face.centerX;
    const left = template.line.left + shiftX - reach;
    const right = template.line.right + shiftX + reach;
    for (const line of findNearY(lines, predictNameY(template, face), radius)) {
      // This comparison rejects the other columns of a grid cheaply.
      if (line.right < left || line.left > right) {
        continue;
      }
      const error = getOffsetError(template, face, line);
      const score = error <= maxError ? getScore(line, error) : 0;
      if (score > 0) {
        matches.push({ face, line, score });
      }
    }
  }
  return selectBestMatches(matches);
}

/** Pairs each face with the line that has the position and style of `template`. */
export function applyTemplate(
  template: Template,
  faces: readonly Face[],
  lines: readonly Line[],
): Match[] {
  return matchFaces(template, faces, lines, {
    radius: MAX_OFFSET_ERROR * template.face.size,
    maxError: MAX_OFFSET_ERROR,
    getScore: (line, error) => {
      // The square root lets position outweigh the form of an unusual name.
      const score =
        getStyleSimilarity(template.line, line) *
        Math.sqrt(line.nameScore) *
        getFit(error);
      return score >= MIN_MATCH_SCORE ? score : 0;
    },
  });
}
