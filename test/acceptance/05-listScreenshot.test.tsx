import { readStoredPeople } from '../context';
import { createRosterScreenshot, importScreenshots } from '../importImages';
import { press, typeText } from '../renderApp';

test('correcting one name and deleting one row saves only the corrected rows', async () => {
  const services = await importScreenshots([
    createRosterScreenshot(['Ana Silva', 'Rafael Pernberton', 'Bo Mensah']),
  ]);
  await typeText('Name 2', 'Rafael Pemberton');
  await press('Delete row 3');
  expect(await readStoredPeople(services)).toEqual([]);
  await press('Save 2 people');

  expect(await readStoredPeople(services)).toMatchObject([
    { name: 'Ana Silva', source: 'screenshot' },
    { name: 'Rafael Pemberton', source: 'screenshot' },
  ]);
});
