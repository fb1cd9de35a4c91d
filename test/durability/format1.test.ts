import { TABLE_NAMES } from '../../src/repositories/tables';
import { launchContext } from '../context';
import { createFixtureServices } from '../fixtures/createFixtureServices';
// Released data: never edit this fixture. A new format adds its own.
import fixture from '../fixtures/format1.json';

function launchWithFixture() {
  return launchContext(createFixtureServices(fixture));
}

function listFixtureRecords(table) {
  return Object.entries(fixture.rows)
    .filter(([key]) => key.startsWith(`${table}:`))
    .map(([, record]) =>
      table === 'people' ? { ...record, searchKey: expect.anything() } : record,
    );
}

test.each(TABLE_NAMES.filter(table => table !== 'reviewLogs'))(
  'format 1 %s open unchanged',
  async table => {
    const { store } = await launchWithFixture();
    const records = [...store.getState()[table].values()];
    expect(records).not.toEqual([]);
    expect(records).toMatchObject(listFixtureRecords(table));
  },
);

test('a format 1 review log opens unchanged', async () => {
  const { repository } = await launchWithFixture();
  const [log] = listFixtureRecords('reviewLogs');
  expect(await repository.readReviewLog(log.itemId)).toEqual(log);
});

test('format 1 photos are kept', async () => {
  const { services } = await launchWithFixture();
  expect(await services.photoStore.listPhotos()).toEqual(fixture.photos);
});
