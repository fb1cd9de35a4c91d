import { suggestRosterRows } from '../../src/domain/roster';
import { DEVELOPMENT_FAMILIES } from './layouts/developmentFamilies';
import { VALIDATION_FAMILIES } from './layouts/validationFamilies';
import { compareRows, computeF1 } from './metrics';
import { addNoise } from './noise';
import { Random } from './random';
import { generateSamples } from './samples';

const rosters = generateSamples(
  { ...DEVELOPMENT_FAMILIES, ...VALIDATION_FAMILIES },
  3,
).flatMap(layout => layout.rosters);

function measureF1(samples) {
  return computeF1(
    samples.map(roster =>
      compareRows(suggestRosterRows(roster), roster.expected),
    ),
  );
}

function scaleBox({ x, y, width, height }) {
  return { x: x * 4, y: y * 4, width: width * 4, height: height * 4 };
}

describe('pairing on generated layouts', () => {
  test('reaches an F1 of 0.97', () => {
    expect(measureF1(rosters)).toBeGreaterThan(0.97);
  });

  test('reaches an F1 of 0.95 with missed faces and junk lines', () => {
    const random = new Random('noise');
    expect(
      measureF1(rosters.map(roster => addNoise(roster, random))),
    ).toBeGreaterThan(0.95);
  });

  test('does not depend on the order of the lines', () => {
    for (const roster of rosters) {
      expect(
        suggestRosterRows({ ...roster, lines: [...roster.lines].reverse() }),
      ).toEqual(suggestRosterRows(roster));
    }
  });

  test('does not depend on the resolution', () => {
    for (const roster of rosters) {
      const scaled = {
        width: roster.width * 4,
        height: roster.height * 4,
        faces: roster.faces.map(scaleBox),
        lines: roster.lines.map(({ text, box }) => ({
          text,
          box: scaleBox(box),
        })),
      };
      expect(suggestRosterRows(scaled)).toEqual(suggestRosterRows(roster));
    }
  });
});

describe('F1', () => {
  const ana = { name: 'Ana', faceIndex: 0 };
  const tom = { name: 'Tom', faceIndex: 1 };

  test('counts a name with the wrong face as an error', () => {
    expect(
      computeF1([compareRows([ana, { ...tom, faceIndex: null }], [ana, tom])]),
    ).toBe(0.5);
  });

  test('counts a repeated row as an error', () => {
    expect(computeF1([compareRows([ana, ana], [ana])])).toBeCloseTo(2 / 3);
  });

  test('does not score a row without a name', () => {
    expect(computeF1([compareRows([ana, { ...tom, name: '' }], [ana])])).toBe(
      1,
    );
  });
});

test('noise keeps each remaining face with its person', () => {
  const [roster] = rosters;
  const noisy = addNoise(roster, new Random('faces'));
  const keptFaces = roster.expected.map(({ faceIndex }) =>
    noisy.faces.find(face => face === roster.faces[faceIndex]),
  );
  expect(noisy.expected.map(({ faceIndex }) => noisy.faces[faceIndex])).toEqual(
    keptFaces,
  );
});
