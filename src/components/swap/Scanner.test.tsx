import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, press, renderApp } from '../../../test/renderApp';
import { OFFSITE, openScanner, scanCode } from '../../../test/swap';
import {
  encodeCardPayload,
  encodeEventPayload,
  REPEAT_TIMEOUT_MS,
} from '../../domain/qr';

const MEI_CARD = encodeCardPayload({ name: 'Mei Lin', note: '' });

async function renderScanner(permissionAnswer = 'granted') {
  const services = await renderApp();
  services.qrScanner.permission.answer = permissionAnswer;
  await openScanner();
  return services;
}

function getScanner() {
  return screen.getByTestId('scanner', { includeHiddenElements: true });
}

async function enterForeground(services) {
  services.appLifecycle.enterForeground();
  await flushUpdates();
}

test.each([
  ['https://example.com', 'Not a card from this app'],
  ['{"t":"card","v":2}', 'Update Namewell to read this code'],
])('scanning %s shows "%s"', async (text, message) => {
  await renderScanner();
  await scanCode(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each(['Save', 'Cancel'])(
  'a card that stays in view does not reopen after %s',
  async buttonLabel => {
    const services = await renderScanner();
    await scanCode(MEI_CARD);
    services.clock.setNow(new Date(2027, 0, 11, 9, 5));
    await press(buttonLabel);
    await scanCode(MEI_CARD);
    expect(getScanner()).toBeVisible();
  },
);

test('a cancelled card opens again after it has been out of view', async () => {
  const { clock } = await renderScanner();
  await scanCode(MEI_CARD);
  await press('Cancel');
  clock.setNow(new Date(clock.getNow().getTime() + REPEAT_TIMEOUT_MS));
  await scanCode(MEI_CARD);
  expect(screen.getByText('Mei Lin')).toBeVisible();
});

test("the next person's card opens right after Save", async () => {
  await renderScanner();
  await scanCode(MEI_CARD);
  await press('Save');
  await scanCode(encodeCardPayload({ name: 'Omar', note: '' }));
  expect(screen.getByText('Omar')).toBeVisible();
});

test('a second card in the same frame does not replace the first', async () => {
  await renderScanner();
  const scanner = getScanner();
  fireEvent(scanner, 'scan', MEI_CARD);
  fireEvent(scanner, 'scan', encodeCardPayload({ name: 'Omar', note: '' }));
  await flushUpdates();
  expect(screen.getByText('Mei Lin')).toBeVisible();
});

test('the camera pauses while the screen is unfocused', async () => {
  await renderScanner();
  await scanCode(MEI_CARD);
  expect(getScanner().props.isActive).toBe(false);
});

test('an event code joins the event without leaving the swap screen', async () => {
  await renderScanner();
  await scanCode(encodeEventPayload(OFFSITE));
  await press('Join');
  expect(
    screen.getByLabelText('Offsite, People you scan are saved here'),
  ).toBeVisible();
  expect(getScanner().props.isActive).toBe(true);
});

test('the torch button turns the torch on', async () => {
  await renderScanner();
  fireEvent(getScanner(), 'start', { hasTorch: true });
  await press('Turn torch on');
  expect(getScanner().props.isTorchOn).toBe(true);
});

test('a camera without a torch has no torch button', async () => {
  await renderScanner();
  fireEvent(getScanner(), 'start', { hasTorch: false });
  expect(screen.queryByLabelText('Turn torch on')).toBeNull();
});

test('a missing camera is explained', async () => {
  await renderScanner();
  fireEvent(getScanner(), 'unavailable');
  expect(screen.getByText('No camera is available')).toBeVisible();
});

test('a refusal offers Settings', async () => {
  const services = await renderScanner('denied');
  await press('Open Settings');
  expect(services.device.openSettings).toHaveBeenCalled();
});

test('the camera starts on returning from Settings with access', async () => {
  const services = await renderScanner('denied');
  services.qrScanner.permission.status = 'granted';
  await enterForeground(services);
  expect(getScanner()).toBeVisible();
});

test('a refusal that later reads as undetermined is not asked again', async () => {
  const services = await renderScanner('denied');
  Object.assign(services.qrScanner.permission, {
    status: 'undetermined',
    answer: 'granted',
  });
  await enterForeground(services);
  expect(screen.getByText('Camera access is off')).toBeVisible();
});
