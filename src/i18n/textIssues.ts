import { parseTextIssue } from '../domain/text';
import { i18n } from '.';

/** Translates the message of an issue from a `createTextSchema` schema. */
export function translateTextIssue(message: string): string {
  const issue = parseTextIssue(message);
  return issue.type === 'required'
    ? i18n.t('common.required')
    : i18n.t('common.tooLong', { maxLength: issue.maxLength });
}
