import { screen } from '@testing-library/react-native';
import { readStoredPeople, readStoredTables } from '../../../test/context';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { OFFSITE, openEvents, scanCode } from '../../../test/swap';
import { encodeCardPayload, encodeEventPayload } from '../../domain/qr';

async function openJoinEvent() {
  const services = await renderApp();
  await openEvents();
  await press('Join event');
  return services;
}

async function joinByCode(text) {
  await press('Type code');
  await typeText('Event code', text);
  await press('Join');
}

test('a typed code joins "Event CODE", dated today', async () => {
  const services = await openJoinEvent();
  await joinByCode(' ｋ7q2-m9xa');
  expect([...(await readStoredTables(services)).events.values()]).toMatchObject(
    [
      {
        code: 'K7Q2M9XA',
        name: 'Event K7Q2M9XA',
        date: '2027-01-11',
        isProvisional: true,
      },
    ],
  );
});

test.each([
  ['K7Q2', 'A code has 8 letters and digits'],
  ['K7O2M9XA', 'Codes never contain 0, O, 1 or I'],
])('typing %s shows "%s"', async (text, message) => {
  await openJoinEvent();
  await joinByCode(text);
  expect(screen.getByText(message)).toBeVisible();
});

test('joining a scanned event opens it', async () => {
  await openJoinEvent();
  await scanCode(encodeEventPayload(OFFSITE));
  await press('Join');
  expect(screen.getByLabelText('Event code, K7Q2 M9XA')).toBeVisible();
});

test("a person's card works in the event scanner", async () => {
  const services = await openJoinEvent();
  await scanCode(encodeCardPayload({ name: 'Mei Lin', note: '' }));
  await press('Save');
  expect(await readStoredPeople(services)).toMatchObject([{ name: 'Mei Lin' }]);
});

test('an event joined by typed code shows the code but offers no QR code', async () => {
  await openJoinEvent();
  await joinByCode('K7Q2M9XA');
  expect(screen.getByText('K7Q2 M9XA')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Event code/ })).toBeNull();
});
