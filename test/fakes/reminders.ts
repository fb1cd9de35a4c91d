import { createFakePermission } from './permission';

export function createFakeReminders(_clock) {
  return {
    ...createFakePermission(),
    scheduleReminder: jest.fn(async () => {}),
    cancelReminders: jest.fn(async () => {}),
  };
}
