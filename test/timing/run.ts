/** Times taps and keystrokes in a production build of the preview. */
import { closeBrowser, openApp, press, typeText } from '../e2e/browser';
import { startPreviewServer } from '../e2e/previewServer';
import { createRecorder } from './measure';

const PEOPLE_COUNTS = [100, 10_000];
const ROUND_COUNT = 3;

async function timePractice(page, { recordTap }) {
  await recordTap('Open Practice', 'Practice');
  await recordTap('Start a session', 'Start session');
  for (let index = 0; index < 2; index += 1) {
    await recordTap('Reveal', 'Reveal');
    await recordTap('Rate a card', 'Got it');
  }
  await recordTap('Undo', /^Undo/);
  await recordTap('Leave a session', 'Close');
}

async function timePeople(page, { recordTap, recordTyping }) {
  await recordTap('Open People', 'People');
  await recordTyping('Search keystroke', 'Search people', 'amar');
  await recordTap('Open a person', /^Amara/);
  await press(page, 'Back');
  await typeText(page, 'Search people', '');
  await recordTap('Filter by box', 'By box');
  await recordTap('Open Events', 'Events');
  await recordTap('Open an event', /^Spring Offsite/);
  await press(page, 'Back');
  await press(page, 'All');
}

async function timePersonForm(page, { recordTap, recordTyping }) {
  await recordTap('Open the Add sheet', 'Add people');
  await recordTap('Open the person form', /^Add manually/);
  await recordTyping('Form keystroke', 'Name', 'Ana');
  await recordTap('Save a person', 'Save');
}

async function timeOtherTabs(page, { recordTap }) {
  await recordTap('Open Swap cards', 'Swap cards');
  await press(page, 'Close');
  await recordTap('Open Packs', 'Packs');
  await recordTap('Open a pack', /^Capitals/);
  await press(page, 'Back');
  await recordTap('Open You', 'You');
}

function describeDurations(durations) {
  const sorted = [...durations].sort((first, second) => first - second);
  const median = sorted[Math.floor(sorted.length / 2)];
  return `${median.toFixed(0)} (${sorted.at(-1).toFixed(0)})`;
}

async function measureScreens() {
  const table = {};
  for (const sampleCount of PEOPLE_COUNTS) {
    const page = await openApp({ sampleCount });
    const recorder = await createRecorder(page);
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      for (const runSteps of [
        timePeople,
        timePersonForm,
        timeOtherTabs,
        timePractice,
      ]) {
        await runSteps(page, recorder);
      }
    }
    recorder.durations.forEach((durations, name) => {
      table[name] = {
        ...table[name],
        [`${sampleCount} people: median ms (worst)`]:
          describeDurations(durations),
      };
    });
    await page.close();
  }
  console.table(table);
}

async function runTiming() {
  const stopServer = await startPreviewServer();
  try {
    await measureScreens();
  } finally {
    await closeBrowser();
    stopServer();
  }
}

runTiming();
