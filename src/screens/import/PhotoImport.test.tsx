import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredPeople } from '../../../test/context';
import { createGroupPhoto, importPhotos } from '../../../test/importImages';
import {
  flushUpdates,
  press,
  pressInDialog,
  typeText,
} from '../../../test/renderApp';
import { i18n } from '../../i18n';

test('cancelling the picker offers to open it again', async () => {
  const services = await importPhotos({ status: 'cancelled' });
  services.photoPicker.queueResult([createGroupPhoto(2)]);
  await press('Choose photos');
  expect(screen.getByText('2 of 2 faces')).toBeOnTheScreen();
});

test('tapping a box on the photo deselects its face', async () => {
  await importPhotos([createGroupPhoto(2)]);
  fireEvent.press(
    screen.getAllByTestId('faceBox', { includeHiddenElements: true })[1],
  );
  expect(screen.getByLabelText('Face 2')).not.toBeChecked();
});

test('a reselected face still has its name', async () => {
  await importPhotos([createGroupPhoto(2)]);
  await typeText('Name 1', 'Ana');
  await press('Select none');
  await press('Face 1');
  expect(screen.getByLabelText('Name 1')).toHaveDisplayValue('Ana');
});

test('a kept face without a name blocks saving', async () => {
  const services = await importPhotos([createGroupPhoto(2)]);
  await typeText('Name 1', 'Ana');
  await press('Save 2 people');
  expect(screen.getByText('Fill this in to save')).toBeOnTheScreen();
  expect(await readStoredPeople(services)).toEqual([]);
});

test('one tap removes the faces without a name', async () => {
  await importPhotos([createGroupPhoto(3)]);
  await typeText('Name 2', 'Ana');
  await press('Save 3 people');
  await press('Remove 2 without a name');
  expect(screen.getByLabelText('Save 1 person')).toBeOnTheScreen();
});

test.each([
  ['finds no face', createGroupPhoto(0)],
  ['fails', { ...createGroupPhoto(2), shouldFailDetection: true }],
])('a face is cropped manually when detection %s', async (_, photo) => {
  const services = await importPhotos([photo]);
  await press('No faces found; crop manually');
  await press('Use this crop');
  await typeText('Name 1', 'Ana');
  await press('Save 1 person');
  expect(services.photoStore.photos.size).toBe(1);
});

test('an unreadable photo is reported and the others are kept', async () => {
  await importPhotos([
    { width: 0, height: 0, isUnreadable: true },
    createGroupPhoto(2),
  ]);
  expect(
    screen.getByText("Photo 1 was skipped. Couldn't read that photo."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Save 2 people')).toBeOnTheScreen();
});

test('a photo over 100 megapixels is refused', async () => {
  await importPhotos([{ width: 12000, height: 9000 }]);
  expect(screen.getByText(/up to 100 megapixels/)).toBeOnTheScreen();
});

test('more than 50 photos are refused', async () => {
  await importPhotos(Array(51).fill(createGroupPhoto(1)));
  expect(
    screen.getByText('One import holds up to 50 images'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name 1')).toBeNull();
});

test('cancelling the reading keeps the photos that have finished', async () => {
  const services = await importPhotos({ status: 'cancelled' });
  const { faces } = createGroupPhoto(1);
  let finishDetection;
  jest
    .spyOn(services.faceFinder, 'findFaces')
    .mockResolvedValueOnce(faces)
    .mockReturnValueOnce(new Promise(resolve => (finishDetection = resolve)));
  services.photoPicker.queueResult([createGroupPhoto(1), createGroupPhoto(1)]);
  await press('Choose photos');
  expect(screen.getByText('Finding faces in photo 2 of 2')).toBeOnTheScreen();
  await press('Cancel');
  finishDetection(faces);
  await flushUpdates();
  expect(screen.getByLabelText('Save 1 person')).toBeOnTheScreen();
});

test('discarding deletes the temporary copies', async () => {
  const services = await importPhotos([createGroupPhoto(2)]);
  await press('Back');
  await pressInDialog('Discard');
  expect(services.temporaryFiles.files.size).toBe(0);
});

test('an open photo menu follows the language', async () => {
  await importPhotos([createGroupPhoto(1)]);
  await press('Change photo 1');
  await act(() => i18n.changeLanguage('zh-Hant'));
  expect(screen.getByText(i18n.t('common.photo.adjust'))).toBeOnTheScreen();
});

test('the crop stays open until its image is ready', async () => {
  const services = await importPhotos([createGroupPhoto(0)]);
  services.imageProcessor.cropImage = () => new Promise(() => {});
  await press('No faces found; crop manually');
  await press('Use this crop');
  expect(screen.getByLabelText('Use this crop')).toBeBusy();
});

test('a slow save does not close a screen opened after leaving', async () => {
  const services = await importPhotos([createGroupPhoto(1)]);
  await typeText('Name 1', 'Ana');
  const releaseWrites = services.keyValueStore.blockWrites();
  await press('Save 1 person');
  await press('Back');
  await pressInDialog('Discard');
  await press('Swap cards');
  releaseWrites();
  await flushUpdates();
  expect(screen.getByLabelText('Create my card')).toBeVisible();
});
