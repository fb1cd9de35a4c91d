import { MAX_NAME_LENGTH } from '../limits';
import { countCodePoints } from '../text';

export type ContactStatus = 'importable' | 'added' | 'nameless' | 'nameTooLong';

export function getContactStatus(
  { id, name }: { id: string; name: string },
  savedContactIds: ReadonlySet<string>,
): ContactStatus {
  if (savedContactIds.has(id)) {
    return 'added';
  }
  if (name === '') {
    return 'nameless';
  }
  // The first comparison avoids an allocation for each of thousands of contacts.
  const isTooLong =
    name.length > MAX_NAME_LENGTH && countCodePoints(name) > MAX_NAME_LENGTH;
  return isTooLong ? 'nameTooLong' : 'importable';
}
