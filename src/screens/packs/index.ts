import type { StackScreens } from '../../navigation/routes';

export const packScreens: StackScreens = {};
