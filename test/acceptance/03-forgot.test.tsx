import { screen } from '@testing-library/react-native';
import { seedPerson } from '../context';
import {
  answerCard,
  readStoredCardStates,
  renderSession,
  revealCard,
} from '../practice';

let services;
let ana;

beforeEach(async () => {
  services = await renderSession(async context => {
    const dueAt = new Date(2027, 0, 1).toISOString();
    ana = await seedPerson(context, { name: 'Ana' }, { box: 3, dueAt });
    await seedPerson(context, { name: 'Bo' });
  });
  await answerCard('Forgot');
});

test('Forgot moves a person from box 3 to box 1 and counts a lapse', async () => {
  expect(await readStoredCardStates(services)).toContainEqual(
    expect.objectContaining({ itemId: ana.id, box: 1, lapses: 1 }),
  );
});

test('the forgotten card reappears later in the same session', async () => {
  await answerCard('Got it');
  await revealCard();
  expect(screen.getByText('Ana')).toBeVisible();
});
