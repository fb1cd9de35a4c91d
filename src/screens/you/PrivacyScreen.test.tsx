import { act, screen } from '@testing-library/react-native';
import {
  createPhotoUri,
  readStoredPeople,
  seedPerson,
} from '../../../test/context';
import { enableReminder, waitForReminderSync } from '../../../test/reminders';
import { press, pressInDialog, renderApp } from '../../../test/renderApp';

async function openPrivacy() {
  const services = await renderApp(async context => {
    const photoUri = createPhotoUri(context);
    await seedPerson(context, { name: 'Ana', photoUri });
    await enableReminder(context);
  });
  await press('You');
  await press('About privacy');
  return services;
}

async function confirmDeletion() {
  await press('Delete all data');
  await pressInDialog('Delete everything');
}

test('shows the app version', async () => {
  await openPrivacy();
  expect(screen.getByText('Namewell 1.2.3')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('deletes nothing when cancelled', async () => {
    const services = await openPrivacy();
    await press('Delete all data');
    await pressInDialog('Cancel');
    expect(await readStoredPeople(services)).toHaveLength(1);
  });

  test('removes every record and photo', async () => {
    const { keyValueStore, photoStore } = await openPrivacy();
    await confirmDeletion();
    await act(waitForReminderSync);
    expect([...keyValueStore.rows, ...photoStore.photos]).toEqual([]);
  });

  test('returns to onboarding', async () => {
    await openPrivacy();
    await confirmDeletion();
    expect(screen.getByText('Remember everyone you meet')).toBeOnTheScreen();
  });

  test('cancels every reminder', async () => {
    const { reminders } = await openPrivacy();
    expect(reminders.listPending()).toHaveLength(30);
    await confirmDeletion();
    await act(waitForReminderSync);
    expect(reminders.listPending()).toEqual([]);
  });

  test('empties the statistics queue', async () => {
    const { stats } = await openPrivacy();
    stats.recordEvent('card_rated');
    await confirmDeletion();
    expect(stats.getQueuedEvents()).toEqual([]);
  });

  test('reports a failure and keeps the data', async () => {
    const services = await openPrivacy();
    services.keyValueStore.failNextWrite();
    await confirmDeletion();
    expect(screen.getByText("Couldn't delete, try again")).toBeOnTheScreen();
    expect(await readStoredPeople(services)).toHaveLength(1);
  });
});
