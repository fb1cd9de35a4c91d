import { joinHanCharacters } from '../text/parseName';
import { isControlLabel } from '../text/words';
import type { Line } from '../types';
import { findAdjacentCell } from './columns';

/** A word, a number, an acronym or two Chinese characters; misread icons have none. */
const NOTE_CONTENT =
  /[A-Za-z\d\u00c0-\u1fff]{3}|\b[A-Z]{2}\b|[\u3040-\ud7af] ?[\u3040-\ud7af]/;

function isNoteText(text: string): boolean {
  return NOTE_CONTENT.test(text) && !isControlLabel(text);
}

/**
 * Returns the subtitle of the name on the lines `parts`: the `detail` on its
 * own line, else the line below it, the line above it or the next table cell.
 */
export function findNote(
  detail: string,
  parts: Line[],
  lines: readonly Line[],
  nameLines: ReadonlySet<Line>,
): string | undefined {
  if (isNoteText(detail)) {
    return joinHanCharacters(detail);
  }
  const isNote = (line: Line | null | undefined): line is Line =>
    !!line && !nameLines.has(line) && isNoteText(line.text);
  const note =
    parts.map(part => part.nextInBlock).find(isNote) ??
    parts.map(part => part.previousInBlock).find(isNote) ??
    parts.map(part => findAdjacentCell(part, lines, 'right')).find(isNote);
  return note && joinHanCharacters(note.text);
}
