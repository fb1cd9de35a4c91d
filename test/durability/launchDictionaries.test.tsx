import { screen } from '@testing-library/react-native';
import { createFixtureServices } from '../fixtures/createFixtureServices';
import fixture from '../fixtures/format1.json';
import { launchApp, press } from '../renderApp';

jest.mock('pinyin-pro', () => {
  throw new Error('pinyin-pro was loaded.');
});
jest.mock('opencc-js/t2cn', () => {
  throw new Error('opencc-js was loaded.');
});

test('a stored Chinese name is listed without loading a dictionary', async () => {
  await launchApp(createFixtureServices(fixture));
  await press('人物');
  expect(screen.getByText('王芳')).toBeVisible();
});
