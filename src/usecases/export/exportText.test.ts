import {
  commitChanges,
  createOnboardedContext,
  createPhotoUri,
  seedPerson,
} from '../../../test/context';
import { i18n } from '../../i18n';
import { exportText } from './exportText';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let context;

beforeEach(async () => {
  await i18n.changeLanguage('en');
  context = await createOnboardedContext();
});

async function exportFile() {
  await exportText(context);
  const [fileName, text] =
    context.services.fileSharer.shareTextFile.mock.lastCall;
  return { fileName, text, blocks: text.trimEnd().split('\n\n') };
}

function seedPack(items) {
  return commitChanges(context, {
    put: {
      packs: [{ id: 'pack', title: 'Capitals', createdAt: CREATED_AT }],
      packItems: items.map((item, index) => ({
        id: `item${index}`,
        packId: 'pack',
        position: index,
        ...item,
      })),
    },
  });
}

test('shares nothing from an empty app', async () => {
  expect(await exportText(context)).toBe('empty');
  expect(context.services.fileSharer.shareTextFile).not.toHaveBeenCalled();
});

test('names the file after the date', async () => {
  await seedPerson(context, { name: 'Ana' });
  expect((await exportFile()).fileName).toBe('Namewell-2027-01-11.txt');
});

test('starts with a byte order mark', async () => {
  await seedPerson(context, { name: '王芳' });
  expect((await exportFile()).text[0]).toBe('\ufeff');
});

test('says that the file cannot restore the app', async () => {
  await seedPerson(context, { name: 'Ana' });
  expect((await exportFile()).blocks[0]).toContain('cannot restore the app');
});

test('writes every text field of a person in one block', async () => {
  const event = {
    id: 'event',
    code: 'K7Q2M9XA',
    name: 'Offsite',
    date: '2027-01-10',
    joinedAt: CREATED_AT,
  };
  await commitChanges(context, { put: { events: [event] } });
  await seedPerson(context, {
    name: '王芳',
    altName: 'Fiona Wang',
    pinyin: 'wang fang',
    eventId: event.id,
    tags: ['Design', 'Taipei'],
    note: 'Two greyhounds',
  });
  expect((await exportFile()).blocks.at(-1).split('\n')).toEqual([
    'Name: 王芳',
    'Alternate name: Fiona Wang',
    'Pinyin: wang fang',
    'Event: Offsite',
    'Tags: Design, Taipei',
    'Note: Two greyhounds',
  ]);
});

test('leaves out empty fields and a deleted event', async () => {
  await seedPerson(context, { name: 'Ana', eventId: 'deleted' });
  expect((await exportFile()).blocks.at(-1)).toBe('Name: Ana');
});

test('keeps a multi-line note inside its block', async () => {
  await seedPerson(context, { name: 'Ana', note: 'Cycles\n\nName: Bo' });
  expect((await exportFile()).blocks.at(-1)).toBe(
    'Name: Ana\nNote: Cycles\n  | \n  | Name: Bo',
  );
});

test('sorts people by name, ignoring case and accents, and Chinese by pinyin', async () => {
  for (const name of ['Zoe', '王芳', 'Émile', 'ana']) {
    await seedPerson(context, { name });
  }
  const { text } = await exportFile();
  expect(text.match(/(?<=^Name: ).*/gm)).toEqual([
    'ana',
    'Émile',
    '王芳',
    'Zoe',
  ]);
});

test('lists packs after people', async () => {
  await seedPack([{ prompt: 'France', answer: 'Paris' }]);
  await seedPerson(context, { name: 'Ana' });
  expect((await exportFile()).text).toMatch(
    /People \(1\).*Ana.*Packs \(1\).*Pack: Capitals.*Paris/s,
  );
});

test('lists the items of a pack in their own order', async () => {
  await seedPack([
    { prompt: 'France', answer: 'Paris', position: 2 },
    { prompt: 'Peru', answer: 'Lima', position: 1 },
  ]);
  expect((await exportFile()).blocks.slice(-2)).toEqual([
    'Prompt: Peru\nAnswer: Lima',
    'Prompt: France\nAnswer: Paris',
  ]);
});

test('marks an image prompt without its file name', async () => {
  await seedPack([{ prompt: '', photoFileName: 'flag.jpg', answer: 'Peru' }]);
  expect((await exportFile()).blocks.at(-1)).toBe(
    'Prompt: (picture)\nAnswer: Peru',
  );
});

test("holds no trace of a person's photo", async () => {
  await seedPerson(context, { name: 'Ana', photoUri: createPhotoUri(context) });
  expect((await exportFile()).blocks.at(-1)).toBe('Name: Ana');
});

test('uses the current language', async () => {
  await i18n.changeLanguage('zh-Hant');
  await seedPerson(context, { name: 'Ana', note: '設計團隊' });
  expect((await exportFile()).blocks.at(-1)).toBe('姓名：Ana\n備註：設計團隊');
});
