import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
export const PHONE_VIEWPORT = { width: 390, height: 844 };

let browserPromise;

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH.`);
  }
  return executablePath;
}

export async function closeBrowser() {
  await (await browserPromise)?.close();
  browserPromise = undefined;
}

export async function reloadApp(page) {
  await page.goto(process.env.PREVIEW_URL, { timeout: 300_000 });
  await page.waitForFunction('window.preview');
}

/**
 * Opens an app instance with its own storage. `sampleCount` loads sample data;
 * other options go to Playwright's browser context.
 */
export async function openApp({
  isOnboarded = true,
  sampleCount = 0,
  ...contextOptions
} = {}) {
  browserPromise ??= chromium.launch({ executablePath: findChromium() });
  const page = await (
    await browserPromise
  ).newPage({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  page.setDefaultTimeout(60_000);
  page.on('pageerror', error => console.error(error));
  await reloadApp(page);
  if (isOnboarded) {
    await page.evaluate(
      count =>
        count > 0
          ? window.preview.loadSamples(count)
          : window.preview.skipOnboarding(),
      sampleCount,
    );
    await reloadApp(page);
  }
  return page;
}

/** Locates a visible control by its accessibility label; the topmost one wins. */
export function getControl(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .last();
}

export function press(page, label) {
  return getControl(page, label).click();
}

export function typeText(page, label, text) {
  return getControl(page, label).fill(text);
}

export function waitForText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();
}

/** Presses `label` and answers the file dialog with paths or Playwright file payloads. */
export async function pressAndChooseFiles(page, label, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, label),
  ]);
  await fileChooser.setFiles(files);
}

export function setConditions(page, conditions) {
  return page.evaluate(
    changes => window.preview.setConditions(changes),
    conditions,
  );
}

/** Returns an illustrated portrait as a file payload. */
export async function createPortraitFile(page, seed) {
  const uri = await page.evaluate(
    value => window.preview.createPortraitUri(value),
    seed,
  );
  const buffer = Buffer.from(await (await fetch(uri)).arrayBuffer());
  return { name: `${seed}.svg`, mimeType: 'image/svg+xml', buffer };
}
