import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

function listPlaceholders(catalog, prefix = '') {
  return Object.entries(catalog)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? (value.match(/{{\w+}}/g) ?? []).map(name => prefix + key + name)
        : listPlaceholders(value, `${prefix}${key}.`),
    )
    .sort();
}

test.each([
  ['zh-Hans', zhHans],
  ['zh-Hant', zhHant],
])('%s uses the same placeholders as English', (_, catalog) => {
  expect(listPlaceholders(catalog)).toEqual(listPlaceholders(en));
});
