import { setLargeText } from './largeText';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const ALL_VARIANTS = [LARGE_PHONE, SMALL_PHONE].flatMap(viewport =>
  ['light', 'dark'].flatMap(colorScheme =>
    ['en', 'zh-Hans', 'zh-Hant'].map(language => ({
      name: `${viewport.width}-${colorScheme}-${language}`,
      viewport,
      colorScheme,
      language,
    })),
  ),
);

/** Covers each size, theme and language at least once. */
export const QUICK_VARIANTS = ALL_VARIANTS.filter(({ name }) =>
  [
    '390-light-en',
    '390-dark-zh-Hant',
    '320-dark-en',
    '320-light-zh-Hans',
  ].includes(name),
);

export const LARGE_TEXT_VARIANTS = QUICK_VARIANTS.map(variant => ({
  ...variant,
  isTextLarge: true,
}));

export async function showVariant(
  page,
  { viewport, colorScheme, language, isTextLarge },
) {
  await setLargeText(page, false);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(value => window.preview.showLanguage(value), language);
  await page.waitForTimeout(200);
  if (isTextLarge) {
    await setLargeText(page, true);
    await page.waitForTimeout(200);
  }
}
