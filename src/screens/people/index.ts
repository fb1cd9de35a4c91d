import type { StackScreens } from '../../navigation/routes';
import { PersonFormScreen } from './PersonFormScreen';

export const peopleScreens: StackScreens = { PersonForm: PersonFormScreen };
