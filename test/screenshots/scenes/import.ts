import {
  openApp,
  press,
  pressAndChooseFiles,
  typeText,
  waitForText,
} from '../../e2e/browser';
import {
  drawGroupPhoto,
  drawRoster,
  fixDetections,
  importFiles,
} from '../../e2e/drawnImages';

const UNREADABLE_FILE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

const ROSTER_ROWS = [
  { name: 'Camille van Doorn', note: 'Head of Sales', hasPhoto: true },
  { name: 'Keiko Dufresne', note: 'Account Executive', hasPhoto: true },
  { name: 'Rafael Pemberton', note: 'Founder' },
  { name: 'Bo Mensah', note: 'Legal Counsel', hasPhoto: true },
];

export async function capturePhotoStart(capture) {
  const page = await openApp();
  await importFiles(page, 'From photos', []);
  await capture(page, 'photo-start');
  await pressAndChooseFiles(page, 'Choose photos', UNREADABLE_FILE);
  await waitForText(page, 'Nothing to import');
  await capture(page, 'photo-unreadable');
  const photo = await drawGroupPhoto(page, 2, 2);
  await fixDetections(page, { faces: [] });
  await pressAndChooseFiles(page, 'Choose photos', [
    UNREADABLE_FILE,
    photo.file,
  ]);
  await waitForText(page, 'No faces found; crop manually');
  await capture(page, 'photo-no-faces');
}

export async function capturePhotoReview(capture) {
  const page = await openApp();
  const photo = await drawGroupPhoto(page, 6, 3);
  await fixDetections(page, photo);
  await importFiles(page, 'From photos', photo.file);
  await press(page, 'Face 2');
  await capture(page, 'photo-review');
  await typeText(page, 'Name 1', 'Amara Okonjo');
  await press(page, 'Save 5 people');
  await capture(page, 'photo-unnamed');
  await press(page, 'Change photo 3');
  await press(page, 'Adjust crop');
  await waitForText(page, 'Use this crop');
  await capture(page, 'photo-crop');
}

export async function captureScreenshotStart(capture) {
  const page = await openApp();
  const roster = await drawRoster(page, []);
  await importFiles(page, 'From list screenshot', []);
  await capture(page, 'screenshot-start');
  await fixDetections(page, roster);
  await pressAndChooseFiles(page, 'Choose screenshots', roster.file);
  await waitForText(page, 'No names found');
  await capture(page, 'screenshot-no-names');
  await page.evaluate(
    'window.preview.services.textReader.readLines = () => new Promise(() => {}); undefined',
  );
  await pressAndChooseFiles(page, 'Choose screenshots', roster.file);
  await waitForText(page, 'Cancel');
  await capture(page, 'screenshot-reading');
}

export async function captureScreenshotReview(capture) {
  const page = await openApp();
  const roster = await drawRoster(page, ROSTER_ROWS);
  await fixDetections(page, roster);
  await importFiles(page, 'From list screenshot', roster.file);
  await waitForText(page, 'Save 4 people');
  await capture(page, 'screenshot-review');
  await press(page, 'Change photo 2');
  await capture(page, 'screenshot-photo-menu');
  await press(page, 'Close');
  await typeText(page, 'Name 2', 'Camille van Doorn');
  await capture(page, 'screenshot-duplicate');
  await press(page, 'Remove 1 duplicate');
  await capture(page, 'screenshot-undo');
  await typeText(page, 'Name 1', 'Keiko Dufresne-Featherstonehaugh '.repeat(3));
  await press(page, 'Save 3 people');
  await capture(page, 'screenshot-long-name');
  await press(page, 'Back');
  await capture(page, 'screenshot-discard');
}
