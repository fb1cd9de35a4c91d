import { screen } from '@testing-library/react-native';
import { press, renderApp, restartApp, typeText } from '../renderApp';
import {
  getDisplayedPayload,
  openEvents,
  openScanner,
  scanCode,
} from '../swap';

async function showCardOnPhoneA() {
  await renderApp();
  await press('You');
  await press('Create my card');
  await typeText('Name', 'Mei Lin');
  await press('Save');
  await press('Show QR card');
  const payload = getDisplayedPayload();
  screen.unmount();
  return payload;
}

test('a card scanned while Offsite is active is saved under People → Events → Offsite', async () => {
  const payload = await showCardOnPhoneA();

  const phoneB = await renderApp();
  await openEvents();
  await press('Create event');
  await typeText('Event name', 'Offsite');
  await press('Create');
  await restartApp(phoneB);
  await openScanner();
  await scanCode(payload);
  await press('Save');

  await restartApp(phoneB);
  await openEvents();
  await press(/^Offsite, .*1 person/);
  expect(screen.getByText('Mei Lin')).toBeVisible();
});
