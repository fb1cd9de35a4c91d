import {
  createPortraitFile,
  getControl,
  openApp,
  press,
  setConditions,
  waitForText,
} from '../../e2e/browser';
import { fillMyCard } from '../../e2e/qrImages';

const REMINDER_SWITCH = /^Daily reminder/;

export async function captureSettings(capture) {
  const page = await openApp({ sampleCount: 12 });
  await press(page, 'You');
  await press(page, 'Create my card');
  await fillMyCard(page, {
    name: 'Mei Lin',
    note: 'Design team',
    photoFile: await createPortraitFile(page, 'Mei Lin'),
  });
  await press(page, 'Save');
  await getControl(page, 'My card, Mei Lin').waitFor();
  await page.getByText('Saved your card').waitFor({ state: 'hidden' });
  await press(page, REMINDER_SWITCH);
  await waitForText(page, '19:00');
  await capture(page, 'full');
  await press(page, 'Language, English');
  await capture(page, 'language');
  await press(page, 'Close');
  await press(page, 'Appearance, System');
  await capture(page, 'appearance');
  await press(page, 'Close');
  await press(page, 'Time, 19:00');
  await getControl(page, 'time picker').scrollIntoViewIfNeeded();
  await capture(page, 'time-picker');
}

export async function captureProblems(capture) {
  const page = await openApp();
  await press(page, 'You');
  await capture(page, 'empty');
  await setConditions(page, { arePermissionsDenied: true });
  await press(page, REMINDER_SWITCH);
  await waitForText(page, 'Notifications off in Settings');
  await capture(page, 'notifications-denied');
  await press(page, 'Export text');
  await capture(page, 'nothing-to-export');
}

export async function capturePrivacy(capture) {
  const page = await openApp();
  await press(page, 'You');
  await press(page, 'About privacy');
  await capture(page, 'privacy');
  await getControl(page, 'Delete all data').scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await capture(page, 'privacy-end');
  await press(page, 'Delete all data');
  await capture(page, 'delete-all');
}
