import { parseName } from './parseName';

test.each([
  ['a list number', '12. Ana Ross', 'Ana Ross'],
  ['a bullet', '• Ana Ross', 'Ana Ross'],
  ['a Chinese list number', '3、王芳', '王芳'],
  ['a field label', 'Name: Ana Ross', 'Ana Ross'],
  ['an annotation', 'Ana Ross (Host, me)', 'Ana Ross'],
  ['a merged badge', 'Ana Ross Admin', 'Ana Ross'],
  ['pronouns', 'Ana Ross she/her', 'Ana Ross'],
  ['a credential', 'Ana Ross, Ph.D.', 'Ana Ross'],
  ['a misread icon', '@ Ana Ross', 'Ana Ross'],
  ['an emoji', 'Ana Ross 🎉', 'Ana Ross'],
  ['an ellipsis', 'Ana Rosenb...', 'Ana Rosenb'],
  ['spaces between Chinese characters', '李 晓 东', '李晓东'],
  ['a space after a compound surname', '欧阳 志明', '欧阳志明'],
])('removes %s', (_, text, expectedName) => {
  expect(parseName(text).name).toBe(expectedName);
});

test.each([
  "Jean-Luc O'Neill",
  'J. R. Smith',
  'Zoë Müller',
  '王芳 Fiona Wang',
  'Ana Guest',
])('keeps %s whole', text => {
  expect(parseName(text).name).toBe(text);
});

test.each([
  ['Ross, Ana', 'Ana Ross'],
  ['van der Berg, Mary Ann', 'Mary Ann van der Berg'],
  ['Ross, Tom, Jr.', 'Tom Ross Jr.'],
])('puts the given name of "%s" first', (text, expectedName) => {
  expect(parseName(text).name).toBe(expectedName);
});

test('inverts a two-word family name when isFamilyNameFirst is set', () => {
  expect(parseName('García López, María', true).name).toBe(
    'María García López',
  );
});

test.each([
  ['Ana Ross - Designer', 'Ana Ross', 'Designer'],
  ['Ana Ross, Northwind', 'Ana Ross', 'Northwind'],
  ['Ana Ross ana@example.org', 'Ana Ross', 'ana@example.org'],
  ['王芳 产品经理', '王芳', '产品经理'],
])('separates the detail of "%s"', (text, name, detail) => {
  expect(parseName(text)).toMatchObject({ name, detail });
});
