import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { readStoredPeople, seedPerson } from '../../../test/context';
import {
  createRosterScreenshot,
  importScreenshots,
} from '../../../test/importImages';
import { flushUpdates, press, typeText } from '../../../test/renderApp';
import { DraftRow } from '../../components/import/DraftRow';

jest.mock('../../components/import/DraftRow', () => ({
  DraftRow: jest.fn(
    jest.requireActual('../../components/import/DraftRow').DraftRow,
  ),
}));

const NAMES = ['Ana Silva', 'Bo Mensah', 'Dana Underhill'];
const roster = createRosterScreenshot(NAMES);

function listShownNames() {
  return screen.getAllByLabelText(/^Name \d+$/).map(input => input.props.value);
}

function getLastFocusedLabel() {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return contexts.at(-1).props['aria-label'];
}

async function readStoredCropAreas(services) {
  return (await readStoredPeople(services)).map(
    person => services.photoStore.photos.get(person.photoFileName)?.area,
  );
}

test('saving confirms and shows the people', async () => {
  await importScreenshots([roster]);
  await press('Save 3 people');
  expect(screen.getByText('Saved 3 people')).toBeOnTheScreen();
  expect(screen.getByText('Bo Mensah')).toBeVisible();
});

test('saving deletes the temporary copies', async () => {
  const services = await importScreenshots([roster]);
  await press('Save 3 people');
  expect(services.temporaryFiles.files.size).toBe(0);
});

test('a failed save stores nothing and keeps the rows', async () => {
  const services = await importScreenshots([roster]);
  services.keyValueStore.failNextWrite();
  await press('Save 3 people');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(listShownNames()).toEqual(NAMES);
  expect(services.photoStore.photos.size).toBe(0);
});

test('a tag is put on the whole batch', async () => {
  const services = await importScreenshots([roster]);
  await press('Add tag');
  await typeText('New tag', 'Period 3');
  fireEvent(screen.getByLabelText('New tag'), 'submitEditing');
  await flushUpdates();
  await press('Save 3 people');
  expect((await readStoredPeople(services)).map(({ tags }) => tags)).toEqual(
    Array(3).fill(['Period 3']),
  );
});

test('Undo restores a deleted row', async () => {
  await importScreenshots([roster]);
  await press('Delete row 2');
  await press('Undo');
  expect(listShownNames().sort()).toEqual(NAMES);
});

test('rows repeated by another screenshot are marked', async () => {
  const services = await importScreenshots([roster]);
  services.photoPicker.queueResult([
    createRosterScreenshot(['Dana Underhill', 'Omar Whitlock', 'Vera Ng']),
  ]);
  await press('Add another screenshot');
  expect(screen.getAllByText('Listed twice')).toHaveLength(1);
});

test('a marked namesake is saved unless removed', async () => {
  const services = await importScreenshots([roster], context =>
    seedPerson(context, { name: 'bo mensah' }),
  );
  expect(screen.getByText('Name already saved')).toBeOnTheScreen();
  await press('Save 3 people');
  expect(await readStoredPeople(services)).toHaveLength(4);
});

test('one tap removes every repeated row', async () => {
  await importScreenshots([roster, roster]);
  await press('Remove 3 duplicates');
  expect(listShownNames()).toEqual(NAMES);
});

test('removing repeated rows keeps the namesake of a saved person', async () => {
  await importScreenshots([roster, roster], context =>
    seedPerson(context, { name: 'Bo Mensah' }),
  );
  await press('Remove 3 duplicates');
  expect(listShownNames()).toEqual(NAMES);
});

test('one tap removes the names that are already saved', async () => {
  await importScreenshots([roster], context =>
    seedPerson(context, { name: 'Bo Mensah' }),
  );
  await press('Remove 1 already saved');
  expect(listShownNames()).toEqual(NAMES.filter(name => name !== 'Bo Mensah'));
});

test('two adjacent rows swap photos', async () => {
  const services = await importScreenshots([roster]);
  await press('Change photo 1');
  await press('Swap with the photo below');
  await press('Save 3 people');
  const [first, second] = await readStoredCropAreas(services);
  expect(first.y).toBeGreaterThan(second.y);
});

test('a row whose photo is removed is saved without one', async () => {
  const services = await importScreenshots([roster]);
  await press('Change photo 1');
  await press('Remove photo');
  await press('Save 3 people');
  expect((await readStoredCropAreas(services))[0]).toBeUndefined();
});

test('a screenshot without names offers to add a row manually', async () => {
  const services = await importScreenshots([createRosterScreenshot([])]);
  expect(screen.getByText('No names found')).toBeOnTheScreen();
  await press('Add manually');
  await typeText('Name 1', '  Ana  Silva ');
  await press('Save 1 person');
  expect(await readStoredPeople(services)).toMatchObject([
    { name: 'Ana Silva' },
  ]);
});

test('a screenshot without names among others is reported', async () => {
  await importScreenshots([roster, createRosterScreenshot([])]);
  expect(screen.getByText('No names found in screenshot 2.')).toBeOnTheScreen();
});

test('a detector failure beside found rows is reported', async () => {
  const services = await importScreenshots({ status: 'cancelled' });
  jest
    .spyOn(services.faceFinder, 'findFaces')
    .mockRejectedValue(new Error('Face detection failed'));
  services.photoPicker.queueResult([roster]);
  await press('Choose screenshots');
  expect(screen.getByText(/^Part of screenshot 1/)).toBeOnTheScreen();
});

test('a retry clears the message of the failed attempt', async () => {
  const services = await importScreenshots([createRosterScreenshot([])]);
  services.photoPicker.queueResult([roster]);
  await press('Choose screenshots');
  expect(screen.queryByText(/No names found/)).toBeNull();
});

test('a name over the limit blocks saving and takes the cursor', async () => {
  await importScreenshots([roster]);
  await typeText('Name 3', 'a'.repeat(81));
  await press('Save 3 people');
  expect(screen.getByText('Use 80 characters or fewer')).toBeOnTheScreen();
  expect(getLastFocusedLabel()).toBe('Name 3');
});

test('Next moves to the following name, past a deleted row', async () => {
  await importScreenshots([roster]);
  await press('Delete row 2');
  fireEvent(screen.getByLabelText('Name 1'), 'submitEditing');
  await flushUpdates();
  expect(getLastFocusedLabel()).toBe('Name 3');
});

test('typing in a review of 300 rows renders one row', async () => {
  const names = Array.from({ length: 30 }, (_, index) => NAMES[index % 3]);
  await importScreenshots(Array(10).fill(createRosterScreenshot(names)));
  await screen.findByLabelText('Save 300 people');
  await typeText('Name 2', 'Bo');
  DraftRow.mockClear();
  await typeText('Name 2', 'Bo M');
  expect(DraftRow.mock.calls.map(([props]) => props.id)).toEqual([2]);
});
