import { suggestRosterRows } from '../../src/domain/roster';
import { compareRows, type RowComparison } from './metrics';
import { addNoise } from './noise';
import { Random } from './random';
import type { AnnotatedRoster, LayoutSamples } from './types';

const NOISY_RUN_COUNT = 40;

export interface LayoutResult {
  name: string;
  clean: RowComparison[];
  noisy: RowComparison[];
}

function evaluateRoster({
  expected,
  ...input
}: AnnotatedRoster): RowComparison {
  return compareRows(suggestRosterRows(input), expected);
}

/** Evaluates each roster as it is, and seeded noisy copies of the rosters in turn. */
export function evaluateLayout({ name, rosters }: LayoutSamples): LayoutResult {
  const random = new Random(name);
  return {
    name,
    clean: rosters.map(evaluateRoster),
    noisy: Array.from({ length: NOISY_RUN_COUNT }, (_, index) =>
      evaluateRoster(addNoise(rosters[index % rosters.length]!, random)),
    ),
  };
}
