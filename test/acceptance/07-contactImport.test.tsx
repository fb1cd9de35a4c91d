import { screen } from '@testing-library/react-native';
import { openContactsImport, renderContactsImport } from '../contacts';
import { press } from '../renderApp';

async function importContact() {
  const services = await renderContactsImport(['Ana Silva', 'Bo Mensah']);
  await press('Ana Silva');
  await press('Import 1 person');
  return services;
}

test('only the chosen contact appears in People', async () => {
  await importContact();
  expect(screen.getByLabelText('Ana Silva, Box 1')).toBeVisible();
  expect(screen.queryByText('Bo Mensah')).toBeNull();
});

test('the address book is unchanged', async () => {
  const { contacts } = await importContact();
  expect(contacts.addressBook).toEqual([
    { id: 'contact-0', name: 'Ana Silva' },
    { id: 'contact-1', name: 'Bo Mensah' },
  ]);
});

test('importing again shows "Already added" instead of a checkbox', async () => {
  await importContact();
  await openContactsImport();
  expect(screen.getByText('Already added')).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: /Ana Silva/ })).toBeNull();
});
