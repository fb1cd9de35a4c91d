import {
  launchContext,
  readStoredPeople,
  seedPerson,
} from '../../../test/context';
import { updatePerson } from './updatePerson';

async function getPinyinAfter(draft, ...updates) {
  const context = await launchContext();
  const { id } = await seedPerson(context, draft);
  for (const fields of updates) {
    await updatePerson(context, id, fields);
  }
  const [person] = await readStoredPeople(context.services);
  return person.pinyin;
}

test('derived pinyin follows a changed name', async () => {
  expect(await getPinyinAfter({ name: '王芳' }, { name: '李芳' })).toBe(
    'li fang',
  );
});

test('derived pinyin is removed when the name stops being Chinese', async () => {
  expect(
    await getPinyinAfter({ name: '王芳' }, { name: 'Fiona' }),
  ).toBeUndefined();
});

test('edited pinyin survives a changed name', async () => {
  expect(
    await getPinyinAfter(
      { name: '王芳', pinyin: 'wong fong' },
      { name: '王方' },
    ),
  ).toBe('wong fong');
});

test('cleared pinyin stays empty through later edits', async () => {
  expect(
    await getPinyinAfter(
      { name: '田中' },
      { pinyin: '' },
      { note: 'From Osaka' },
    ),
  ).toBeUndefined();
});
