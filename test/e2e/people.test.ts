import { getControl, openApp, press, typeText } from './browser';

test('a search from far down a long list shows its best match first', async () => {
  const page = await openApp({ sampleCount: 120 });
  await press(page, 'People');
  await getControl(page, /^Aisha Demir/).hover();
  await page.mouse.wheel(0, 6000);
  await page
    .getByText(/^(Rafael|Ravi|Priya|Omar|Noor) /)
    .first()
    .waitFor();

  // "li" also starts the surname Lindqvist and the word Lisbon in notes.
  await typeText(page, 'Search people', 'li');

  const bestMatch = getControl(page, /^李浩然/);
  await bestMatch.waitFor();
  const { y } = await bestMatch.boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(page.viewportSize().height / 3);
});
