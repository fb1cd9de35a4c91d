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

/** Saves all of `drafts` or none, each with a card that is due now. */
export function addPeople(
  context: AppContext,
  drafts: readonly PersonDraft[],
): Promise<Person[]> {
  return runTransaction(context, async ({ state, now, savePhoto, commit }) => {
    assertBatchSize(drafts);
    const knownTags = [
      ...selectTags(state),
      ...new Set(drafts.flatMap(draft => draft.tags ?? [])),
    ];
    const people: Person[] = [];
    for (const { source, contactId, photoUri, ...fields } of drafts) {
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
