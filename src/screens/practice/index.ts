import type { StackScreens } from '../../navigation/routes';

export const practiceScreens: StackScreens = {};
