import type { Rectangle } from '../geometry';
import type { RosterInput, RosterRow } from './types';

export type { RosterInput, RosterRow } from './types';

const NAME_PATTERN = /^[\p{L}][\p{L} .'’-]+$/u;

function getDistance(face: Rectangle, box: Rectangle): number {
  return Math.hypot(box.x - face.x, box.y - face.y);
}

/** Pairs the faces and names of a list screenshot, in reading order. */
export function suggestRosterRows({ faces, lines }: RosterInput): RosterRow[] {
  const names = lines.filter(line => NAME_PATTERN.test(line.text));
  return faces
    .map((face, faceIndex) => ({ face, faceIndex }))
    .sort((a, b) => a.face.y - b.face.y)
    .map(({ face, faceIndex }) => {
      const [nearest] = [...names].sort(
        (a, b) => getDistance(face, a.box) - getDistance(face, b.box),
      );
      return { name: nearest?.text ?? '', faceIndex };
    });
}
