import { readFile } from 'node:fs/promises';
import { openApp, press, reloadApp, waitForText } from './browser';

test('the export file lists every person in the chosen language', async () => {
  const page = await openApp({ sampleCount: 12 });
  await press(page, 'You');
  await press(page, 'Language, English');
  await press(page, '简体中文');
  await press(page, '关闭');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, '导出文本'),
  ]);

  const text = await readFile(await download.path(), 'utf8');
  expect(text.match(/^姓名：/gm)).toHaveLength(12);
});

test('deleted data stays deleted after a reload', async () => {
  const page = await openApp({ sampleCount: 12 });
  await press(page, 'You');
  await press(page, 'About privacy');
  await press(page, 'Delete all data');
  await press(page, 'Delete everything');
  await waitForText(page, 'All data deleted');

  await reloadApp(page);
  await press(page, 'Continue');
  await press(page, 'Get started');

  await waitForText(page, 'No people yet');
  expect(
    await page.evaluate(() => window.preview.services.photoStore.listPhotos()),
  ).toEqual([]);
});
