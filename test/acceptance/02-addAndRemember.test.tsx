import { screen } from '@testing-library/react-native';
import { answerCard, pressInStepFooter } from '../practice';
import { press, renderApp, restartApp, typeText } from '../renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await press('Add');
  await press(/^Add manually/);
  await typeText('Name', 'Ana');
  await press('Save');
  await press('Practice');
});

test('a person added manually is due at once', () => {
  expect(screen.getByText('1 due')).toBeVisible();
});

test('Got it puts her in box 2, due in 3 days, also after a restart', async () => {
  await press('Start session');
  await answerCard('Got it');
  await pressInStepFooter('Done');
  await restartApp(services);
  expect(screen.getByLabelText('Box 2, Slipping: 1 person')).toBeVisible();
  expect(
    screen.getByText('All caught up; next due in 3 days, 14 Jan'),
  ).toBeVisible();
});
