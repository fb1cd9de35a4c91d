import { suggestRosterRows } from '.';

const NAMES = ['Oksana Kowal', 'Tariq Usman', 'Maeve Hart', 'Tiago Lam'];
const TITLES = ['Sommelier', 'Land Agent', 'Stage Crew', 'Goalkeeper'];
const ROW_PITCH = 80;
const COLUMN_PITCH = 200;

function createLine(text, x, y, fontSize = 16) {
  const emWidth = /[\u3400-\u9fff]/.test(text) ? 1 : 0.52;
  const height = fontSize * (/[gjpqy\u3400-\u9fff]/.test(text) ? 0.95 : 0.74);
  return {
    text,
    box: { x, y, width: text.length * fontSize * emWidth, height },
  };
}

function createFace(x, y, size = 32) {
  return { x, y, width: size, height: size };
}

/** One line for each row of a list. */
function createColumn(texts, x, offsetY = 0, fontSize = 16) {
  return texts.map((text, index) =>
    createLine(text, x, 200 + index * ROW_PITCH + offsetY, fontSize),
  );
}

/** One line for each column of a grid. */
function createRow(texts, y, fontSize = 16) {
  return texts.map((text, index) =>
    createLine(text, 20 + index * COLUMN_PITCH, y, fontSize),
  );
}

function createListFaces(x = 20) {
  return NAMES.map((_, index) => createFace(x, 200 + index * ROW_PITCH));
}

function createGridFaces(y) {
  return [0, 1].map(index => createFace(40 + index * COLUMN_PITCH, y, 70));
}

function suggestRows(faces, ...lines) {
  return suggestRosterRows({
    width: 900,
    height: 900,
    faces,
    lines: lines.flat(),
  });
}

function suggestPairs(faces, ...lines) {
  return suggestRows(faces, ...lines).map(row => [row.name, row.faceIndex]);
}

function suggestNames(faces, ...lines) {
  return suggestRows(faces, ...lines).map(row => row.name);
}

const PAIRS = NAMES.map((name, index) => [name, index]);
const listNames = createColumn(NAMES, 80);

describe('lists', () => {
  test('pairs each face with the name beside it, not the subtitle', () => {
    expect(
      suggestPairs(
        createListFaces(),
        listNames,
        createColumn(TITLES, 80, 22, 13),
      ),
    ).toEqual(PAIRS);
  });

  test('skips a smaller title above the name', () => {
    expect(
      suggestPairs(
        createListFaces(),
        createColumn(TITLES, 80, 0, 12),
        createColumn(NAMES, 80, 18),
      ),
    ).toEqual(PAIRS);
  });

  test('pairs names with faces at the far right', () => {
    expect(suggestPairs(createListFaces(340), listNames)).toEqual(PAIRS);
  });

  test('keeps a person without a photo', () => {
    const [first, , third, fourth] = createListFaces();
    expect(suggestPairs([first, third, fourth], listNames)).toContainEqual([
      NAMES[1],
      null,
    ]);
  });

  test('finds a whole list from a single face', () => {
    expect(suggestNames(createListFaces().slice(0, 1), listNames)).toEqual(
      NAMES,
    );
  });

  test('keeps a face without a name at its position', () => {
    const [first, , third, fourth] = listNames;
    expect(suggestPairs(createListFaces(), first, third, fourth)[1]).toEqual([
      '',
      1,
    ]);
  });

  test('keeps two people with the same name', () => {
    const names = [NAMES[0], NAMES[0], NAMES[1], NAMES[2]];
    expect(suggestNames(createListFaces(), createColumn(names, 80))).toEqual(
      names,
    );
  });

  test('ignores a title that aligns with the names', () => {
    expect(
      suggestNames(
        createListFaces(),
        listNames,
        createLine('Autumn Retreat', 80, 60),
      ),
    ).toEqual(NAMES);
  });

  test('ignores the text of placeholder avatars', () => {
    const names = ['周浩然', '孙建军', '李晓东', '吴志远'];
    const avatars = createColumn(
      names.map(name => name.slice(1)),
      20,
      6,
    );
    expect(suggestNames([], avatars, createColumn(names, 80))).toEqual(names);
  });
});

