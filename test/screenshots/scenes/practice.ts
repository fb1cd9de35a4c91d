import {
  getControl,
  openApp,
  press,
  reloadApp,
  setConditions,
  waitForText,
} from '../../e2e/browser';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_NAME =
  'Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff de la Santísima Trinidad';

async function answerCard(page, ratingLabel) {
  await press(page, 'Reveal');
  await press(page, ratingLabel);
}

async function answerCards(page, ratingLabels) {
  for (const ratingLabel of ratingLabels) {
    await answerCard(page, ratingLabel);
  }
}

/** Merges `fieldsByIndex` into the first records of `table`, deleting one for null, and reloads. */
async function editRecords(page, table, fieldsByIndex) {
  await page.evaluate(
    async ([prefix, changes]) => {
      const { keyValueStore } = window.preview.services;
      const keys = (await keyValueStore.getAllKeys()).filter(key =>
        key.startsWith(prefix),
      );
      const rows = await keyValueStore.getMany(keys);
      const entries = changes.map((fields, index) => [
        keys[index],
        JSON.stringify(
          fields && { ...JSON.parse(rows[keys[index]]), ...fields },
        ),
      ]);
      await keyValueStore.setMany(Object.fromEntries(entries));
    },
    [`${table}:`, fieldsByIndex],
  );
  await reloadApp(page);
}

function pressGroup(page, title) {
  return press(page, new RegExp(`^Practise ${title},`));
}

export async function captureEmpty(capture) {
  const page = await openApp();
  await press(page, 'Practice');
  await capture(page, 'empty');
}

export async function captureHome(capture) {
  const page = await openApp({ sampleCount: 80 });
  await waitForText(page, 'Start session');
  await capture(page, 'home');
  await page.getByText('Days ahead').evaluate(title => title.scrollIntoView());
  await capture(page, 'home-end');
  await press(page, 'Start session');
  await answerCards(page, ['Hard', 'Forgot', ...Array(19).fill('Got it')]);
  await waitForText(page, 'Session complete');
  await capture(page, 'summary-continue');
}

export async function captureSession(capture) {
  const page = await openApp({ sampleCount: 1 });
  await editRecords(page, 'people', [
    { name: '王晓明', altName: 'Simon Wang', pinyin: 'wang xiao ming' },
  ]);
  await press(page, 'Start session');
  await capture(page, 'front');
  await press(page, 'Reveal');
  await capture(page, 'back');
  await setConditions(page, { shouldFailNextWrite: true });
  await press(page, 'Got it');
  await capture(page, 'save-failed');
  await press(page, 'Got it');
  await waitForText(page, 'Session complete');
  await page.getByText("Couldn't save").waitFor({ state: 'hidden' });
  await capture(page, 'summary');
  await press(page, 'Done');
  await capture(page, 'home-pack-due');
  await setConditions(page, { clockOffsetMs: -2 * DAY_MS });
  await capture(page, 'caught-up');
  await press(page, 'Practise anyway');
  await press(page, 'Reveal');
  await capture(page, 'early');
}

export async function captureNewPerson(capture) {
  const page = await openApp({ sampleCount: 2 });
  await setConditions(page, { clockOffsetMs: 3 * DAY_MS });
  await press(page, 'Start session');
  await answerCard(page, 'Got it');
  await press(page, 'Hint');
  await capture(page, 'hint');
  await press(page, 'Meet them first');
  await capture(page, 'meet');
}

export async function captureNoPhoto(capture) {
  const page = await openApp({ sampleCount: 1 });
  await editRecords(page, 'people', [
    { photoFileName: undefined, note: 'Amara sat next to me at dinner' },
  ]);
  await press(page, 'Start session');
  await capture(page, 'no-photo');
  await press(page, 'Reveal');
  await capture(page, 'no-photo-back');
}

export async function captureLongText(capture) {
  const page = await openApp({ sampleCount: 1 });
  await editRecords(page, 'people', [
    {
      name: LONG_NAME,
      note: 'Met at the harbour after the keynote; asked about hiring. '.repeat(
        8,
      ),
      tags: [
        'Regional Partnerships and Development',
        ...[1, 2, 3, 4, 5, 6].map(period => `Period ${period}`),
      ],
    },
  ]);
  await getControl(page, 'Show all groups').scrollIntoViewIfNeeded();
  await capture(page, 'many-groups');
  await press(page, 'Show all groups');
  await capture(page, 'all-groups');
  await pressGroup(page, 'Period 3');
  await capture(page, 'long-front');
  await press(page, 'Reveal');
  await capture(page, 'long-back');
  await editRecords(page, 'people', [{ photoFileName: 'missing.jpg' }]);
  await press(page, 'Start session');
  await press(page, 'Reveal');
  await capture(page, 'long-photo-missing');
}

export async function capturePack(capture) {
  const page = await openApp({ sampleCount: 1 });
  await editRecords(page, 'people', [null]);
  await capture(page, 'home-packs-only');
  await press(page, 'Start session');
  await capture(page, 'pack-front');
  await press(page, 'Reveal');
  await capture(page, 'pack-back');
  await press(page, 'Hard');
  await answerCards(page, ['Forgot', 'Got it']);
  await capture(page, 'pack-summary');
}

export async function capturePackImage(capture) {
  const page = await openApp({ sampleCount: 1 });
  const photoFileName = 'sample-item-0_prompt.jpg';
  // The record comes first, or the launch would delete the photo as an orphan.
  await editRecords(page, 'packItems', [
    { prompt: 'Who painted this?', photoFileName },
    {},
    {},
    null,
  ]);
  await page.evaluate(
    fileName =>
      window.preview.services.photoStore.savePhoto(
        window.preview.createPortraitUri('Painter'),
        fileName,
      ),
    photoFileName,
  );
  await pressGroup(page, 'Capitals');
  await capture(page, 'pack-image');
  await editRecords(page, 'packItems', [
    { prompt: '', photoFileName: 'missing.jpg' },
  ]);
  await pressGroup(page, 'Capitals');
  await capture(page, 'pack-image-missing');
}
