import { v4 as createUuid } from 'uuid';
import { buildPerson } from '../../domain/people/buildPerson';
import {
  EMPTY_PERSON_FIELDS,
  type PersonDraft,
} from '../../domain/people/personFields';
import type { Person } from '../../domain/records';
import { createCardState } from '../../domain/scheduling';
import { selectTags } from '../../store/selectors/tags';
import type { AppContext } from '../appContext';
import { assertBatchSize } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';

/** Drops each draft whose `contactId` a saved person or an earlier draft has. */
function excludeAddedContacts(
  drafts: readonly PersonDraft[],
  people: ReadonlyMap<string, Person>,
): readonly PersonDraft[] {
  if (!drafts.some(draft => draft.contactId)) {
    return drafts;
  }
  const contactIds = new Set<string | undefined>();
  people.forEach(person => contactIds.add(person.contactId));
  return drafts.filter(({ contactId }) => {
    const isNew = !contactId || !contactIds.has(contactId);
    contactIds.add(contactId);
    return isNew;
  });
}

/**
 * Saves all of `drafts` or none, each with a card that is due now. The result
 * omits contacts that were already added.
 */
export function addPeople(
  context: AppContext,
  drafts: readonly PersonDraft[],
): Promise<Person[]> {
  return runTransaction(context, async ({ state, now, savePhoto, commit }) => {
    assertBatchSize(drafts);
    const newDrafts = excludeAddedContacts(drafts, state.people);
    if (newDrafts.length === 0) {
      return [];
    }
    const knownTags = [
      ...selectTags(state),
      ...new Set(drafts.flatMap(draft => draft.tags ?? [])),
    ];
    const people: Person[] = [];
    for (const { source, contactId, photoUri, ...fields } of newDrafts) {
      const id = createUuid();
      const photoFileName = photoUri && (await savePhoto(id, photoUri));
      const identity = {
        id,
        source,
        contactId,
        photoFileName,
        createdAt: now.toISOString(),
      };
      people.push(
        buildPerson(
          identity,
          { ...EMPTY_PERSON_FIELDS, ...fields },
          knownTags,
          now,
        ),
      );
    }
    const cardStates = people.map(({ id }) =>
      createCardState(
        { id: createUuid(), itemType: 'person', itemId: id },
        now,
      ),
    );
    await commit({ put: { people, cardStates } });
    context.services.stats.recordEvent('people_added');
    return people;
  });
}
