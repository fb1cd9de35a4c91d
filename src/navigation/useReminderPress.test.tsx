import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes';
import {
  flushUpdates,
  launchApp,
  press,
  pressInDialog,
  renderApp,
  typeText,
} from '../../test/renderApp';

// Without cards the app opens on People, so only a tap can select Practice.

async function pressReminder({ reminders }) {
  act(() => reminders.pressReminder());
  await flushUpdates();
}

async function pressReminderDuringEdit() {
  const services = await renderApp();
  await press('Add');
  await press(/^Add manually/);
  await typeText('Name', 'Ana');
  await pressReminder(services);
}

function queryPracticeHeading() {
  return screen.queryByRole('heading', { name: 'Practice' });
}

test('a tap opens Practice from a stack screen', async () => {
  const services = await renderApp();
  await press('You');
  await press('About privacy');
  await pressReminder(services);
  expect(queryPracticeHeading()).toBeOnTheScreen();
});

test('a later tap opens Practice again', async () => {
  const services = await renderApp();
  await pressReminder(services);
  await press('You');
  await pressReminder(services);
  expect(queryPracticeHeading()).toBeOnTheScreen();
});

test('a tap opens Practice from a cold start', async () => {
  await renderApp(({ services }) => services.reminders.pressReminder());
  expect(queryPracticeHeading()).toBeOnTheScreen();
});

test('a tap keeps unsaved edits when the user says so', async () => {
  await pressReminderDuringEdit();
  await pressInDialog('Keep editing');
  expect(screen.getByDisplayValue('Ana')).toBeOnTheScreen();
});

test('a tap opens Practice once unsaved edits are discarded', async () => {
  await pressReminderDuringEdit();
  await pressInDialog('Discard');
  expect(queryPracticeHeading()).toBeOnTheScreen();
});

test('a tap does not skip onboarding', async () => {
  await pressReminder(await launchApp(createFakeServices()));
  expect(screen.getByLabelText('Continue')).toBeOnTheScreen();
});
