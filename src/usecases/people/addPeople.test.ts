import {
  launchContext,
  readStoredPeople,
  seedPerson,
} from '../../../test/context';
import { addPeople } from './addPeople';

const CONTACT = { name: 'Ana', source: 'contact', contactId: 'contact-1' };

test.each(['photo', 'screenshot', 'contact', 'qr', 'manual'])(
  'a person from source %s gets pinyin',
  async source => {
    const person = await seedPerson(await launchContext(), {
      name: '曾志偉',
      source,
    });
    expect(person.pinyin).toBe('zeng zhi wei');
  },
);

test('a Chinese alternate name supplies the pinyin', async () => {
  const person = await seedPerson(await launchContext(), {
    name: 'Kevin Hsu',
    altName: '許家豪',
  });
  expect(person.pinyin).toBe('xu jia hao');
});

test.each(['Lǚ Lì', 'lü3 li4'])(
  'pinyin %j is stored toneless and in lower case',
  async pinyin => {
    const person = await seedPerson(await launchContext(), {
      name: '吕丽',
      pinyin,
    });
    expect(person.pinyin).toBe('lü li');
  },
);

test('overlapping imports of one contact add one person', async () => {
  const context = await launchContext();
  await Promise.all([
    addPeople(context, [CONTACT]),
    addPeople(context, [CONTACT]),
  ]);
  expect(await readStoredPeople(context.services)).toHaveLength(1);
});

test('a repeated contact is omitted while namesakes are kept', async () => {
  const manualDraft = { name: 'Ana', source: 'manual' };
  const people = await addPeople(await launchContext(), [
    CONTACT,
    CONTACT,
    manualDraft,
    manualDraft,
  ]);
  expect(people.map(person => person.source)).toEqual([
    'contact',
    'manual',
    'manual',
  ]);
});
