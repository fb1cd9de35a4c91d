import type { ReactElement, ReactNode } from 'react';
import { useAppState } from '../../../hooks/useAppState';
import { selectItemPhotoFileName } from '../../../store/selectors/session';
import { PackItemCard } from './PackItemCard';
import { PersonCard } from './PersonCard';

interface Props {
  itemId: string;
  /** The item whose photo is preloaded. */
  nextItemId?: string;
  isRevealed: boolean;
  /** The chips on the front. */
  children?: ReactNode;
}

/** The card of a person or pack item. Its answer is not rendered until `isRevealed`. */
export function Flashcard({
  itemId,
  nextItemId,
  ...props
}: Props): ReactElement | null {
  const person = useAppState(state => state.people.get(itemId));
  const packItem = useAppState(state => state.packItems.get(itemId));
  const nextPhotoFileName = useAppState(state =>
    selectItemPhotoFileName(state, nextItemId),
  );
  const cardProps = { ...props, nextPhotoFileName };
  if (person) {
    return <PersonCard person={person} {...cardProps} />;
  }
  return packItem ? <PackItemCard item={packItem} {...cardProps} /> : null;
}
