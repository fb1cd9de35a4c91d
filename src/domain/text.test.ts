import { createTextSchema, parseTextIssue } from './text';

const schema = createTextSchema({ maxLength: 3, isRequired: true });

function getIssue(text) {
  return parseTextIssue(schema.safeParse(text).error.issues[0].message);
}

test('a single-line field collapses whitespace before it is measured', () => {
  expect(schema.parse('\u3000a \n b ')).toBe('a b');
});

test('a multi-line field keeps its line breaks', () => {
  expect(
    createTextSchema({ maxLength: 9, isMultiline: true }).parse(' a\n\nb '),
  ).toBe('a\n\nb');
});

test('the limit counts code points, not UTF-16 units', () => {
  expect(schema.parse('𠮷𠮷𠮷')).toBe('𠮷𠮷𠮷');
});

test('text past the limit reports the limit', () => {
  expect(getIssue('abcd')).toEqual({ type: 'tooLong', maxLength: 3 });
});

test('blank text does not fill a required field', () => {
  expect(getIssue(' \t')).toEqual({ type: 'required' });
});
