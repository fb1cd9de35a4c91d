import type { ReminderSchedule } from '../../domain/records';
import { SINGLETON_ID } from '../../repositories/tables';
import type { AppState } from '../appStore';

const EMPTY_SCHEDULE: ReminderSchedule = {
  reminderTime: '00:00',
  triggers: [],
};

export function selectReminderSchedule(state: AppState): ReminderSchedule {
  return state.reminderSchedule.get(SINGLETON_ID) ?? EMPTY_SCHEDULE;
}
