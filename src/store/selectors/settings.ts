import type { MyCard, Settings } from '../../domain/records';
import { SINGLETON_ID } from '../../repositories/tables';
import type { AppState } from '../appStore';

export function selectSettings(state: AppState): Settings {
  return state.settings.get(SINGLETON_ID) ?? state.defaultSettings;
}

export function selectMyCard(state: AppState): MyCard | undefined {
  return state.myCard.get(SINGLETON_ID);
}
