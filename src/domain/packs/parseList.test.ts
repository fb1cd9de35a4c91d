import fc from 'fast-check';
import Papa from 'papaparse';
import { MAX_LIST_LENGTH, parseList } from './parseList';

const CAPITALS = [
  ['France', 'Paris'],
  ['Peru', 'Lima'],
];

function parseRecords(text) {
  return parseList(text).tables[0].records;
}

function parseCells(text) {
  return parseRecords(text).map(record => record.cells);
}

test.each([
  ['tabs', 'France\tParis\nPeru\tLima'],
  ['commas', 'France, Paris\nPeru,Lima'],
  ['semicolons', 'France;Paris\nPeru ; Lima'],
  ['dashes', 'France - Paris\nPeru – Lima'],
  ['colons', 'France: Paris\nPeru：Lima'],
  ['bars', 'France | Paris\nPeru|"Lima"'],
  ['full-width commas', 'France，Paris\nPeru，\u3000Lima'],
  ['commas of both widths', 'France，Paris\nPeru,Lima'],
  ['full-width semicolons', 'France；Paris\nPeru；Lima'],
  ['a byte order mark', '\ufeff"France",Paris\nPeru,Lima'],
  ['CRLF', 'France,Paris\r\nPeru,Lima\r\n'],
  ['CR', 'France,Paris\rPeru,Lima'],
  ['empty rows', '\nFrance,Paris\n \n,,\nPeru,Lima\n\n'],
  ['trailing separators', 'France,Paris,\nPeru,Lima,,'],
  ['empty columns', '\tFrance\t\tParis\n\tPeru\t\tLima'],
  ['a tab indent', '\tFrance,Paris\n\tPeru,Lima'],
  ['spaces around quotes', ' "France" , "Paris"\n"Peru", "Lima" '],
  ['invisible padding', '\u200bFrance,\u00a0Paris\nPeru,Lima\u200b'],
])('a list with %s gives clean pairs', (_, text) => {
  expect(parseCells(text)).toEqual(CAPITALS);
});

test.each([
  ['USA\tWashington, D.C.', ['USA', 'Washington, D.C.']],
  ['big, large;grande', ['big, large', 'grande']],
  ['USA, "Washington, D.C."', ['USA', 'Washington, D.C.']],
  ['USA, “Washington, D.C.”', ['USA', 'Washington, D.C.']],
  ['"He said, ""hi""",greeting', ['He said, "hi"', 'greeting']],
  ['"Hello" in French\tBonjour', ['"Hello" in French', 'Bonjour']],
  ['“Hello”,Bonjour', ['“Hello”', 'Bonjour']],
  ['12" ruler,30 cm', ['12" ruler', '30 cm']],
  ['Guinea-Bissau,12:30', ['Guinea-Bissau', '12:30']],
  ['007,=1+1', ['007', '=1+1']],
  ['apple，苹果、苹果树', ['apple', '苹果、苹果树']],
])('the punctuation inside the cells of %s is kept', (text, expected) => {
  expect(parseCells(text)).toEqual([expected]);
});

test.each([
  ['follow up 後續 追蹤', ['follow up', '後續 追蹤']],
  ['尾牙\u3000year-end party', ['尾牙', 'year-end party']],
  ['1. 加班 overtime', ['1. 加班', 'overtime']],
  ['deadline (n.) 截止日期', ['deadline (n.)', '截止日期']],
])('%s is split at the space between its scripts', (text, expected) => {
  expect(parseCells(text)).toEqual([expected]);
});

test('a comma wins over a space between scripts', () => {
  expect(parseCells('卡拉 OK,karaoke')).toEqual([['卡拉 OK', 'karaoke']]);
});

test('tabs win when commas are on more lines', () => {
  expect(parseList('a, b\t\nc, d\te').tables[0].separator).toBe('tab');
});

test('one tab does not split a comma-separated list', () => {
  expect(parseList('a\tb,c\nd,e\nf,g').tables[0].separator).toBe('comma');
});

test('each separator that could apply is offered', () => {
  const { tables } = parseList('cat,gato;minino');
  expect(tables.map(table => table.separator)).toEqual(['semicolon', 'comma']);
});

test('line numbers count empty lines and the lines of a quoted cell', () => {
  expect(parseRecords('\r\nPoem,"one\r\n\r\ntwo"\r\nPeru,Lima')).toMatchObject([
    { firstLine: 2, lastLine: 4, cells: ['Poem', 'one\n\ntwo'] },
    { firstLine: 5, lastLine: 5 },
  ]);
});

test.each([
  ['no later quote', '"France,Paris\nPeru,Lima'],
  ['a later quoted cell', '"France,Paris\n"Peru",Lima'],
  ['a later inch mark', '"France,Paris\nFoot,12"'],
  ['a later inch mark between tabs', 'France\t"Paris\nFoot\t12"'],
])('a stray quote with %s absorbs no other line', (_, text) => {
  expect(parseRecords(text)).toMatchObject([
    { lastLine: 1, hasStrayQuote: true },
    { firstLine: 2, hasStrayQuote: false },
  ]);
});

test('a line with more than 200 quotes is marked and read literally', () => {
  const [record] = parseRecords('"a",'.repeat(101));
  expect(record).toMatchObject({
    cells: Array(101).fill('"a"'),
    hasStrayQuote: true,
  });
});

test('a multi-line cell is read when many quoted cells follow it', () => {
  const text = `Poem,"one\ntwo"\n${'"a","b","c"\n'.repeat(50)}`;
  expect(parseCells(text)[0]).toEqual(['Poem', 'one\ntwo']);
});

test.each([
  ['empty', ' \n'],
  ['noSeparator', 'France Paris\nPeru Lima'],
  ['tooLong', 'a,b'.padEnd(MAX_LIST_LENGTH + 1)],
])('the error %s is reported', (type, text) => {
  expect(parseList(text).error).toEqual({ type });
});

test('300 rows are accepted', () => {
  expect(parseRecords('a,b\n\n'.repeat(300))).toHaveLength(300);
});

test('301 rows are refused with the line at which to split', () => {
  expect(parseList('a,b\n\n'.repeat(301)).error).toEqual({
    type: 'tooManyRows',
    firstExcessLine: 601,
  });
});

test('any table written by a CSV library is read back unchanged', () => {
  const cell = fc
    .string({ unit: fc.constantFrom(...'ab王 ,;"\n'), maxLength: 8 })
    .map(text => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell), { minLength: 1 }),
      fc.constantFrom(['tab', '\t'], ['comma', ','], ['semicolon', ';']),
      (rows, [separator, delimiter]) => {
        const { tables } = parseList(Papa.unparse(rows, { delimiter }));
        const table = tables.find(option => option.separator === separator);
        expect(table.records.map(record => record.cells)).toEqual(rows);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('every letter of any text is in the record for its line', () => {
  const listLetters = text => text.replace(/[^ab]/g, '');
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'ab ,，;\t"“”\n'), maxLength: 40 }),
      suffix => {
        const lines = `a,b\n${suffix}`.split('\n');
        const records = parseRecords(lines.join('\n'));
        const recordLetters = records.map(({ cells }) =>
          listLetters(cells.join('')),
        );
        expect(recordLetters.join('')).toBe(listLetters(lines.join('')));
        expect(recordLetters).toEqual(
          records.map(({ firstLine, lastLine }) =>
            listLetters(lines.slice(firstLine - 1, lastLine).join('')),
          ),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
