import { resolveLanguage } from './settings';

function createLocale(languageCode, scriptCode, regionCode) {
  return { languageCode, scriptCode, regionCode };
}

test.each([
  ['zh', null, 'TW', 'zh-Hant'],
  ['zh', null, 'HK', 'zh-Hant'],
  ['zh', null, 'CN', 'zh-Hans'],
  ['zh', 'Hans', 'HK', 'zh-Hans'],
  ['zh', 'Hant', 'US', 'zh-Hant'],
  ['en', null, 'TW', 'en'],
  ['fr', null, 'FR', 'en'],
])('%s-%s-%s resolves to %s', (language, script, region, expected) => {
  expect(resolveLanguage([createLocale(language, script, region)])).toBe(
    expected,
  );
});

test('an unsupported first locale falls through to the next', () => {
  const locales = [
    createLocale('ja', null, 'JP'),
    createLocale('zh', null, 'TW'),
  ];
  expect(resolveLanguage(locales)).toBe('zh-Hant');
});
