import {
  openApp,
  press,
  reloadApp,
  setConditions,
  waitForText,
} from '../../e2e/browser';

function writeRows(page, rows) {
  return page.evaluate(
    entries => window.preview.services.keyValueStore.setMany(entries),
    rows,
  );
}

export async function captureOnboarding(capture) {
  const page = await openApp({ isOnboarded: false });
  await waitForText(page, 'Continue');
  await capture(page, 'onboarding-language');
  await press(page, 'Continue');
  await capture(page, 'onboarding-storage');
}

export async function captureLaunchStates(capture) {
  const page = await openApp();
  await setConditions(page, { latencyMs: 600_000 });
  await reloadApp(page);
  await capture(page, 'loading');

  await setConditions(page, { latencyMs: 0, shouldFailReads: true });
  await reloadApp(page);
  await waitForText(page, 'Retry');
  await capture(page, 'read-failed');

  await setConditions(page, { shouldFailReads: false });
  await writeRows(page, { 'people:damaged': '{' });
  await reloadApp(page);
  await waitForText(page, 'OK');
  await capture(page, 'quarantine');

  await writeRows(page, { 'meta:formatVersion': '99' });
  await reloadApp(page);
  await waitForText(page, 'Update Namewell');
  await capture(page, 'newer-format');
}
