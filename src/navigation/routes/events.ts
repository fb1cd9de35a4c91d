export type EventRoutes = {
  /** `eventId` replaces the active event as the one that scanned cards go into. */
  SwapCards: { tab: 'myCard' | 'scan'; eventId?: string };
  MyCardForm: undefined;
  EventDetail: { eventId: string };
  /** Edits `eventId`, or creates an event. */
  EventForm: { eventId: string } | undefined;
  EventCode: { eventId: string };
  JoinEvent: undefined;
};
