import type { StackScreens } from '../../navigation/routes';

export const importScreens: StackScreens = {};
