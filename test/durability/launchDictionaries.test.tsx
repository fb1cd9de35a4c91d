import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import fixture from '../fixtures/format1.json';
import { launchApp, press } from '../renderApp';

jest.mock('pinyin-pro', () => {
  throw new Error('pinyin-pro was loaded.');
});
jest.mock('opencc-js/t2cn', () => {
  throw new Error('opencc-js was loaded.');
});

test('a stored Chinese name is listed without loading a dictionary', async () => {
  const services = createFakeServices();
  Object.entries(fixture.rows).forEach(([key, value]) =>
    services.keyValueStore.rows.set(key, JSON.stringify(value)),
  );
  await launchApp(services);
  await press('人物');
  expect(screen.getByText('王芳')).toBeVisible();
});
