import {
  openApp,
  press,
  setConditions,
  typeText,
  waitForText,
} from '../../e2e/browser';

async function openContactsImport(page) {
  await press(page, 'People');
  await press(page, 'Add people');
  await press(page, 'From contacts, You choose who comes across');
}

function replaceAddressBook(page, status, entries) {
  return page.evaluate(
    ([permissionStatus, addressBook]) => {
      const { contacts } = window.preview.services;
      contacts.getPermissionStatus = async () => permissionStatus;
      contacts.listContacts = async () => addressBook;
    },
    [status, entries],
  );
}

export async function captureAccess(capture) {
  const page = await openApp();
  await openContactsImport(page);
  await waitForText(page, 'Continue');
  await capture(page, 'explanation');
  await setConditions(page, { arePermissionsDenied: true });
  await press(page, 'Continue');
  await capture(page, 'denied');
  await setConditions(page, { shouldFailReads: true });
  await press(page, 'Open Settings');
  await waitForText(page, 'Retry');
  await capture(page, 'read-failed');
  await setConditions(page, { shouldFailReads: false, latencyMs: 600_000 });
  await press(page, 'Retry');
  await capture(page, 'loading');
}

export async function captureImport(capture) {
  const page = await openApp({ sampleCount: 36 });
  await openContactsImport(page);
  await press(page, 'Continue');
  await waitForText(page, 'Abernathy');
  await capture(page, 'list');
  await press(page, 'Select all');
  await capture(page, 'limit');
  await press(page, 'Clear');
  await press(page, 'Abernathy');
  await press(page, 'Adrian Blurry');
  await typeText(page, 'Search contacts', 'xyzzy');
  await capture(page, 'no-match');
  await press(page, 'Import 2 people');
  await waitForText(page, 'Done');
  await capture(page, 'unreadable-photo');
  await press(page, 'Done');

  await openContactsImport(page);
  await waitForText(page, 'Already added');
  await capture(page, 'already-added');
  await typeText(page, 'Search contacts', 'wang');
  await press(page, 'Select all');
  await capture(page, 'search');
  await setConditions(page, { latencyMs: 600_000 });
  await page.getByLabel(/^Import \d+ people$/).click();
  await capture(page, 'progress');
}

export async function captureAddressBooks(capture) {
  const page = await openApp();
  await replaceAddressBook(page, 'limited', [
    { id: '1', name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff III' },
    { id: '2', name: 'The Very Long Company Name '.repeat(4) },
  ]);
  await openContactsImport(page);
  await waitForText(page, 'Select all');
  await capture(page, 'limited-long-text');
  await press(page, 'Back');

  for (const status of ['limited', 'granted']) {
    await replaceAddressBook(page, status, []);
    await openContactsImport(page);
    await waitForText(page, 'No contacts to show');
    await capture(page, `empty-${status}`);
    await press(page, 'Back');
  }
}
