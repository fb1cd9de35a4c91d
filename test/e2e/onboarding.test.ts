import { getControl, openApp, press, reloadApp, waitForText } from './browser';

test('the language chosen in onboarding survives a reload', async () => {
  const page = await openApp({ isOnboarded: false });
  await press(page, '繁體中文');
  await press(page, '繼續');
  await press(page, '開始使用');
  await waitForText(page, '還沒有人物');
  await reloadApp(page);
  expect(await getControl(page, '練習').innerText()).toContain('練習');
});
