import type { AppContext } from '../appContext';
import { deleteAllData } from '../storage/deleteAllData';

/** Deletes all data and statistics. Reminder sync then cancels every reminder. */
export async function resetApp(context: AppContext): Promise<void> {
  await deleteAllData(context);
  context.services.stats.clearEvents();
}
