import { screen } from '@testing-library/react-native';
import { readStoredPeople, seedPerson } from '../../../test/context';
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

test('composing "huang" into 黄 at 79 characters is not cut off', async () => {
  const services = await openForm();
  const prefix = '王'.repeat(79);
  await typeText('Name', `${prefix}huang`);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(`${prefix}huang`);
  // `changeText` bypasses the native limit, so the prop is checked directly.
  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
  await typeText('Name', `${prefix}黄`);
  await press('Save');
  expect(await readStoredPeople(services)).toMatchObject([
    { name: `${prefix}黄` },
  ]);
});

test('a name of 81 characters is refused on save', async () => {
  await openForm();
  await typeText('Name', '王'.repeat(81));
  await press('Save');
  expect(screen.getByText('Use 80 characters or fewer')).toBeVisible();
});

test('pinyin follows the name as it is typed', async () => {
  await openForm();
  await typeText('Name', '曾');
  await typeText('Name', '曾志偉');
  expect(screen.getByLabelText('Pinyin')).toHaveDisplayValue('zeng zhi wei');
});

test('edited pinyin stops following the name', async () => {
  await openForm();
  await typeText('Name', '曾');
  await typeText('Pinyin', 'tsang');
  await typeText('Name', '曾志偉');
  expect(screen.getByLabelText('Pinyin')).toHaveDisplayValue('tsang');
});

describe('with 陳偉 saved', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(context =>
      seedPerson(context, { name: '陳偉' }),
    );
    await press('People');
  });

  test('the same name in the other script is marked before saving', async () => {
    await press('Add people');
    await press(/^Add manually/);
    await typeText('Name', '陈伟');
    expect(screen.getByText(/already saved/)).toBeVisible();
  });

  test.each([
    ['the alternate name', 'Wayne Chen'],
    ['both names', '陈伟'],
  ])('a match of %s is marked once', async (_, name) => {
    await press('Add people');
    await press(/^Add manually/);
    await typeText('Name', name);
    await typeText('Alternate name', '陳偉');
    expect(screen.getByText(/already saved/)).toBeVisible();
  });

  test('a person added during a search is listed', async () => {
    await typeText('Search people', 'chen');
    await press('Add people');
    await press(/^Add manually/);
    await typeText('Name', 'Ana');
    await press('Save');
    expect(screen.getByText('Ana')).toBeVisible();
  });

  test('a slow save closes no other screen after the form was left', async () => {
    await press(/^陳偉/);
    await press('Edit');
    const releaseWrites = services.keyValueStore.blockWrites();
    await typeText('Note', 'Cycles');
    await press('Save');
    await press('Close');
    await pressInDialog('Discard');
    releaseWrites();
    await flushUpdates();
    expect(screen.getByLabelText('Reset progress')).toBeVisible();
  });

  test('the person being edited is not their own duplicate', async () => {
    await press(/^陳偉/);
    await press('Edit');
    expect(screen.queryByText(/this name/)).toBeNull();
  });

  test('a name from the search field arrives with its pinyin', async () => {
    await typeText('Search people', '單雄');
    await press('Add “單雄”');
    expect(screen.getByLabelText('Pinyin')).toHaveDisplayValue('shan xiong');
  });
});
