import type { Answer } from '../../domain/scheduling';
import type { AppState } from '../appStore';

/** False once the card of `answer` has been rated again, reset or deleted. */
export function selectCanUndo(state: AppState, { cardState }: Answer): boolean {
  return state.cardStates.get(cardState.itemId) === cardState;
}

export function selectIsUnpractisedPerson(
  state: AppState,
  itemId: string,
): boolean {
  return (
    state.people.has(itemId) && !state.cardStates.get(itemId)?.lastReviewedAt
  );
}

/** Returns the photo of a person, or the prompt image of a pack item. */
export function selectItemPhotoFileName(
  state: AppState,
  itemId: string | undefined,
): string | undefined {
  return itemId
    ? (state.people.get(itemId) ?? state.packItems.get(itemId))?.photoFileName
    : undefined;
}

/** Returns the name of a person, or the answer of a pack item. */
export function selectAnswerText(state: AppState, itemId: string): string {
  return (
    state.people.get(itemId)?.name ?? state.packItems.get(itemId)?.answer ?? ''
  );
}
