import type { StackScreens } from '../../navigation/routes';

export const contactsScreens: StackScreens = {};
