import { getControl, openApp, press, waitForText } from './browser';
import {
  drawGroupPhoto,
  drawRoster,
  fixDetections,
  importFiles,
} from './drawnImages';

async function openGroupPhoto(faceCount, columnCount) {
  const page = await openApp();
  const photo = await drawGroupPhoto(page, faceCount, columnCount);
  await fixDetections(page, photo);
  await importFiles(page, 'From photos', photo.file);
  await waitForText(page, `Save ${faceCount} people`);
  return page;
}

async function openCrop() {
  const page = await openGroupPhoto(6, 3);
  await press(page, 'Change photo 2');
  await press(page, 'Adjust crop');
  await waitForText(page, 'Use this crop');
  await press(page, 'Make smaller');
  return page;
}

/** Returns the box of the crop square before the drag and before the release. */
async function dragCrop(page, testId, deltaX, deltaY) {
  const square = page.getByTestId('cropSquare');
  await page.getByTestId(testId).hover();
  const before = await square.boundingBox();
  const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 10,
  });
  await page.waitForTimeout(200);
  return { before, after: await square.boundingBox() };
}

/** Waits until the field `label` has the cursor and nothing covers it. */
function waitForVisibleCursor(page, label) {
  return page.waitForFunction(expectedLabel => {
    const field = document.activeElement;
    const { x, width, top, bottom } = field.getBoundingClientRect();
    return (
      field.ariaLabel === expectedLabel &&
      [top + 1, bottom - 1].every(
        y => document.elementFromPoint(x + width / 2, y) === field,
      )
    );
  }, label);
}

test('a text roster is read by real recognition and saved without a remote request', async () => {
  const names = ['Amara Okonjo', 'Bruno Marchetti', 'Dana Brown', 'Omar Grant'];
  const page = await openApp();
  const hosts = new Set();
  page.context().on('request', request => {
    hosts.add(new URL(request.url().replace(/^blob:/, '')).host);
  });
  const { file } = await drawRoster(
    page,
    names.map(name => ({ name })),
  );
  await importFiles(page, 'From list screenshot', file);
  await press(page, 'Save 4 people');
  await Promise.all(names.map(name => waitForText(page, name)));
  expect([...hosts].filter(Boolean)).toEqual([new URL(page.url()).host]);
});

test('Next walks through 30 names and keeps each in view', async () => {
  const page = await openGroupPhoto(30, 6);
  await press(page, 'Name 1');
  for (let number = 1; number <= 30; number += 1) {
    await waitForVisibleCursor(page, `Name ${number}`);
    await page.keyboard.insertText(`Guest ${number}`);
    await page.keyboard.press('Enter');
  }
  expect(await getControl(page, 'Name 30').inputValue()).toBe('Guest 30');
});

test('Save scrolls back to the first face without a name', async () => {
  const page = await openGroupPhoto(30, 6);
  await press(page, 'Name 1');
  await page.mouse.wheel(0, 5000);
  await getControl(page, 'Name 30').waitFor();
  await press(page, 'Save 30 people');
  await waitForVisibleCursor(page, 'Name 1');
  expect(await page.getByRole('alert').first().innerText()).toBe(
    'Fill this in to save',
  );
});

test('dragging the crop square moves it', async () => {
  const { before, after } = await dragCrop(
    await openCrop(),
    'cropSquare',
    40,
    30,
  );
  expect(after.x - before.x).toBeGreaterThan(30);
  expect(after.y - before.y).toBeGreaterThan(20);
  expect(after.width).toBeCloseTo(before.width);
});

test('dragging the crop handle resizes the square', async () => {
  const { before, after } = await dragCrop(
    await openCrop(),
    'cropHandle',
    20,
    20,
  );
  expect(after.width - before.width).toBeGreaterThan(15);
  expect(after.height).toBeCloseTo(after.width);
});
