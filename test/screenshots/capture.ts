/**
 * Usage: npm run screenshots -- [--quick | --large-text] [feature...]
 *
 * Each file in scenes/ exports functions that drive the app in English and
 * call `capture(page, stateName)` in each state.
 */
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { closeBrowser } from '../e2e/browser';
import { startPreviewServer } from '../e2e/previewServer';
import { writeContactSheet } from './contactSheet';
import {
  ALL_VARIANTS,
  LARGE_TEXT_VARIANTS,
  QUICK_VARIANTS,
  showVariant,
} from './variants';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');
const STATES_PER_QUICK_SHEET = 3;

const { values: options, positionals } = parseArgs({
  options: { quick: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
  allowPositionals: true,
});
const quickVariants = options['large-text']
  ? LARGE_TEXT_VARIANTS
  : QUICK_VARIANTS;
const isQuick = options.quick || options['large-text'];
const variants = isQuick ? quickVariants : ALL_VARIANTS;

/** A full sheet is one state in 12 variants; a quick sheet is three states in 4. */
function layOutSheets(states) {
  if (!isQuick) {
    return states.map(({ name, cells }) => ({
      name,
      rows: [cells.slice(0, 6), cells.slice(6)],
    }));
  }
  const sheetCount = Math.ceil(states.length / STATES_PER_QUICK_SHEET);
  return Array.from({ length: sheetCount }, (_, index) => {
    const group = states.slice(
      index * STATES_PER_QUICK_SHEET,
      (index + 1) * STATES_PER_QUICK_SHEET,
    );
    return {
      name: `quick-${index + 1}`,
      rows: [
        group
          .map(({ cells }) => cells[0])
          .concat(group.map(({ cells }) => cells[2])),
        group
          .map(({ cells }) => cells[1])
          .concat(group.map(({ cells }) => cells[3])),
      ],
    };
  });
}

async function captureFeature(feature) {
  const states = [];
  let browser;
  async function capture(page, name) {
    browser = page.context().browser();
    const cells = [];
    for (const variant of variants) {
      await showVariant(page, variant);
      cells.push({
        caption: `${name} ${variant.name}`,
        image: await page.screenshot(),
      });
    }
    await showVariant(page, ALL_VARIANTS[0]);
    states.push({ name, cells });
  }
  for (const runScene of Object.values(
    require(path.join(SCENE_DIRECTORY, feature)),
  )) {
    await runScene(capture);
    await Promise.all(browser.contexts().map(context => context.close()));
  }

  const directory = path.join(OUTPUT_DIRECTORY, feature);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  for (const { name, rows } of layOutSheets(states)) {
    await writeContactSheet(browser, rows, path.join(directory, `${name}.png`));
  }
  console.log(`${feature}: ${states.length} states in ${directory}`);
}

async function captureFeatures() {
  const allFeatures = (await readdir(SCENE_DIRECTORY)).map(
    file => path.parse(file).name,
  );
  const stopServer = await startPreviewServer();
  try {
    for (const feature of positionals.length > 0 ? positionals : allFeatures) {
      await captureFeature(feature);
    }
  } finally {
    await closeBrowser();
    stopServer();
  }
}

captureFeatures();
