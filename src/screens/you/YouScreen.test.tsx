import { screen } from '@testing-library/react-native';
import { readStoredTables, seedPerson } from '../../../test/context';
import {
  flushUpdates,
  press,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { darkTheme } from '../../theme/tokens';

async function openYouTab(seed) {
  const services = await renderApp(seed);
  await press('You');
  return services;
}

function seedAna(context) {
  return seedPerson(context, { name: 'Ana' });
}

describe('settings', () => {
  test('the dark appearance applies at once', async () => {
    await openYouTab();
    await press('Appearance, System');
    await press('Dark');
    expect(screen.getByText('Language')).toHaveStyle({
      color: darkTheme.colors.text,
    });
  });

  test('the appearance survives a restart', async () => {
    const services = await openYouTab();
    await press('Appearance, System');
    await press('Dark');
    await restartApp(services);
    await press('You');
    expect(screen.getByLabelText('Appearance, Dark')).toBeOnTheScreen();
  });

  test('two settings changed during a slow write are both kept', async () => {
    const services = await openYouTab();
    const releaseWrites = services.keyValueStore.blockWrites();
    await press('Anonymous stats');
    await press('Appearance, System');
    await press('Dark');
    releaseWrites();
    await flushUpdates();
    const [settings] = (await readStoredTables(services)).settings.values();
    expect(settings).toMatchObject({ statsOn: false, theme: 'dark' });
  });

  test('a failed write is reported and leaves the switch as it was', async () => {
    const services = await openYouTab();
    services.keyValueStore.failNextWrite();
    await press('Anonymous stats');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Anonymous stats')).toBeChecked();
  });
});

describe('statistics', () => {
  test('an action is queued by event name only', async () => {
    const { stats } = await openYouTab(seedAna);
    await press('Export text');
    expect(stats.getQueuedEvents()).toEqual(['text_exported']);
  });

  test('switching off empties the queue', async () => {
    const { stats } = await openYouTab(seedAna);
    await press('Export text');
    await press('Anonymous stats');
    expect(stats.getQueuedEvents()).toEqual([]);
  });

  test('nothing is queued while off, after a restart too', async () => {
    const services = await openYouTab(seedAna);
    await press('Anonymous stats');
    await restartApp(services);
    await press('You');
    await press('Export text');
    expect(services.stats.getQueuedEvents()).toEqual([]);
  });
});

describe('export', () => {
  test('an empty app has nothing to export', async () => {
    await openYouTab();
    await press('Export text');
    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });

  test('a failure is reported', async () => {
    const { fileSharer } = await openYouTab(seedAna);
    fileSharer.shareTextFile.mockRejectedValue(new Error('ENOSPC'));
    await press('Export text');
    expect(screen.getByText("Couldn't export, try again")).toBeOnTheScreen();
  });

  test('a double tap opens one share sheet', async () => {
    const { fileSharer } = await openYouTab(seedAna);
    fileSharer.shareTextFile.mockReturnValue(new Promise(() => {}));
    await press('Export text');
    await press('Export text');
    expect(fileSharer.shareTextFile).toHaveBeenCalledTimes(1);
  });
});
