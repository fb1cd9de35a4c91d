import type { StackScreens } from '../../navigation/routes';

export const youScreens: StackScreens = {};
