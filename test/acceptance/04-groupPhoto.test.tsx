import { readStoredPeople } from '../context';
import { createGroupPhoto, importPhotos } from '../importImages';
import { press, typeText } from '../renderApp';

test('keeping two of four faces saves exactly two people with cropped photos', async () => {
  const services = await importPhotos([createGroupPhoto(4)]);
  await press('Face 2');
  await press('Face 4');
  await typeText('Name 1', 'Ana');
  await typeText('Name 3', 'Bo');
  await press('Save 2 people');

  const saved = (await readStoredPeople(services)).map(person => ({
    ...person,
    photo: services.photoStore.photos.get(person.photoFileName),
  }));
  const size = { width: 1024, height: 1024 };
  expect(saved).toMatchObject([
    { name: 'Ana', source: 'photo', photo: { ...size, area: { x: 100 } } },
    { name: 'Bo', source: 'photo', photo: { ...size, area: { x: 2900 } } },
  ]);
});
