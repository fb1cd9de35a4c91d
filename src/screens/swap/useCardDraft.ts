import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScannedPhoto } from './useScannedPhoto';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import type { CardField, ScannedCard } from '../../domain/qr';
import type { Person } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { addPeople } from '../../usecases/people/addPeople';
import { updatePersonFromCard } from '../../usecases/swap/updatePersonFromCard';

export interface CardDraft {
  name: string;
  note: string;
  photoUri: string | undefined;
  isPhotoLoading: boolean;
  isPhotoDropped: boolean;
  eventId: string | undefined;
  setEventId(eventId: string | undefined): void;
  isSaving: boolean;
  /** Both ways of saving return to the scanner. */
  addPerson(): void;
  updatePerson(person: Person, fields: readonly CardField[]): void;
}

/** Holds a scanned card until the user saves it. */
export function useCardDraft(
  card: ScannedCard,
  initialEventId: string | undefined,
): CardDraft {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const showToast = useShowToast();
  const photo = useScannedPhoto(card);
  const [eventId, setEventId] = useState(initialEventId);
  const { name, note } = card;
  const photoUri = photo?.uri;

  // One action serves both buttons, so that they cannot both write.
  const save = useAction(
    async (write: () => Promise<unknown>, message: string) => {
      await write();
      showToast({ message });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return {
    name,
    note,
    photoUri,
    isPhotoLoading: photo === undefined,
    isPhotoDropped: photo?.isDropped ?? false,
    eventId,
    setEventId,
    isSaving: save.isPending,
    addPerson: () =>
      save.runAction(
        () =>
          addPeople(context, [{ name, note, photoUri, eventId, source: 'qr' }]),
        t('swap.preview.saved', { name }),
      ),
    updatePerson: (person, fields) =>
      save.runAction(
        () =>
          updatePersonFromCard(
            context,
            person.id,
            { photo: photoUri, note, event: eventId },
            fields,
          ),
        t('swap.compare.updated', { name: person.name }),
      ),
  };
}
