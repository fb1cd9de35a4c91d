import { screen } from '@testing-library/react-native';
import {
  createPhotoUri,
  readStoredPeople,
  readStoredTables,
  seedPerson,
} from '../../../test/context';
import {
  press,
  pressInDialog,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';

const CARD_FIELDS = {
  box: 3,
  lapses: 2,
  dueAt: new Date(2027, 0, 15, 9).toISOString(),
};

async function openPerson() {
  await press('People');
  await press(/^曾志偉/);
}

async function renderDetail() {
  const services = await renderApp(context =>
    seedPerson(
      context,
      { name: '曾志偉', photoUri: createPhotoUri(context) },
      CARD_FIELDS,
    ),
  );
  await openPerson();
  return services;
}

test.each(['zeng zhi wei', 'Box 3 · Learning', 'Next due in 4 days, 15 Jan'])(
  'shows "%s"',
  async text => {
    await renderDetail();
    expect(screen.getByText(text)).toBeVisible();
  },
);

test('shows an edit after saving', async () => {
  await renderDetail();
  await press('Edit');
  await typeText('Note', 'Keeps bees');
  await press('Save');
  expect(screen.getByText('Keeps bees')).toBeVisible();
});

test('Reset progress moves the person to box 1, due now', async () => {
  await renderDetail();
  await press('Reset progress');
  await pressInDialog('Reset');
  expect(screen.getByText('Box 1 · Slipping')).toBeVisible();
  expect(screen.getByText('Due now')).toBeVisible();
});

test('Delete removes the person, photo and card state', async () => {
  const services = await renderDetail();
  await press('Delete');
  await pressInDialog('Delete');
  expect(screen.getByText('No people yet')).toBeVisible();
  expect(services.photoStore.photos.size).toBe(0);
  expect((await readStoredTables(services)).cardStates.size).toBe(0);
});

test('cancelling Delete keeps the person', async () => {
  const services = await renderDetail();
  await press('Delete');
  await pressInDialog('Cancel');
  expect(await readStoredPeople(services)).toHaveLength(1);
});

test('a failed deletion keeps the screen and says so', async () => {
  const services = await renderDetail();
  services.keyValueStore.failNextWrite();
  await press('Delete');
  await pressInDialog('Delete');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText('zeng zhi wei')).toBeVisible();
});

test('the photo still loads after the documents directory changes', async () => {
  const services = await renderDetail();
  const [fileName] = services.photoStore.photos.keys();
  services.photoStore.directory = 'file:///new-container/photos';
  await restartApp(services);
  await openPerson();
  const uris = screen.root
    .findAll(node => node.props.source?.uri)
    .map(node => node.props.source.uri);
  expect(new Set(uris)).toEqual(
    new Set([`file:///new-container/photos/${fileName}`]),
  );
});
