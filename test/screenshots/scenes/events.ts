import {
  openApp,
  press,
  setConditions,
  typeText,
  waitForText,
} from '../../e2e/browser';
import { createQrImage, scanImage } from '../../e2e/qrImages';

const LONG_NAME =
  'International Symposium on Remembering Names and Faces, Autumn Session';

async function openEvents(options) {
  const page = await openApp(options);
  await press(page, 'People');
  await press(page, 'Events');
  return page;
}

export async function captureCreation(capture) {
  const page = await openEvents();
  await capture(page, 'empty');
  await press(page, 'Create event');
  await press(page, 'Create');
  await capture(page, 'form-error');
  await typeText(page, 'Event name', 'Spring Offsite');
  await press(page, 'Create');
  await waitForText(page, 'Done');
  await capture(page, 'code');
  await press(page, 'Done');
  await capture(page, 'detail-empty');
}

export async function captureJoining(capture) {
  const page = await openEvents({ sampleCount: 12 });
  await press(page, 'Join event');
  await press(page, 'Type code');
  await typeText(page, 'Event code', 'b4nd-w0rk');
  await press(page, 'Join');
  await capture(page, 'typed-code-error');
  await typeText(page, 'Event code', 'b4nd-w2rk');
  await press(page, 'Join');
  await waitForText(page, 'Add a person');
  await capture(page, 'detail-provisional');

  await press(page, 'Back');
  await press(page, 'Join event');
  const payload = {
    t: 'event',
    v: 1,
    c: 'B4NDW2RK',
    n: LONG_NAME,
    d: '2026-10-21',
  };
  await scanImage(page, await createQrImage(JSON.stringify(payload)));
  await waitForText(page, 'Join this event?');
  await capture(page, 'invitation');
  await press(page, 'Join');
  await waitForText(page, 'Add a person');
  await press(page, 'Delete event');
  await capture(page, 'delete');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await capture(page, 'list');

  await page
    .getByLabel(/^Spring Offsite, /)
    .last()
    .click();
  await capture(page, 'detail');
  await press(page, 'Edit');
  await capture(page, 'edit');
}

export async function captureDeniedCamera(capture) {
  const page = await openEvents();
  await setConditions(page, { arePermissionsDenied: true });
  await press(page, 'Join event');
  await waitForText(page, 'Camera access is off');
  await capture(page, 'join-denied');
}
