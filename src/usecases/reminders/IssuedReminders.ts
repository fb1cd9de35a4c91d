import type { Language } from '../../domain/records';
import type { PlannedTrigger } from '../../domain/reminders';
import { getCurrentLanguage } from '../../i18n/dates';
import type { Reminders } from '../../services/reminders';

/** Which triggers are issued again when only their `dueCount` has changed. */
export type CountUpdate = 'nextTrigger' | 'allTriggers';

/**
 * Remembers what this process has handed to the system, to skip repeated calls.
 * It starts empty, so a launch restores the alarms that a force stop removed.
 */
export class IssuedReminders {
  private byDate = new Map<string, PlannedTrigger & { language: Language }>();

  constructor(private readonly reminders: Reminders) {}

  /** Cancels the reminders of `dates`, by default all. */
  async cancelTriggers(dates?: string[]): Promise<void> {
    if (dates?.length === 0) {
      return;
    }
    (dates ?? [...this.byDate.keys()]).forEach(date =>
      this.byDate.delete(date),
    );
    await this.reminders.cancelReminders(dates);
  }

  /** Schedules those of `triggers` that have changed. One failure stops no other. */
  async scheduleTriggers(
    triggers: readonly PlannedTrigger[],
    countUpdate: CountUpdate,
  ): Promise<void> {
    const language = getCurrentLanguage();
    const previousByDate = this.byDate;
    this.byDate = new Map();
    const requests = triggers.map(async (trigger, index) => {
      const { date, time, dueCount } = trigger;
      const previous = previousByDate.get(date);
      const isCountIgnored = countUpdate === 'nextTrigger' && index > 0;
      const isUnchanged =
        previous?.time === time &&
        previous.language === language &&
        (isCountIgnored || previous.dueCount === dueCount);
      if (!isUnchanged) {
        await this.reminders.scheduleReminder(new Date(time), dueCount);
      }
      this.byDate.set(date, isUnchanged ? previous : { ...trigger, language });
    });
    // No request may outlive this call, or it could undo a later cancellation.
    await Promise.allSettled(requests);
    await Promise.all(requests);
  }
}
