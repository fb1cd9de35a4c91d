import type { TextLine } from '../../src/domain/geometry';
import type { Random } from './random';
import type { AnnotatedRoster } from './types';

const MISSED_FACE_RATE = 0.15;
const JUNK_LINE_RATE = 0.15;
/** What text recognition makes of icons, logos and clothing. */
const JUNK_TEXTS =
  '©|>|...|O|Q|ill|wl|Oo|fe|ee a|Sy|AN|Wee|Ld|@)|4|= il|口|人|三 四|NIKE|Yale|Ay Ne'.split(
    '|',
  );

function createJunkLine(roster: AnnotatedRoster, random: Random): TextLine {
  const text = random.pickItem(JUNK_TEXTS);
  const height =
    random.pickItem(roster.lines).box.height * random.getFloat(0.6, 1.5);
  // Half of the junk lies on or around a photo.
  const face = random.getBoolean() ? random.pickItem(roster.faces) : undefined;
  return {
    text,
    box: {
      x: face
        ? face.x + face.width * random.getFloat(-0.3, 1)
        : random.getFloat(0, roster.width),
      y: face
        ? face.y + face.height * random.getFloat(-0.3, 1.3)
        : random.getFloat(0, roster.height),
      width: text.length * height * 0.65,
      height,
    },
  };
}

/** Removes faces and adds junk lines. A person whose face is removed is expected without one. */
export function addNoise(
  roster: AnnotatedRoster,
  random: Random,
): AnnotatedRoster {
  const keptIndexes = [...roster.faces.keys()].filter(
    () => !random.getBoolean(MISSED_FACE_RATE),
  );
  const junkLines = Array.from(
    { length: Math.ceil(roster.lines.length * JUNK_LINE_RATE) },
    () => createJunkLine(roster, random),
  );
  return {
    ...roster,
    faces: roster.faces.filter((_, index) => keptIndexes.includes(index)),
    lines: random.shuffleItems([...roster.lines, ...junkLines]),
    expected: roster.expected.map(({ name, faceIndex }) => {
      const keptIndex = keptIndexes.indexOf(faceIndex ?? -1);
      return { name, faceIndex: keptIndex === -1 ? null : keptIndex };
    }),
  };
}
