import { useAppContext } from '../context/AppContextProvider';
import type { Settings } from '../domain/records';
import { updateSettings } from '../usecases/settings/updateSettings';
import { useReportFailure } from './useAction';

/** Unlike `useAction`, it queues a change that arrives during a write. */
export function useUpdateSettings(): (
  fields: Partial<Settings>,
) => Promise<void> {
  const context = useAppContext();
  const reportFailure = useReportFailure();
  return fields => updateSettings(context, fields).catch(reportFailure);
}
