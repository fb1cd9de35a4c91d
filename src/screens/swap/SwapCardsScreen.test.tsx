import { screen } from '@testing-library/react-native';
import qrEncoder from 'qrcode';
import { createPhotoUri, seedPerson } from '../../../test/context';
import {
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import { getDisplayedPayload, OFFSITE, scanCode } from '../../../test/swap';
import { encodeCardPayload } from '../../domain/qr';
import { joinEvent } from '../../usecases/events/joinEvent';
import { saveMyCard } from '../../usecases/swap/saveMyCard';

const TEXT_PAYLOAD = '{"t":"card","v":1,"n":"Mei Lin","o":"Design team"}';

async function showMyCard(seed) {
  const services = await renderApp(async context => {
    const fields = { name: 'Mei Lin', note: 'Design team' };
    await saveMyCard(context, fields, createPhotoUri(context));
    await seed?.(context);
  });
  await press('People');
  await press('Swap cards');
  return services;
}

test('the code holds only the own card, never saved people or events', async () => {
  await showMyCard(async context => {
    await seedPerson(context, { name: 'Ana' });
    await joinEvent(context, OFFSITE);
  });
  expect(JSON.parse(getDisplayedPayload())).toEqual({
    ...JSON.parse(TEXT_PAYLOAD),
    p: expect.any(String),
  });
});

test('leaving the photo out is remembered after a restart', async () => {
  const services = await showMyCard();
  await press(/^Include my photo/);
  await restartApp(services);
  await press('Swap cards');
  expect(getDisplayedPayload()).toBe(TEXT_PAYLOAD);
});

test('a photo that never fits is left out with an explanation', async () => {
  await showMyCard(({ services }) => {
    services.imageProcessor.encodeThumbnail = async () => 'A'.repeat(2048);
  });
  expect(getDisplayedPayload()).toBe(TEXT_PAYLOAD);
  expect(screen.getByText(/doesn't fit in the code/)).toBeVisible();
});

test('a missing photo file is left out with an explanation', async () => {
  await showMyCard(({ services }) => services.photoStore.photos.clear());
  expect(getDisplayedPayload()).toBe(TEXT_PAYLOAD);
  expect(screen.getByText(/photo couldn't be read/)).toBeVisible();
});

test('editing the card changes the code', async () => {
  await showMyCard();
  await press('Edit my card');
  await typeText('Name', '  林美 ');
  await press('Save');
  expect(JSON.parse(getDisplayedPayload()).n).toBe('林美');
});

test('a note of 141 characters is refused', async () => {
  await showMyCard();
  await press('Edit my card');
  await typeText('Note', '設'.repeat(141));
  await press('Save');
  expect(screen.getByText('Use 140 characters or fewer')).toBeVisible();
});

test.each(['Scan', 'Edit my card', 'Close'])(
  'the wake lock is released by %s',
  async label => {
    const { screenWakeLock } = await showMyCard();
    expect(screenWakeLock.lockCount).toBe(1);
    await press(label);
    expect(screenWakeLock.lockCount).toBe(0);
  },
);

test('showing the card does not ask for the camera', async () => {
  const services = await showMyCard();
  expect(services.qrScanner.permission.status).toBe('undetermined');
});

test('an event chosen on the screen applies to scanned cards', async () => {
  await showMyCard(context =>
    joinEvent(context, { ...OFFSITE, date: '2026-05-01' }),
  );
  await press('Scan');
  await press(/^No event/);
  await press('Offsite, 1 May 2026');
  await scanCode(encodeCardPayload({ name: 'Omar', note: '' }));
  expect(screen.getByLabelText('Event, Offsite')).toBeVisible();
});

test('another event can be joined by code without leaving the swap', async () => {
  await showMyCard(context =>
    joinEvent(context, { ...OFFSITE, date: '2026-05-01' }),
  );
  await press(/^No event/);
  await press('Join event');
  await press('Type code');
  await typeText('Event code', 'B4NDW2RK');
  await press('Join');
  expect(
    screen.getByLabelText(/^Event B4NDW2RK, People you scan/),
  ).toBeVisible();
});

test('the scanner pauses while the event sheet is open', async () => {
  await showMyCard(context => joinEvent(context, OFFSITE));
  await press('Scan');
  await press(/^Offsite, People you scan/);
  await scanCode(encodeCardPayload({ name: 'Omar', note: '' }));
  expect(screen.queryByText('Omar')).toBeNull();
});

describe('the code is not generated again', () => {
  afterEach(() => jest.restoreAllMocks());

  test('after scanning a card and switching back', async () => {
    await showMyCard();
    const createSymbol = jest.spyOn(qrEncoder, 'create');
    await press('Scan');
    await scanCode(encodeCardPayload({ name: 'Omar', note: '' }));
    await press('Save');
    await press('My card');
    expect(createSymbol).not.toHaveBeenCalled();
  });

  test('after saving an unchanged card', async () => {
    await showMyCard();
    const createSymbol = jest.spyOn(qrEncoder, 'create');
    await press('Edit my card');
    await press('Save');
    expect(createSymbol).not.toHaveBeenCalled();
  });
});
