import { createPhotoUri, seedPerson } from '../context';
import { press, renderApp } from '../renderApp';

test('an export of two people has their names and notes and no images', async () => {
  const { fileSharer } = await renderApp(async context => {
    const photoUri = createPhotoUri(context);
    await seedPerson(context, { name: 'Ana', note: 'Cycles', photoUri });
    await seedPerson(context, { name: 'Bo', note: '两只灰狗' });
  });

  await press('You');
  await press('Export text');

  const [fileName, text] = fileSharer.shareTextFile.mock.lastCall;
  expect(fileName).toMatch(/\.txt$/);
  expect(text).toContain('Name: Ana\nNote: Cycles\n\nName: Bo\nNote: 两只灰狗');
  expect(text).not.toMatch(/\.jpg|file:|base64/);
});
