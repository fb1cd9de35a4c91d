import { settingsSchema, type Settings } from '../../domain/records';
import { selectSettings } from '../../store/selectors/settings';
import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';

export function updateSettings(
  context: AppContext,
  fields: Partial<Settings>,
): Promise<void> {
  return runTransaction(context, ({ state, commit }) => {
    const settings = settingsSchema.parse({
      ...selectSettings(state),
      ...fields,
    });
    return commit({ put: { settings: [settings] } });
  });
}
