import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import {
  createPortraitFile,
  getControl,
  openApp,
  press,
  pressAndChooseFiles,
  reloadApp,
  setConditions,
  typeText,
  waitForText,
} from './browser';

const HOUR_MS = 60 * 60 * 1000;

async function addAnaWithPhoto() {
  const page = await openApp();
  await press(page, 'Add');
  await press(page, /^Add manually/);
  await press(page, 'Add photo');
  await pressAndChooseFiles(
    page,
    'Choose from library',
    await createPortraitFile(page, 'Ana'),
  );
  await press(page, 'Use this crop');
  await typeText(page, 'Name', 'Ana');
  await press(page, 'Save');
  await press(page, 'Practice');
  return page;
}

async function rememberAnaAndReload(page) {
  await press(page, 'Start session');
  await press(page, 'Reveal');
  await press(page, 'Got it');
  await press(page, 'Done');
  await reloadApp(page);
}

test('a remembered person is in box 2 and due in 3 days after a reload', async () => {
  const page = await addAnaWithPhoto();
  await rememberAnaAndReload(page);
  const dueDate = format(addDays(new Date(), 3), 'd MMM');
  await waitForText(page, `All caught up; next due in 3 days, ${dueDate}`);
  await press(page, 'Box 2, Slipping: 1 person');
  expect(await getControl(page, /^Ana,/).innerText()).toContain('Box 2');
});

test('three days later she is due again, with her photo', async () => {
  const page = await addAnaWithPhoto();
  await rememberAnaAndReload(page);
  // Two more hours allow for a daylight-saving change.
  await setConditions(page, { clockOffsetMs: 74 * HOUR_MS });
  await waitForText(page, '1 due');
  await press(page, 'Start session');
  const photoWidth = await page
    .getByTestId('cardPhoto')
    .locator('img')
    .evaluate(image => image.decode().then(() => image.naturalWidth));
  expect(photoWidth).toBeGreaterThan(0);
});
