import { screen } from '@testing-library/react-native';
import { renderContactsImport } from '../contacts';
import { press } from '../renderApp';

async function denyPermission() {
  const services = await renderContactsImport(['Ana'], {
    permission: { status: 'undetermined', answer: 'denied' },
  });
  await press('Continue');
  return services;
}

test('denying access shows a message with a link to Settings', async () => {
  const { device } = await denyPermission();
  expect(screen.getByText('Contacts access is off')).toBeVisible();
  await press('Open Settings');
  expect(device.openSettings).toHaveBeenCalled();
});

test('denying access reads no contact', async () => {
  const { contacts } = await denyPermission();
  expect(contacts.listContacts).not.toHaveBeenCalled();
  expect(contacts.getContact).not.toHaveBeenCalled();
});
