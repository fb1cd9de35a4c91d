import { fireEvent, screen } from '@testing-library/react-native';
import { commitChanges, readStoredPeople } from '../../../test/context';
import {
  press,
  pressInDialog,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { addPeople } from '../../usecases/people/addPeople';

const EVENT = {
  id: 'offsite',
  code: 'K7Q2M9XA',
  name: 'Offsite',
  date: '2027-01-11',
  joinedAt: '2027-01-11T09:00:00.000Z',
};

async function openList() {
  const services = await renderApp(async context => {
    await commitChanges(context, { put: { events: [EVENT] } });
    await addPeople(context, [
      { name: 'Ana', source: 'manual', tags: ['Choir'] },
      { name: 'Bo', source: 'manual', tags: ['Choir'] },
      { name: 'Cy', source: 'manual' },
    ]);
  });
  await press('People');
  return services;
}

async function selectChoir() {
  const services = await openList();
  await press('Tag Choir');
  await press('Select people');
  await press('Select all');
  return services;
}

async function addTag(tag) {
  await press('Add tag');
  await typeText('New tag', tag);
  await press('Done');
}

async function readStoredField(services, field) {
  return (await readStoredPeople(services)).map(person => person[field]);
}

test('a long press selects the person', async () => {
  await openList();
  fireEvent(screen.getByLabelText(/^Bo,/), 'longPress');
  expect(screen.getByRole('checkbox', { name: /^Bo,/ })).toBeChecked();
});

test('a selection survives a change of search', async () => {
  await selectChoir();
  await press('Tag Choir');
  await typeText('Search people', 'cy');
  await press('Select all');
  expect(screen.getByText('3 selected')).toBeVisible();
});

test('tags the people shown', async () => {
  const services = await selectChoir();
  await addTag('Alto');
  expect(await readStoredField(services, 'tags')).toEqual([
    ['Choir', 'Alto'],
    ['Choir', 'Alto'],
    [],
  ]);
});

test('a failed write keeps the selection and the typed tag for a retry', async () => {
  const services = await selectChoir();
  services.keyValueStore.failNextWrite();
  await addTag('Alto');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  await press('Done');
  expect(screen.getByText('Tagged 2 people')).toBeOnTheScreen();
});

test('puts the selection in an event', async () => {
  const services = await selectChoir();
  await press('Event');
  await press(/^Offsite/);
  expect(await readStoredField(services, 'eventId')).toEqual([
    'offsite',
    'offsite',
    undefined,
  ]);
});

test('removing a tag from its last people lists everyone again', async () => {
  await selectChoir();
  await press('Remove tag Choir');
  expect(screen.getByText('Cy')).toBeVisible();
});

test('deletes the selection after confirmation', async () => {
  const services = await selectChoir();
  await press('Delete');
  await pressInDialog('Delete');
  expect(await readStoredField(services, 'name')).toEqual(['Cy']);
});

test('Select all stops at the limit and says so', async () => {
  await renderApp(async context => {
    const drafts = Array.from({ length: 151 }, (_, index) => ({
      name: `Student ${index}`,
      source: 'manual',
    }));
    await addPeople(context, drafts);
    await addPeople(context, drafts);
  });
  await press('People');
  await press('Select people');
  await press('Select all');
  expect(screen.getByText('300 selected')).toBeVisible();
  expect(
    screen.getByText('300 is the most you can select at a time'),
  ).toBeVisible();
});
