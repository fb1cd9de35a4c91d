import {
  createPortraitFile,
  getControl,
  openApp,
  press,
  reloadApp,
  typeText,
  waitForText,
} from './browser';
import {
  captureMyCardCode,
  decodeQrImage,
  fillMyCard,
  resizeImage,
  scanImage,
} from './qrImages';

const CARD = { name: '林美玲', note: '設計團隊 · Design team' };

/** Shows a card with a photo in dark mode, at a phone's pixel density. */
async function openSender() {
  const page = await openApp({ colorScheme: 'dark', deviceScaleFactor: 3 });
  await press(page, 'Swap cards');
  await press(page, 'Create my card');
  await fillMyCard(page, {
    ...CARD,
    photoFile: await createPortraitFile(page, 'Mei Lin'),
  });
  await press(page, 'Save');
  await getControl(page, 'QR code of my card').waitFor();
  return page;
}

async function createEvent(page, name) {
  await press(page, 'Events');
  await press(page, 'Create event');
  await typeText(page, 'Event name', name);
  await press(page, 'Create');
  await getControl(page, `QR code for ${name}`).waitFor();
}

test("a screenshot of A's card is saved on B under People → Events → Offsite", async () => {
  const screenshot = await (await openSender()).screenshot();
  const receiver = await openApp();
  await createEvent(receiver, 'Offsite');
  await reloadApp(receiver);

  await press(receiver, 'Swap cards');
  await press(receiver, 'Scan');
  await scanImage(receiver, screenshot);
  await press(receiver, 'Save');
  await waitForText(receiver, `Saved ${CARD.name}`);

  await reloadApp(receiver);
  await press(receiver, 'People');
  await press(receiver, 'Events');
  await receiver.getByLabel(/^Offsite, .*1\sperson/).click();
  await waitForText(receiver, 'Add a person');
  const row = getControl(receiver, `${CARD.name}, ${CARD.note}, Box 1`);
  await row.locator('img').waitFor();
  expect(await row.innerText()).toContain(CARD.name);
});

test('a card with a photo decodes when reduced to 450 px across', async () => {
  const sender = await openSender();
  const image = await resizeImage(sender, await captureMyCardCode(sender), 450);
  const payload = await decodeQrImage(image);
  expect(JSON.parse(payload)).toEqual({
    t: 'card',
    v: 1,
    n: CARD.name,
    p: expect.stringMatching(/^\/9j\//),
    o: CARD.note,
  });
  expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(2048);
});

test("B joins A's event from a screenshot of its code", async () => {
  const organiser = await openApp();
  await createEvent(organiser, '春季團建');
  const guest = await openApp();
  await press(guest, 'Events');
  await press(guest, 'Join event');
  await scanImage(guest, await organiser.screenshot());
  await press(guest, 'Join');

  const code = await organiser
    .getByText(/^\w{4} \w{4}$/)
    .last()
    .innerText();
  await waitForText(guest, 'Add a person');
  expect(await getControl(guest, `Event code, ${code}`).isVisible()).toBe(true);
});
