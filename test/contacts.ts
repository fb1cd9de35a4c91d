import { flushUpdates, press, renderApp } from './renderApp';

export async function openContactsImport() {
  await press('People');
  await press('Add people');
  await press(/^From contacts/);
  await flushUpdates();
}

/**
 * Opens "From contacts" on an address book of names or `{ name, image }`
 * entries. `permission` overrides the fake permission, which is granted.
 */
export async function renderContactsImport(entries, { permission, seed } = {}) {
  const services = await renderApp(seed);
  const { contacts, temporaryFiles } = services;
  Object.assign(contacts.permission, { status: 'granted' }, permission);
  entries.forEach((entry, index) =>
    contacts.addressBook.push({
      id: `contact-${index}`,
      name: entry.name ?? entry,
      photoUri: entry.image && temporaryFiles.createFile(entry.image).uri,
    }),
  );
  await openContactsImport();
  return services;
}
