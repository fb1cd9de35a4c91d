import type { StackScreens } from '../../navigation/routes';
import { PracticeGroupsScreen } from './PracticeGroupsScreen';
import { SessionScreen } from './SessionScreen';

export const practiceScreens: StackScreens = {
  PracticeGroups: PracticeGroupsScreen,
  Session: SessionScreen,
};
