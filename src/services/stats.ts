/** A closed list without parameters, so an event cannot carry a name or note. */
export type StatsEvent =
  | 'people_added'
  | 'card_rated'
  | 'event_joined'
  | 'pack_created'
  | 'text_exported';

export interface Stats {
  recordEvent(event: StatsEvent): void;
  /** Disabling empties the queue and drops later events. */
  setEnabled(isEnabled: boolean): void;
  clearEvents(): void;
  getQueuedEvents(): readonly StatsEvent[];
}

export const MAX_QUEUED_EVENTS = 100;

/** The queue has no destination: the oldest events are dropped, never sent. */
export function createStatsQueue(): Stats {
  let events: StatsEvent[] = [];
  let isRecording = false;
  return {
    recordEvent(event) {
      if (isRecording) {
        events = [...events, event].slice(-MAX_QUEUED_EVENTS);
      }
    },
    setEnabled(isEnabled) {
      isRecording = isEnabled;
      if (!isEnabled) {
        events = [];
      }
    },
    clearEvents() {
      events = [];
    },
    getQueuedEvents: () => events,
  };
}
