import { suggestColumns } from './listColumns';
import { parseList } from './parseList';
import { reviewList } from './reviewList';

function reviewText(text, { columns, savedItems = [] } = {}) {
  const [table] = parseList(text).tables;
  return reviewList(table, columns ?? suggestColumns(table), savedItems);
}

function listProblems(text, options) {
  return reviewText(text, options).map(row => row.error ?? row.warning);
}

test.each([
  ['answerMissing', 'World capitals'],
  ['answerMissing', 'Chad,'],
  ['promptMissing', ',Paris'],
  ['promptTooLong', `${'a'.repeat(301)},b`],
  ['answerTooLong', `a,${'b'.repeat(301)}`],
])('the error %s is reported with its line', (error, line) => {
  expect(reviewText(`Peru,Lima\n\n${line}`)[1]).toMatchObject({
    firstLine: 3,
    error,
  });
});

test('limits count code points', () => {
  expect(listProblems(`${'𠮷'.repeat(300)},b`)).toEqual([undefined]);
});

test.each(['Country,Capital', 'QUESTION,ANSWER', '問題，答案'])(
  'the header %s is marked below a title',
  header => {
    expect(listProblems(`Quiz\n${header}\nPeru,Lima`)).toEqual([
      'answerMissing',
      'header',
      undefined,
    ]);
  },
);

test('a stray quote is marked', () => {
  expect(listProblems('"Peru,Lima')).toEqual(['strayQuote']);
});

test('an unquoted comma inside a cell is marked, with the text left out', () => {
  expect(reviewText('Peru,Lima\nUSA, Washington, D.C.')[1]).toMatchObject({
    warning: 'extraCells',
    unusedCells: ['D.C.'],
  });
});

test('a sparse third spreadsheet column is shown without a warning', () => {
  expect(reviewText('Peru\tLima\nChad\tN’Djamena\thard')[1]).toMatchObject({
    warning: undefined,
    unusedCells: ['hard'],
  });
});

test('the chosen columns give the prompt and answer', () => {
  const columns = { prompt: 2, answer: 1 };
  expect(reviewText('1,Peru,Lima', { columns })).toMatchObject([
    { prompt: 'Lima', answer: 'Peru', unusedCells: ['1'] },
  ]);
});

test('an item of the pack is marked despite case, width and spacing', () => {
  const savedItems = [{ prompt: 'Sri Lanka', answer: 'Colombo' }];
  expect(listProblems('sri  lanka,Ｃolombo', { savedItems })).toEqual([
    'inPack',
  ]);
});

test('only the later of two equal rows is marked', () => {
  expect(listProblems('Peru,Lima\nPeru,Lima')).toEqual([undefined, 'repeated']);
});

test('one prompt with two answers is not a duplicate', () => {
  expect(listProblems('bank,rive\nbank,banque')).toEqual([
    undefined,
    undefined,
  ]);
});
