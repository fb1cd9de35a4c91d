import type { StackScreens } from '../../navigation/routes';

export const eventScreens: StackScreens = {};
