import type { Reminders } from '../../src/services/reminders';
import { createPreviewPermission } from '../conditions';

export const reminders: Reminders = {
  ...createPreviewPermission('notifications'),
  scheduleReminder: async (time, dueCount) =>
    console.debug('Reminder', time, dueCount),
  cancelReminders: async () => console.debug('Reminders cancelled'),
};
