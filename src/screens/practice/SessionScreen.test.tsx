import { act, screen } from '@testing-library/react-native';
import { readStoredTables, seedPerson } from '../../../test/context';
import {
  answerCard,
  pressInStepFooter,
  readStoredCardStates,
  renderSession,
  revealCard,
  seedDuePeople,
} from '../../../test/practice';
import { flushUpdates, press, renderApp } from '../../../test/renderApp';
import { RatingButtons } from '../../components/practice/session/RatingButtons';

function renderThreeDue() {
  return renderSession(context => seedDuePeople(context, ['Ana', 'Bo', 'Cy']));
}

async function countStoredReviews(services) {
  const { reviewCounts } = await readStoredTables(services);
  return reviewCounts.get('2027-01-11')?.count ?? 0;
}

describe('a double tap', () => {
  test('on Reveal rates nothing', async () => {
    const services = await renderThreeDue();
    await revealCard();
    await press('Hard');
    expect(await countStoredReviews(services)).toBe(0);
  });

  test('on Got it during a slow write records one review', async () => {
    const services = await renderThreeDue();
    const releaseWrites = services.keyValueStore.blockWrites();
    await answerCard('Got it');
    await press('Got it');
    releaseWrites();
    await flushUpdates();
    expect(await countStoredReviews(services)).toBe(1);
  });

  test('on Got it before the next card has rendered records one review', async () => {
    const services = await renderThreeDue();
    await revealCard();
    // A tap that arrives between the write and the render calls this handler.
    const { onRate } = screen.UNSAFE_getByType(RatingButtons).props;
    await pressInStepFooter('Got it');
    await act(async () => onRate('good'));
    await flushUpdates();
    expect(await countStoredReviews(services)).toBe(1);
  });

  test('on Got it does not reveal the next card', async () => {
    await renderThreeDue();
    await answerCard('Got it');
    await press('Reveal');
    expect(screen.queryByText('Bo')).toBeNull();
  });

  test('on the last Got it does not close the summary', async () => {
    await renderSession(context => seedDuePeople(context, ['Ana']));
    await answerCard('Got it');
    await press('Done');
    expect(screen.getByText('Session complete')).toBeVisible();
  });
});

describe('undo', () => {
  test('leaves all three due with their card states restored', async () => {
    const services = await renderThreeDue();
    const cardStates = await readStoredCardStates(services);
    await answerCard('Got it');
    await press('Undo last answer');
    await press('Close');
    expect(screen.getByText('3 due')).toBeVisible();
    expect(await readStoredCardStates(services)).toEqual(cardStates);
  });

  test('of Forgot removes the re-queued card', async () => {
    await renderThreeDue();
    await answerCard('Forgot');
    expect(screen.getByLabelText('Card 2 of 4')).toBeVisible();
    await press('Undo last answer');
    expect(screen.getByLabelText('Card 1 of 3')).toBeVisible();
  });

  test('of the final card returns from the summary', async () => {
    await renderSession(context => seedDuePeople(context, ['Ana']));
    await answerCard('Got it');
    await press('Undo last answer');
    expect(screen.getByText('Who is this?')).toBeVisible();
  });

  test('is disabled before the first answer', async () => {
    await renderThreeDue();
    expect(screen.getByLabelText('Undo last answer')).toBeDisabled();
  });

  test('that fails keeps the answer and says so', async () => {
    const services = await renderThreeDue();
    await answerCard('Got it');
    services.keyValueStore.failNextWrite();
    await press('Undo last answer');
    expect(screen.getByText("Couldn't save, try again")).toBeVisible();
    expect(screen.getByLabelText('Card 2 of 3')).toBeVisible();
  });
});

test('a failed rating keeps the revealed card and says so', async () => {
  const services = await renderThreeDue();
  services.keyValueStore.failNextWrite();
  await answerCard('Got it');
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  expect(screen.getByText('Ana')).toBeVisible();
});

test('a failed rating can be repeated', async () => {
  const services = await renderThreeDue();
  services.keyValueStore.failNextWrite();
  await answerCard('Got it');
  await press('Got it');
  expect(await countStoredReviews(services)).toBe(1);
});

test('closing keeps the completed answers and says so', async () => {
  await renderThreeDue();
  await answerCard('Got it');
  await press('Close');
  expect(screen.getByText('1 answer saved')).toBeVisible();
  expect(screen.getByText('2 due')).toBeVisible();
});

test('each rating button shows its interval', async () => {
  await renderSession(context =>
    seedPerson(context, { name: 'Ana' }, { box: 3 }),
  );
  await revealCard();
  expect(screen.getByLabelText('Forgot')).toHaveTextContent(/10 min$/);
  expect(screen.getByLabelText('Hard')).toHaveTextContent(/3\.5 days$/);
  expect(screen.getByLabelText('Got it')).toHaveTextContent(/14 days$/);
});

test('a saved rating plays a haptic effect', async () => {
  const services = await renderThreeDue();
  await answerCard('Got it');
  expect(services.haptics.playEffect).toHaveBeenLastCalledWith('success');
});

describe('Practise anyway', () => {
  const dueAt = new Date(2027, 1, 1).toISOString();
  let services;

  beforeEach(async () => {
    services = await renderApp(context =>
      seedPerson(context, { name: 'Ana' }, { box: 3, dueAt }),
    );
    await press('Practise anyway');
    await revealCard();
  });

  test('says that only Forgot counts, and shows only its interval', () => {
    expect(screen.getByText(/only Forgot changes the schedule/)).toBeVisible();
    expect(screen.getByText('10 min')).toBeVisible();
    expect(screen.queryByText(/days/)).toBeNull();
  });

  test('leaves the schedule unchanged after Got it', async () => {
    await pressInStepFooter('Got it');
    expect(await readStoredCardStates(services)).toMatchObject([
      { box: 3, dueAt },
    ]);
  });
});
