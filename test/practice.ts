import { act } from '@testing-library/react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/components/practice/session/StepFooter';
import { createCardState } from '../src/domain/scheduling';
import { commitChanges, readStoredTables, seedPerson } from './context';
import { press, renderApp } from './renderApp';

/** The buttons of a `StepFooter` ignore taps when they first appear. */
export async function pressInStepFooter(label) {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
  await press(label);
}

export function revealCard() {
  return pressInStepFooter('Reveal');
}

/** Reveals the current card and presses "Forgot", "Hard" or "Got it". */
export async function answerCard(ratingLabel) {
  await revealCard();
  await pressInStepFooter(ratingLabel);
}

export async function readStoredCardStates(services) {
  return [...(await readStoredTables(services)).cardStates.values()];
}

/** Saves people who are due in the order of `names`. */
export async function seedDuePeople(context, names) {
  for (const [index, name] of names.entries()) {
    const dueAt = new Date(2027, 0, 1, 0, index).toISOString();
    await seedPerson(context, { name }, { dueAt });
  }
}

/** Saves a pack whose items are due; each of `items` has `prompt` and `answer`. */
export function seedPack(context, title, items) {
  const now = context.services.clock.getNow();
  const packItems = items.map((item, position) => ({
    ...item,
    id: `${title}-${position}`,
    packId: title,
    position,
  }));
  return commitChanges(context, {
    put: {
      packs: [{ id: title, title, createdAt: now.toISOString() }],
      packItems,
      cardStates: packItems.map(({ id }) =>
        createCardState({ id, itemType: 'packItem', itemId: id }, now),
      ),
    },
  });
}

/** Renders the app after `seed(context)` and presses "Start session". */
export async function renderSession(seed) {
  const services = await renderApp(seed);
  await press('Start session');
  return services;
}
