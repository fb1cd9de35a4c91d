import { screen } from '@testing-library/react-native';
import { createPhotoUri, seedPerson } from '../../test/context';
import { press, renderApp } from '../../test/renderApp';

async function openCrashingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp(context =>
    seedPerson(context, { name: 'Ana', photoUri: createPhotoUri(context) }),
  );
  const getPhotoUri = jest
    .spyOn(services.photoStore, 'getPhotoUri')
    .mockImplementation(() => {
      throw new Error('Simulated render failure.');
    });
  await press('People');
  return getPhotoUri;
}

test('a crashed screen leaves the other tabs usable', async () => {
  await openCrashingScreen();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await press('Packs');
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('Retry renders the screen again', async () => {
  (await openCrashingScreen()).mockRestore();
  await press('Retry');
  expect(screen.getByText('Ana')).toBeVisible();
});
