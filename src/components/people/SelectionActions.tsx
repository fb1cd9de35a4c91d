import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { deletePeople } from '../../usecases/people/deletePeople';
import { setPeopleEvent } from '../../usecases/people/setPeopleEvent';
import { tagPeople } from '../../usecases/people/tagPeople';
import { untagPeople } from '../../usecases/people/untagPeople';
import { EventSheet } from '../events/EventSheet';
import { TagSheet } from '../tags/TagSheet';
import { ConfirmDialog } from '../ui';
import { SelectionToolbar, type SelectionOverlay } from './SelectionToolbar';

interface Props {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** The tag that filters the list, which can be removed from the selection. */
  tag: string | undefined;
  /** Called after a successful commit. A failure keeps the selection. */
  onDone(): void;
}

/** Stays mounted outside selection mode, so that a sheet can finish closing. */
export function SelectionActions({
  selectedIds,
  tag,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<SelectionOverlay>();
  const personIds = [...(selectedIds ?? [])];
  const count = personIds.length;
  const { runAction, isPending } = useAction(
    async (write: () => Promise<void>, message: string) => {
      await write();
      closeOverlay();
      showToast({ message });
      onDone();
    },
  );

  function openOverlay(name: SelectionOverlay) {
    Keyboard.dismiss();
    setOverlay(name);
  }

  function closeOverlay() {
    setOverlay(undefined);
  }

  return (
    <>
      {selectedIds && (
        <SelectionToolbar
          selectedCount={count}
          tag={tag}
          isPending={isPending}
          onOpen={openOverlay}
          onUntag={removedTag =>
            runAction(
              () => untagPeople(context, personIds, removedTag),
              t('people.selection.untagged', { tag: removedTag }),
            )
          }
        />
      )}
      <TagSheet
        isVisible={overlay === 'tag'}
        onAdd={tags =>
          runAction(
            () => tagPeople(context, personIds, tags),
            t('people.selection.tagged', { count }),
          )
        }
        onClose={closeOverlay}
      />
      <EventSheet
        isVisible={overlay === 'event'}
        eventId={null}
        onChange={eventId =>
          runAction(
            () => setPeopleEvent(context, personIds, eventId),
            t('people.selection.eventChanged', { count }),
          )
        }
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title={t('people.selection.deleteTitle', { count })}
        message={t('people.selection.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          runAction(
            () => deletePeople(context, personIds),
            t('people.selection.deleted', { count }),
          )
        }
        onClose={closeOverlay}
      />
    </>
  );
}
