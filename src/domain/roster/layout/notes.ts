import { joinHanCharacters } from '../text/parseName';
import { isControlLabel } from '../text/words';
import type { Line } from '../types';
import { findAdjacentCell } from './columns';

/**
 * Returns the subtitle of the name on the lines `parts`: the line below it,
 * else the line above it, else the next table cell. Returns '' if there is none.
 */
export function findNote(
  parts: Line[],
  lines: readonly Line[],
  nameLines: ReadonlySet<Line>,
): string {
  const isNote = (line: Line | null | undefined): line is Line =>
    !!line && !nameLines.has(line) && !isControlLabel(line.text);
  const stacked = [
    ...parts.map(part => part.nextInBlock),
    ...parts.map(part => part.previousInBlock),
  ].find(isNote);
  const note =
    stacked ??
    parts.map(part => findAdjacentCell(part, lines, 'right')).find(isNote);
  return joinHanCharacters(note?.text ?? '');
}
