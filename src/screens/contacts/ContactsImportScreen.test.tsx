import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderContactsImport } from '../../../test/contacts';
import { readStoredPeople, seedPerson } from '../../../test/context';
import {
  flushUpdates,
  press,
  pressInDialog,
  typeText,
} from '../../../test/renderApp';

const IMAGE = { width: 320, height: 320 };

async function enterForeground({ appLifecycle }) {
  act(() => appLifecycle.enterForeground());
  await flushUpdates();
}

function listShownNames() {
  return screen
    .queryAllByRole('checkbox')
    .map(row => row.props.accessibilityLabel);
}

/** Starts importing two contacts, and blocks on the second until the result is called. */
async function startBlockedImport(services) {
  const { createUprightImage } = services.imageProcessor;
  let releaseImage;
  services.imageProcessor.createUprightImage = uri =>
    new Promise(resolve => {
      releaseImage = () => resolve(createUprightImage(uri));
    });
  await press('Select all');
  await press('Import 2 people');
  return async () => {
    releaseImage();
    await flushUpdates();
  };
}

describe('access', () => {
  test('the explanation precedes the permission request', async () => {
    const { contacts } = await renderContactsImport(['Ana'], {
      permission: { status: 'undetermined' },
    });
    expect(screen.getByText('Only names and photos')).toBeVisible();
    expect(contacts.permission.status).toBe('undetermined');
  });

  test('granting access lists the contacts', async () => {
    await renderContactsImport(['Ana'], {
      permission: { status: 'undetermined' },
    });
    await press('Continue');
    expect(listShownNames()).toEqual(['Ana']);
  });

  test('returning from Settings with access lists the contacts', async () => {
    const services = await renderContactsImport(['Ana'], {
      permission: { status: 'denied' },
    });
    services.contacts.permission.status = 'granted';
    await enterForeground(services);
    expect(listShownNames()).toEqual(['Ana']);
  });

  test.each([[['Ana']], [[]]])(
    'limited access to %j says how to share more',
    async names => {
      await renderContactsImport(names, { permission: { status: 'limited' } });
      expect(screen.getByText(/To share more, open Settings/)).toBeVisible();
    },
  );

  test('contacts shared in Settings appear on return', async () => {
    const services = await renderContactsImport(['Ana'], {
      permission: { status: 'limited' },
    });
    services.contacts.addressBook.push({ id: 'shared', name: 'Bo' });
    await enterForeground(services);
    expect(listShownNames()).toEqual(['Ana', 'Bo']);
  });

  test('a failed read can be retried', async () => {
    const { contacts } = await renderContactsImport(['Ana'], {
      permission: { status: 'undetermined' },
    });
    contacts.listContacts.mockRejectedValueOnce(new Error('Read failure.'));
    await press('Continue');
    await press('Retry');
    expect(listShownNames()).toEqual(['Ana']);
  });

  test('leaving clears the cached contacts and thumbnails', async () => {
    const { contacts } = await renderContactsImport(['Ana']);
    await press('Back');
    expect(contacts.clearCache).toHaveBeenCalled();
  });
});

describe('list', () => {
  test('a contact with no name is explained', async () => {
    await renderContactsImport(['', 'Ana']);
    expect(screen.getByText(/^1 contact has no name/)).toBeVisible();
  });

  test('a name over the limit is explained', async () => {
    await renderContactsImport(['a'.repeat(81)]);
    expect(screen.getByText('The name is over 80 characters')).toBeVisible();
  });

  test('a namesake of a saved person is marked and stays selectable', async () => {
    await renderContactsImport(['Ana Silva'], {
      seed: context => seedPerson(context, { name: 'ana silva' }),
    });
    expect(listShownNames()).toEqual([
      'Ana Silva, Same name as someone you saved',
    ]);
  });

  test.each(['zhangwei', '张伟'])('the query %s finds 張偉', async query => {
    await renderContactsImport(['Ana', '張偉']);
    await typeText('Search contacts', query);
    expect(listShownNames()).toEqual(['張偉']);
  });

  test('a query without matches says so', async () => {
    await renderContactsImport(['Ana']);
    await typeText('Search contacts', 'xyz');
    expect(screen.getByText('No matching contacts')).toBeVisible();
  });
});

describe('selection', () => {
  test('Select all adds only the shown contacts to the selection', async () => {
    await renderContactsImport(['Ana Silva', 'Bo Silva', 'Cy', 'Di']);
    await press('Cy');
    await typeText('Search contacts', 'silva');
    await press('Select all');
    expect(screen.getByText('3 selected (max 300)')).toBeVisible();
  });

  test('Select all stops at 300 and says so', async () => {
    await renderContactsImport(Array(301).fill('Ana'));
    await press('Select all');
    expect(screen.getByText('Limit of 300 selected')).toBeVisible();
    expect(screen.getByText('Import 300 people')).toBeVisible();
  });

  test('the footer counts the selected namesakes', async () => {
    await renderContactsImport(['Ana', 'Bo'], {
      seed: context => seedPerson(context, { name: 'Bo' }),
    });
    await press('Select all');
    expect(screen.getByText(/^1 has the same name/)).toBeVisible();
  });

  test('the group chips make room while the user types a query', async () => {
    await renderContactsImport(['Ana']);
    await press('Ana');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    fireEvent(screen.getByLabelText('Search contacts'), 'focus');
    expect(screen.queryByText('Add all to')).toBeNull();
    jest.mocked(Keyboard.isVisible).mockRestore();
  });

  test('leaving with a selection asks first', async () => {
    await renderContactsImport(['Ana']);
    await press('Ana');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('import', () => {
  const ENTRIES = ['Ana', { name: 'Bo', image: IMAGE }];

  test('progress is shown while photos are copied', async () => {
    await startBlockedImport(await renderContactsImport(ENTRIES));
    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  test('cancelling adds no one and keeps the selection', async () => {
    const services = await renderContactsImport(ENTRIES);
    const releaseImport = await startBlockedImport(services);
    await press('Cancel');
    await releaseImport();
    expect(await readStoredPeople(services)).toEqual([]);
    expect(screen.getByText('Import 2 people')).toBeVisible();
  });

  test('discarding the screen during an import adds no one', async () => {
    const services = await renderContactsImport(ENTRIES);
    const releaseImport = await startBlockedImport(services);
    await press('Back');
    await pressInDialog('Discard');
    await releaseImport();
    expect(await readStoredPeople(services)).toEqual([]);
  });

  test('an unreadable photo is reported with its name', async () => {
    await renderContactsImport([{ name: 'Bo', image: { isUnreadable: true } }]);
    await press('Bo');
    await press('Import 1 person');
    expect(screen.getByText(/^Couldn't read 1 photo/)).toBeVisible();
    expect(screen.getByText('Bo')).toBeVisible();
  });

  test('a failed write keeps the selection and says so', async () => {
    const services = await renderContactsImport(['Ana']);
    await press('Ana');
    services.keyValueStore.failNextWrite();
    await press('Import 1 person');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Ana')).toBeChecked();
  });
});
