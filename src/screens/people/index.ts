import type { StackScreens } from '../../navigation/routes';
import { PersonDetailScreen } from './PersonDetailScreen';
import { PersonFormScreen } from './PersonFormScreen';

export const peopleScreens: StackScreens = {
  PersonDetail: PersonDetailScreen,
  PersonForm: PersonFormScreen,
};
