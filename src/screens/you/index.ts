import type { StackScreens } from '../../navigation/routes';
import { PrivacyScreen } from './PrivacyScreen';

export const youScreens: StackScreens = { Privacy: PrivacyScreen };
