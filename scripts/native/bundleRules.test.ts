import { listBundleErrors, MAX_BYTECODE_BYTES } from './bundleRules';

const sources = ['/index.js', '/src/i18n/index.ts'];

test('a bundle one byte below the limit passes', () => {
  expect(listBundleErrors(sources, MAX_BYTECODE_BYTES - 1)).toEqual([]);
});

test('a bundle at the limit fails', () => {
  expect(listBundleErrors(sources, MAX_BYTECODE_BYTES)).toEqual([
    expect.stringContaining('6000000 bytes'),
  ]);
});

test.each(['/dev/samples/names.ts', '/test/fakes/storage.ts'])(
  'a bundle with %s fails',
  source => {
    expect(listBundleErrors([...sources, source], 1)).toEqual([
      expect.stringContaining(source),
    ]);
  },
);

test("a library's own dev directory passes", () => {
  expect(
    listBundleErrors([...sources, '/node_modules/library/dev/index.js'], 1),
  ).toEqual([]);
});

test('a source map in another path format fails', () => {
  expect(listBundleErrors(['/home/app/index.js'], 1)).toEqual([
    expect.stringContaining('source map'),
  ]);
});
