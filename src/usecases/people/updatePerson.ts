import { buildPerson } from '../../domain/people/buildPerson';
import {
  getPersonFields,
  type PersonFields,
} from '../../domain/people/personFields';
import { selectTags } from '../../store/selectors/tags';
import type { AppContext } from '../appContext';
import { getRequiredRecord } from '../storage/assertions';
import { applyPhotoChange, type PhotoChange } from '../storage/photoChange';
import { runTransaction } from '../storage/runTransaction';

/** Changes `fields` and the photo. Practice progress is kept. */
export function updatePerson(
  context: AppContext,
  personId: string,
  fields: Partial<PersonFields>,
  photoChange?: PhotoChange,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { state, now, commit } = transaction;
    const person = getRequiredRecord(state.people, personId);
    const photoFileName = await applyPhotoChange(
      transaction,
      personId,
      person.photoFileName,
      photoChange,
    );
    const previousFields = getPersonFields(person);
    const updatedPerson = buildPerson(
      { ...person, photoFileName },
      { ...previousFields, ...fields },
      selectTags(state),
      now,
      previousFields,
    );
    await commit({ put: { people: [updatedPerson] } });
  });
}
