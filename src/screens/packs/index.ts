import type { StackScreens } from '../../navigation/routes';
import { PackDetailScreen } from './PackDetailScreen';
import { PackItemFormScreen } from './PackItemFormScreen';
import { PasteListScreen } from './PasteListScreen';

export const packScreens: StackScreens = {
  PackDetail: PackDetailScreen,
  PackItemForm: PackItemFormScreen,
  PasteList: PasteListScreen,
};
