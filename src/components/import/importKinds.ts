import { suggestFromPhoto } from '../../usecases/import/suggestFromPhoto';
import { suggestFromScreenshot } from '../../usecases/import/suggestFromScreenshot';

/** The keys are values of `Person.source` and sections of the `imports` catalogue. */
export const IMPORT_KINDS = {
  photo: { icon: 'images-outline', suggestPeople: suggestFromPhoto },
  screenshot: { icon: 'list-outline', suggestPeople: suggestFromScreenshot },
} as const;

export type ImportKind = keyof typeof IMPORT_KINDS;
