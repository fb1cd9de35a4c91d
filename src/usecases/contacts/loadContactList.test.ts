import { launchContext } from '../../../test/context';
import { TIME_SLICE_MS } from '../timeSlices';
import { loadContactList } from './loadContactList';

async function createContext(names) {
  const context = await launchContext();
  context.services.contacts.addressBook.push(
    ...names.map((name, index) => ({ id: `contact-${index}`, name })),
  );
  return context;
}

function loadList(context, controller = new AbortController()) {
  return loadContactList(context, controller.signal);
}

afterEach(() => jest.restoreAllMocks());

test('Chinese names are sorted by pinyin among Latin names', async () => {
  const { contacts } = await loadList(
    await createContext(['Zoë', '王芳', 'ana', '陳怡君']),
  );
  expect(contacts.map(contact => contact.name)).toEqual([
    'ana',
    '陳怡君',
    '王芳',
    'Zoë',
  ]);
});

test('nameless contacts are counted instead of listed', async () => {
  expect(await loadList(await createContext(['', 'Ana', '']))).toMatchObject({
    contacts: [{ name: 'Ana' }],
    namelessCount: 2,
  });
});

test('it yields to the event loop whenever a time slice has elapsed', async () => {
  const context = await createContext(Array(10).fill('Ana'));
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += TIME_SLICE_MS));
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  await loadList(context);
  expect(setTimeoutSpy.mock.calls.length).toBeGreaterThanOrEqual(10);
});

test('an aborted load rejects', async () => {
  const controller = new AbortController();
  const pendingList = loadList(await createContext(['Ana']), controller);
  controller.abort();
  await expect(pendingList).rejects.toThrow('aborted');
});
