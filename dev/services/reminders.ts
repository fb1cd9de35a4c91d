import type { Reminders } from '../../src/services/reminders';
import { createPreviewPermission } from '../conditions';

/** Logs its calls; the preview displays no notification. */
export const reminders: Reminders = {
  ...createPreviewPermission('notifications'),
  scheduleReminder: async (time, dueCount) =>
    console.debug(`Reminder scheduled: ${time}, ${dueCount} due`),
  cancelReminders: async dates =>
    console.debug(`Reminders cancelled: ${dates ?? 'all'}`),
  clearDisplayedReminders: async () =>
    console.debug('Displayed reminders cleared'),
  subscribeToPress: () => () => {},
};
