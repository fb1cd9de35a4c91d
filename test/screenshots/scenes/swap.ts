import {
  createPortraitFile,
  getControl,
  openApp,
  press,
  setConditions,
  typeText,
  waitForText,
} from '../../e2e/browser';
import {
  captureMyCardCode,
  createQrImage,
  fillMyCard,
  scanImage,
} from '../../e2e/qrImages';

const LONG_NAME =
  'Maria de los Ángeles Wolfeschlegelsteinhausen-Bergerdorff y Fernández';
const LONG_NOTE = '在台北做產品設計，週末騎車上陽明山。'.repeat(7);

async function openSwapCards(options) {
  const page = await openApp(options);
  await press(page, 'People');
  await press(page, 'Swap cards');
  return page;
}

async function scanPayload(page, fields) {
  const payload = JSON.stringify({ t: 'card', v: 1, ...fields });
  await scanImage(page, await createQrImage(payload));
}

async function saveMyCard(page) {
  await press(page, 'Save');
  await waitForText(page, 'Saved your card');
  await waitForToastToHide(page, 'Saved your card');
}

function waitForToastToHide(page, message) {
  return page.getByText(message).waitFor({ state: 'hidden' });
}

export async function captureMyCard(capture) {
  const page = await openSwapCards({ sampleCount: 8 });
  await capture(page, 'no-card');
  await press(page, 'Create my card');
  await press(page, 'Save');
  await capture(page, 'form-error');
  await fillMyCard(page, {
    name: 'Mei Lin',
    note: 'Design team',
    photoFile: await createPortraitFile(page, 'Mei Lin'),
  });
  await capture(page, 'form');
  await saveMyCard(page);
  // A wide window renders the code with enough pixels per module to decode.
  await page.setViewportSize({ width: 512, height: 844 });
  const codeImage = await captureMyCardCode(page);
  await capture(page, 'my-card');
  await press(page, /^Include my photo/);
  await capture(page, 'photo-left-out');

  await press(page, 'Scan');
  await press(page, /People you scan are saved here$/);
  await capture(page, 'event-sheet');
  await press(page, 'Close');
  await scanImage(page, codeImage);
  await getControl(page, 'Save').waitFor();
  await capture(page, 'preview');
  await press(page, 'Save');
  await scanPayload(page, { n: 'Mei Lin', o: 'Leads research in Taipei' });
  await waitForText(page, 'Same person?');
  await capture(page, 'same-name');
  await press(page, 'Add as another person');
  await scanPayload(page, { n: 'mei lin', o: 'Finance' });
  await waitForText(page, 'Compare with');
  await capture(page, 'several-namesakes');
  await press(page, 'Close');

  await press(page, 'My card');
  await press(page, /^Include my photo/);
  await press(page, 'Edit my card');
  await typeText(page, 'Name', LONG_NAME);
  await typeText(page, 'Note', LONG_NOTE);
  await saveMyCard(page);
  await capture(page, 'long-card');

  // Simulates an encoder whose smallest output exceeds the payload limit.
  await page.evaluate(
    "window.preview.services.imageProcessor.encodeThumbnail = async () => 'A'.repeat(2048)",
  );
  await press(page, 'Edit my card');
  await typeText(page, 'Name', 'Mei Lin');
  await saveMyCard(page);
  await capture(page, 'photo-too-large');
}

export async function captureScanner(capture) {
  const page = await openSwapCards();
  await press(page, 'Scan');
  await press(page, 'Turn torch on');
  await capture(page, 'scanner');
  await scanImage(page, await createQrImage('Lunch is at noon'));
  await waitForText(page, 'Not a card from this app');
  await capture(page, 'invalid-code');
  await scanPayload(page, { n: LONG_NAME, o: LONG_NOTE, p: 'corrupt' });
  await getControl(page, 'Save').waitFor();
  await capture(page, 'long-preview');
  await press(page, 'Cancel');
  await scanPayload(page, { n: 'Omar Whitlock' });
  await getControl(page, 'Note').waitFor();
  await capture(page, 'name-only-preview');
  await press(page, 'Cancel');
  await scanPayload(page, { v: 2 });
  await waitForText(page, 'Update Namewell to read this code');
  await capture(page, 'newer-version');
  await waitForToastToHide(page, 'Update Namewell to read this code');
  await setConditions(page, { isCameraMissing: true });
  await capture(page, 'no-camera');
  await setConditions(page, { arePermissionsDenied: true });
  await capture(page, 'denied');
}
