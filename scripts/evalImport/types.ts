import type { RosterInput, RosterRow } from '../../src/domain/roster';

/** The shape of the JSON files in a data directory. */
export interface AnnotatedRoster extends RosterInput {
  expected: RosterRow[];
}

export interface LayoutSamples {
  name: string;
  rosters: AnnotatedRoster[];
}
