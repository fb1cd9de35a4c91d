import { useState, type ReactElement } from 'react';
import { useAppContext } from '../../context/AppContextProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { selectNamesakeFinder } from '../../store/selectors/duplicates';
import { NamesakePreview } from './NamesakePreview';
import { NewPersonPreview } from './NewPersonPreview';
import { useCardDraft } from './useCardDraft';

export function CardPreviewScreen({
  route,
}: StackScreenProps<'CardPreview'>): ReactElement {
  const { card, eventId } = route.params;
  const { store } = useAppContext();
  const draft = useCardDraft(card, eventId);
  // Read once: saving the card would make it its own namesake.
  const [namesakes] = useState(() =>
    selectNamesakeFinder(store.getState())(card.name),
  );
  const [firstNamesake] = namesakes;
  return firstNamesake ? (
    <NamesakePreview
      draft={draft}
      namesakes={namesakes}
      initialPerson={firstNamesake}
    />
  ) : (
    <NewPersonPreview draft={draft} />
  );
}
