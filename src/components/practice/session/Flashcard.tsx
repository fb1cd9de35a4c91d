import type { ReactElement } from 'react';
import { useAppState } from '../../../hooks/useAppState';
import { selectItemPhotoFileName } from '../../../store/selectors/session';
import { PackItemCard } from './PackItemCard';
import { PersonCard } from './PersonCard';

interface Props {
  itemId: string;
  /** The item whose photo is preloaded. */
  nextItemId?: string;
  isRevealed: boolean;
}

/** The card of a person or pack item. Its answer is not rendered until `isRevealed`. */
export function Flashcard({
  itemId,
  nextItemId,
  isRevealed,
}: Props): ReactElement | null {
  const person = useAppState(state => state.people.get(itemId));
  const packItem = useAppState(state => state.packItems.get(itemId));
  const nextPhotoFileName = useAppState(state =>
    selectItemPhotoFileName(state, nextItemId),
  );
  const cardProps = { isRevealed, nextPhotoFileName };
  if (person) {
    return <PersonCard person={person} {...cardProps} />;
  }
  return packItem ? <PackItemCard item={packItem} {...cardProps} /> : null;
}
