import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useLeaveGuard } from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { noteSchema } from '../../domain/people/personFields';
import type { CardField, ScannedCard } from '../../domain/qr';
import type { Person } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { addPeople } from '../../usecases/people/addPeople';
import { updatePersonFromCard } from '../../usecases/swap/updatePersonFromCard';
import { closeScreen } from '../closeScreen';
import { useScannedPhoto } from './useScannedPhoto';

const noteFormSchema = z.object({ note: noteSchema });

export interface CardDraft {
  name: string;
  note: string;
  /** Holds the note that `addPerson` saves, which starts as the card's. */
  noteControl: Control<{ note: string }>;
  /** Render this with the field of `noteControl`. */
  discardDialog: ReactElement;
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
  const noteForm = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note },
  });
  const { discardDialog, allowLeaving } = useLeaveGuard(
    noteForm.formState.isDirty,
  );

  // One action serves both buttons, so that they cannot both write.
  const save = useAction(
    async (write: () => Promise<unknown>, message: string) => {
      await write();
      showToast({ message });
      allowLeaving();
      closeScreen(navigation);
    },
  );

  return {
    name,
    note,
    noteControl: noteForm.control,
    discardDialog,
    photoUri,
    isPhotoLoading: photo === undefined,
    isPhotoDropped: photo?.isDropped ?? false,
    eventId,
    setEventId,
    isSaving: save.isPending,
    addPerson: noteForm.handleSubmit(fields =>
      save.runAction(
        () =>
          addPeople(context, [
            { ...fields, name, photoUri, eventId, source: 'qr' },
          ]),
        t('swap.preview.saved', { name }),
      ),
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
