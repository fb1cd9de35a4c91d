import {
  createPortraitFile,
  openApp,
  press,
  pressAndChooseFiles,
  setConditions,
  typeText,
  waitForText,
} from '../../e2e/browser';

const LONG_NAME =
  'Maria de los Ángeles Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh III';

async function openList(sampleCount = 36) {
  const page = await openApp({ sampleCount });
  await press(page, 'People');
  return page;
}

export async function capturePersonForm(capture) {
  const page = await openApp();
  await capture(page, 'empty');
  await press(page, 'Add');
  await capture(page, 'add-sheet');
  await press(page, /^Add manually/);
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

export async function captureFilters(capture) {
  const page = await openList();
  await capture(page, 'list');
  await typeText(page, 'Search people', 'li');
  await capture(page, 'search');
  await typeText(page, 'Search people', 'Zara Khan');
  await capture(page, 'no-results');
  await press(page, 'Tag Design');
  await capture(page, 'no-results-in-tag');
  await press(page, 'Clear search');
  await waitForText(page, 'Amara Okonjo');
  await capture(page, 'tag');
  await press(page, 'By box');
  await capture(page, 'by-box');
}

export async function captureEmptyBox(capture) {
  const page = await openList(3);
  await press(page, 'By box');
  await press(page, 'Box 2, 0 people');
  await capture(page, 'empty-box');
}

export async function captureSelection(capture) {
  const page = await openList();
  await press(page, 'Tag Design');
  await press(page, 'Select people');
  await press(page, /^Amara Okonjo/);
  await capture(page, 'selection');
  await press(page, 'Event');
  await capture(page, 'selection-event');
  await press(page, 'Close');
  await press(page, 'Delete');
  await capture(page, 'selection-delete');
}

export async function captureSelectionLimit(capture) {
  const page = await openList(320);
  await press(page, 'Select people');
  await press(page, 'Select all');
  await capture(page, 'selection-limit');
  await press(page, 'Add tag');
  await typeText(page, 'New tag', 'Choir');
  await setConditions(page, { shouldFailNextWrite: true });
  await press(page, 'Done');
  await capture(page, 'selection-save-failed');
}

export async function captureDetail(capture) {
  const page = await openList();
  await press(page, /^Amara Okonjo/);
  await capture(page, 'detail');
  await press(page, 'Reset progress');
  await capture(page, 'detail-reset');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await typeText(page, 'Search people', 'wangfang');
  await press(page, /^王芳/);
  await capture(page, 'detail-chinese');
  await press(page, 'Back');
  await press(page, 'Add people');
  await press(page, /^Add manually/);
  await typeText(page, 'Name', '王 芳');
  await capture(page, 'form-duplicate');
}

export async function captureLongText(capture) {
  const page = await openApp();
  await press(page, 'Add');
  await press(page, /^Add manually/);
  await typeText(page, 'Name', LONG_NAME);
  await typeText(page, 'Alternate name', '歐陽瑪麗亞');
  await typeText(page, 'Note', 'Met at the harbour conference. '.repeat(8));
  await press(page, 'Add tag');
  await typeText(
    page,
    'New tag',
    'International partnerships working group, Choir',
  );
  await press(page, 'Done');
  await press(page, 'Save');
  await waitForText(page, 'By box');
  await capture(page, 'list-long-text');
  await press(page, /^Maria/);
  await capture(page, 'detail-long-text');
}

export async function captureDeletedPerson(capture) {
  const page = await openList(3);
  await press(page, /^Amara Okonjo/);
  await press(page, 'Event, Spring Offsite');
  await press(page, /^Amara Okonjo/);
  await press(page, 'Delete');
  await page.getByTestId('confirmDialog').getByLabel('Delete').click();
  await waitForText(page, 'Deleted Amara Okonjo');
  await press(page, 'Back');
  await waitForText(page, 'This person was deleted');
  await capture(page, 'detail-deleted');
}
