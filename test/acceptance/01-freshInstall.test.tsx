import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import { pressInStepFooter } from '../practice';
import { launchApp, press } from '../renderApp';

beforeEach(async () => {
  await launchApp(createFakeServices());
  await press('Continue');
  await pressInStepFooter('Get started');
});

test('a fresh install has no people', () => {
  expect(screen.getByText('No people yet')).toBeVisible();
});

test('a fresh install has nothing due', async () => {
  await press('Practice');
  expect(screen.getByText('Nothing due yet')).toBeVisible();
});
