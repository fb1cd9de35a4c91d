import {
  createPortraitFile,
  openApp,
  press,
  pressAndChooseFiles,
  typeText,
  waitForText,
} from '../../e2e/browser';

const LONG_TITLE =
  'Irregular Portuguese verbs that I keep getting wrong in the evening class';
const IRREGULAR_LIST = [
  'Country,Capital',
  'France,Paris',
  'Peru,Lima',
  'Chad',
  'USA, Washington, D.C.',
  'South Africa,"Pretoria\nCape Town"',
  '"Japan,Tokyo',
  '中国，北京',
].join('\n');

async function submitTitle(page, title) {
  await typeText(page, 'Title', title);
  await press(page, 'Create pack');
  await waitForText(page, 'No items yet');
}

async function openSamplePack(page) {
  await page
    .getByLabel(/^Capitals, 6 items.*slipping/)
    .filter({ visible: true })
    .last()
    .click();
}

async function previewList(page, text) {
  await typeText(page, 'Your list', text);
  await press(page, 'Preview');
}

export async function captureNewPack(capture) {
  const page = await openApp();
  await press(page, 'Packs');
  await capture(page, 'empty');
  await press(page, 'New pack');
  await press(page, 'Create pack');
  await capture(page, 'title-error');
  await submitTitle(page, LONG_TITLE);
  await capture(page, 'no-items');
  await press(page, 'Add item');
  await press(page, 'Save');
  await capture(page, 'item-error');
  await press(page, 'Add photo');
  await pressAndChooseFiles(
    page,
    'Choose from library',
    await createPortraitFile(page, 'Ada'),
  );
  await press(page, 'Use this crop');
  await waitForText(page, 'Change photo');
  await typeText(page, 'Answer', 'Ada Lovelace');
  await capture(page, 'item-photo');
  await press(page, 'Save and add another');
  await waitForText(page, '1 item added');
  await capture(page, 'item-next');
  await typeText(page, 'Prompt', `${LONG_TITLE}. `.repeat(3));
  await typeText(page, 'Answer', `${LONG_TITLE}. `.repeat(3));
  await capture(page, 'item-long-text');
  await press(page, 'Save');
  await capture(page, 'detail-long-text');
}

export async function captureSavedPack(capture) {
  const page = await openApp({ sampleCount: 1 });
  await press(page, 'Packs');
  await press(page, 'New pack');
  await submitTitle(page, LONG_TITLE);
  await press(page, 'Back');
  await capture(page, 'list');
  await openSamplePack(page);
  await capture(page, 'detail');
  await press(page, 'Pack options');
  await capture(page, 'menu');
  await press(page, 'Rename pack');
  await waitForText(page, 'Save');
  await capture(page, 'rename');
  await press(page, 'Close');
  await press(page, 'Pack options');
  await press(page, 'Delete pack');
  await waitForText(page, 'Cancel');
  await capture(page, 'delete');
  await press(page, 'Cancel');
  await page.getByLabel(/^Australia, /).click();
  await capture(page, 'item-edit');
}

export async function capturePaste(capture) {
  const page = await openApp({ sampleCount: 1 });
  await press(page, 'Packs');
  await openSamplePack(page);
  await press(page, 'Paste a list');
  await capture(page, 'paste');
  await previewList(page, 'France, Paris\n'.repeat(301));
  await capture(page, 'paste-error');
  await previewList(page, IRREGULAR_LIST);
  await capture(page, 'preview');
  await press(page, 'Back');
  await previewList(page, `USA\tWashington, D.C.\t1790\n${LONG_TITLE}\tSim\t2`);
  await capture(page, 'preview-columns');
}