describe('grids', () => {
  const faces = [...createGridFaces(200), ...createGridFaces(400)];
  const upperNames = NAMES.slice(0, 2);
  const lowerNames = NAMES.slice(2);

  test('pairs captions below the faces', () => {
    expect(
      suggestPairs(
        faces,
        createRow(upperNames, 310),
        createRow(lowerNames, 510),
      ),
    ).toEqual(PAIRS);
  });

  test('pairs captions above the faces', () => {
    expect(
      suggestPairs(
        faces,
        createRow(upperNames, 165),
        createRow(lowerNames, 365),
      ),
    ).toEqual(PAIRS);
  });

  test('joins a wrapped name', () => {
    const captions = [
      createRow(['Maximilian van', NAMES[1]], 310),
      createLine('Doorn', 20, 330),
      createRow(lowerNames, 510),
    ];
    expect(suggestNames(faces, ...captions)[0]).toBe('Maximilian van Doorn');
  });

  test('does not take a tab bar for the captions of the last row', () => {
    expect(
      suggestNames(
        faces,
        createRow(upperNames, 310),
        createRow(['Stream', 'Settings'], 520, 14),
      ),
    ).toEqual([...upperNames, '', '']);
  });

  test('does not shift the names when the top photos have scrolled away', () => {
    const visibleFaces = [...createGridFaces(100), ...createGridFaces(300)];
    expect(
      suggestRows(
        visibleFaces,
        createRow(upperNames, 10),
        createRow(lowerNames, 210),
      ).map(row => row.faceIndex),
    ).toEqual([null, null, 0, 1, 2, 3]);
  });
});

describe('tables', () => {
  const givenNames = NAMES.map(name => name.split(' ')[0]);
  const familyNames = NAMES.map(name => name.split(' ')[1]);

  test('takes the column with the name header', () => {
    const advisers = ['Laura Voss', 'Peter Imrie', 'Sian Moss', 'Paul Eze'];
    expect(
      suggestNames(
        [],
        createRow(['Adviser', 'Name'], 150),
        createColumn(advisers, 20),
        createColumn(NAMES, 220),
      ),
    ).toEqual(NAMES);
  });

  test('joins columns of given and family names', () => {
    expect(
      suggestNames(
        [],
        createColumn(givenNames, 20),
        createColumn(familyNames, 220),
      ),
    ).toEqual(NAMES);
  });

  test('orders split names by their headers', () => {
    expect(
      suggestNames(
        [],
        createRow(['Last name', 'First name'], 150),
        createColumn(familyNames, 20),
        createColumn(givenNames, 220),
      ),
    ).toEqual(NAMES);
  });
});

describe('text without photos', () => {
  test('reads only the numbered lines of a numbered list', () => {
    const items = NAMES.map((name, index) => `${index + 1}. ${name}`);
    expect(
      suggestNames([], createColumn(['Blue Harbor', ...items], 20)),
    ).toEqual(NAMES);
  });

  test('reads several columns of names', () => {
    expect(
      suggestNames(
        [],
        createRow(NAMES.slice(0, 2), 200),
        createRow(NAMES.slice(2), 240),
      ),
    ).toEqual(NAMES);
  });

  test('ignores the carrier in the status bar', () => {
    expect(
      suggestNames(
        [],
        createRow(['Vodafone UK', '76%'], 120),
        createColumn(NAMES, 20),
      ),
    ).toEqual(NAMES);
  });

  test('finds no names on a screen of controls', () => {
    expect(
      suggestRows(
        [],
        createColumn(['Settings', 'Notifications', 'Privacy', 'Sign Out'], 20),
      ),
    ).toEqual([]);
  });
});

describe('notes', () => {
  function suggestNotes(...lines) {
    return suggestRows(createListFaces(), listNames, ...lines).map(
      row => row.note,
    );
  }

  test('offers the subtitle', () => {
    expect(suggestNotes(createColumn(TITLES, 80, 22, 13))).toEqual(TITLES);
  });

  test('offers the next cell of a table', () => {
    expect(suggestNotes(createColumn(TITLES, 300))).toEqual(TITLES);
  });

  test.each(['Connect', 'online', '7 用'])('does not offer "%s"', text => {
    expect(suggestNotes(createLine(text, 80, 222, 13))[0]).toBeUndefined();
  });
});

test('pairs the one face of a profile with the largest name', () => {
  expect(
    suggestPairs(
      [createFace(150, 150, 90)],
      createLine(NAMES[0], 120, 290, 24),
      createLine('Harlow Finch', 140, 325),
    ),
  ).toEqual([PAIRS[0]]);
});

test('pairs hosts that are laid out differently from the list', () => {
  const hosts = ['Gwen Baptiste', 'Yosef Zapata'];
  const hostFaces = createGridFaces(20);
  expect(
    suggestPairs(
      [...createListFaces(), ...hostFaces],
      listNames,
      createRow(hosts, 110),
    ).slice(0, 2),
  ).toEqual([
    [hosts[0], 4],
    [hosts[1], 5],
  ]);
});

test('returns unnamed faces in reading order when there is no text', () => {
  expect(
    suggestPairs([
      createFace(200, 98),
      createFace(20, 300),
      createFace(20, 100),
    ]),
  ).toEqual([
    ['', 2],
    ['', 0],
    ['', 1],
  ]);
});
