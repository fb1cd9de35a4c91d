import {
  createPortraitFile,
  openApp,
  press,
  pressAndChooseFiles,
  waitForText,
} from '../../e2e/browser';

export async function capturePersonForm(capture) {
  const page = await openApp();
  await capture(page, 'empty');
  await press(page, 'Add');
  await press(page, 'Add manually, Just a name is enough');
  await press(page, 'Save');
  await capture(page, 'form-error');
  await press(page, 'Add photo');
  await capture(page, 'photo-menu');
  await pressAndChooseFiles(
    page,
    'Choose from library',
    await createPortraitFile(page, 'Ana'),
  );
  await waitForText(page, 'Use this crop');
  await press(page, 'Make smaller');
  await capture(page, 'crop');
  await press(page, 'Use this crop');
  await press(page, 'Add tag');
  await capture(page, 'tag-sheet');
}

export async function captureList(capture) {
  const page = await openApp({ sampleCount: 36 });
  await press(page, 'People');
  await capture(page, 'list');
}
