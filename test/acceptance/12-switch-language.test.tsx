import { screen } from '@testing-library/react-native';
import { press, renderApp, restartApp } from '../renderApp';

async function switchToTraditionalChinese() {
  await press('You');
  await press('Language, English');
  await press('繁體中文');
  await press('關閉');
}

test('Traditional Chinese relabels every tab without a restart', async () => {
  await renderApp();
  await press('Practice');
  await press('Packs');

  await switchToTraditionalChinese();

  for (const title of ['練習', '人物', '卡包', '我']) {
    await press(title);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryAllByText(/^[A-Za-z]+( [A-Za-z]+)*\.?$/)).toEqual([]);
  }
});

test('the language survives a restart', async () => {
  const services = await renderApp();
  await switchToTraditionalChinese();

  await restartApp(services);

  expect(screen.getByRole('heading', { name: '人物' })).toBeOnTheScreen();
});
