import type { Rectangle } from '../geometry';
import { getBottom, getCenter } from './rectangles';

/** Sorts `faces` into rows from the top, and each row from the left. */
export function sortInReadingOrder(faces: readonly Rectangle[]): Rectangle[] {
  const rows: Rectangle[][] = [];
  let rowBottom = -Infinity;
  for (const face of [...faces].sort((a, b) => a.y - b.y)) {
    if (getCenter(face).y > rowBottom) {
      rows.push([]);
      rowBottom = getBottom(face);
    }
    rows.at(-1)?.push(face);
  }
  return rows.flatMap(row => row.sort((a, b) => a.x - b.x));
}
