import { i18n } from '.';
import { formatDueTime } from './dates';

const NOW = new Date(2027, 0, 11, 23, 0);

test.each([
  ['en', new Date(2027, 0, 11, 22, 0), 'now'],
  ['en', new Date(2027, 0, 11, 23, 10), 'today at 23:10'],
  ['en', new Date(2027, 0, 12, 0, 5), 'tomorrow at 00:05'],
  ['en', new Date(2027, 0, 14, 23, 0), 'in 3 days, 14\u00a0Jan'],
  ['zh-Hans', new Date(2027, 0, 14, 23, 0), '3 天后（1月14日）'],
  ['zh-Hant', new Date(2027, 0, 14, 23, 0), '3 天後（1月14日）'],
])('%s describes %s as "%s"', async (language, dueTime, expected) => {
  await i18n.changeLanguage(language);
  expect(formatDueTime(dueTime.toISOString(), NOW.toISOString())).toBe(
    expected,
  );
});
