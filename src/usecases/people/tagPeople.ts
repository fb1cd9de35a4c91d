import { tagSchema } from '../../domain/people/personFields';
import { normalizeTags } from '../../domain/people/tags';
import { selectTags } from '../../store/selectors/tags';
import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';
import { commitGroups } from './commitGroups';

/** Adds `tags` to those that each person has. Rejects if a tag is invalid. */
export function tagPeople(
  context: AppContext,
  personIds: readonly string[],
  tags: readonly string[],
): Promise<void> {
  return runTransaction(context, transaction => {
    const addedTags = normalizeTags(
      tags.map(tag => tagSchema.parse(tag)),
      selectTags(transaction.state),
    );
    return commitGroups(transaction, personIds, person => ({
      tags: [...new Set([...person.tags, ...addedTags])],
    }));
  });
}
