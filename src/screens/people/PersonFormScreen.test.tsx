import { screen } from '@testing-library/react-native';
import { readStoredPeople } from '../../../test/context';
import {
  flushUpdates,
  press,
  pressInDialog,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openForm() {
  const services = await renderApp();
  await press('Add');
  await press(/^Add manually/);
  return services;
}

test('a failed write keeps the edits and says so', async () => {
  const services = await openForm();
  await typeText('Name', 'Ana');
  services.keyValueStore.failNextWrite();
  await press('Save');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});

test('a double tap on Save during a slow write saves one person', async () => {
  const services = await openForm();
  await typeText('Name', 'Ana');
  const releaseWrites = services.keyValueStore.blockWrites();
  await press('Save');
  await press('Save');
  releaseWrites();
  await flushUpdates();
  expect(await readStoredPeople(services)).toHaveLength(1);
});

test('a cropped photo is stored and its temporary copies are deleted', async () => {
  const services = await openForm();
  services.photoPicker.queueResult([{ width: 3000, height: 4000 }]);
  await press('Add photo');
  await press('Choose from library');
  await press('Use this crop');
  await typeText('Name', 'Ana');
  await press('Save');
  expect([...services.photoStore.photos.values()]).toMatchObject([
    { width: 1024, height: 1024 },
  ]);
  expect(services.temporaryFiles.files.size).toBe(0);
});

test('leaving with unsaved edits asks first', async () => {
  await openForm();
  await typeText('Name', 'Ana');
  await press('Close');
  await pressInDialog('Discard');
  expect(screen.getByText('No people yet')).toBeVisible();
});
