import { getContactStatus } from '../../domain/contacts/contactStatus';
import { getCenteredSquare } from '../../domain/geometry';
import type {
  PersonDraft,
  PersonFields,
} from '../../domain/people/personFields';
import { selectSavedContactIds } from '../../store/selectors/contacts';
import type { AppContext } from '../appContext';
import { ImageWorkspace } from '../images/ImageWorkspace';
import { addPeople } from '../people/addPeople';
import { assertBatchSize } from '../storage/assertions';

interface ImportOptions {
  groups?: Pick<PersonFields, 'tags' | 'eventId'>;
  signal?: AbortSignal;
  onProgress?(processedCount: number): void;
}

export interface ImportReport {
  addedCount: number;
  /** Contacts that were already added, have no valid name or no longer exist. */
  skippedCount: number;
  /** The added people whose photo could not be read. */
  namesWithoutPhoto: string[];
}

/** Returns the URI of a square copy, or undefined if `uri` cannot be decoded. */
async function copyPhoto(
  workspace: ImageWorkspace,
  uri: string,
): Promise<string | undefined> {
  try {
    const image = await workspace.openStoredPhoto(uri);
    return (await workspace.cropImage(image, getCenteredSquare(image))).uri;
  } catch {
    return undefined;
  }
}

/**
 * Copies the name and photo of each contact into a new person, in one commit.
 * Returns undefined, and adds no one, if `signal` is aborted before the save.
 */
export async function importContacts(
  context: AppContext,
  contactIds: readonly string[],
  { groups, signal, onProgress }: ImportOptions = {},
): Promise<ImportReport | undefined> {
  assertBatchSize(contactIds);
  const savedContactIds = selectSavedContactIds(context.store.getState());
  const workspace = new ImageWorkspace(context.services);
  const drafts: PersonDraft[] = [];
  const idsWithPhoto = new Set<string | undefined>();
  try {
    for (const [index, contactId] of contactIds.entries()) {
      const contact = await context.services.contacts.getContact(contactId);
      if (
        contact &&
        getContactStatus(contact, savedContactIds) === 'importable'
      ) {
        drafts.push({
          ...groups,
          source: 'contact',
          contactId,
          name: contact.name,
          photoUri:
            contact.photoUri && (await copyPhoto(workspace, contact.photoUri)),
        });
        if (contact.photoUri) {
          idsWithPhoto.add(contactId);
        }
      }
      if (signal?.aborted) {
        return undefined;
      }
      onProgress?.(index + 1);
    }
    const people = await addPeople(context, drafts);
    return {
      addedCount: people.length,
      skippedCount: contactIds.length - people.length,
      namesWithoutPhoto: people
        .filter(
          person => idsWithPhoto.has(person.contactId) && !person.photoFileName,
        )
        .map(person => person.name),
    };
  } finally {
    await workspace.close();
  }
}
