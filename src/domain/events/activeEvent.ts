import { addDays } from 'date-fns/addDays';
import { formatLocalDate } from '../dates';
import type { Event } from '../records';

/** Returns the most recently joined event dated yesterday, today or tomorrow. */
export function findActiveEvent(
  events: Iterable<Event>,
  now: Date,
): Event | undefined {
  const firstDate = formatLocalDate(addDays(now, -1));
  const lastDate = formatLocalDate(addDays(now, 1));
  let activeEvent: Event | undefined;
  for (const event of events) {
    const isInWindow = event.date >= firstDate && event.date <= lastDate;
    if (
      isInWindow &&
      (!activeEvent || event.joinedAt >= activeEvent.joinedAt)
    ) {
      activeEvent = event;
    }
  }
  return activeEvent;
}
