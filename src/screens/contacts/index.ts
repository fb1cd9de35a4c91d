import type { StackScreens } from '../../navigation/routes';
import { ContactsImportScreen } from './ContactsImportScreen';

export const contactsScreens: StackScreens = {
  ContactsImport: ContactsImportScreen,
};
