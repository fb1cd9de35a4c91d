import type { ScannedCard } from '../../domain/qr';

export type EventRoutes = {
  /** `eventId` replaces the active event as the one that scanned cards go into. */
  SwapCards: { tab: 'myCard' | 'scan'; eventId?: string };
  CardPreview: { card: ScannedCard; eventId?: string };
  MyCardForm: undefined;
  EventDetail: { eventId: string };
  /** Edits `eventId`, or creates an event. */
  EventForm: { eventId: string } | undefined;
  EventCode: { eventId: string };
  /** Joining opens the event, or goes back if `shouldReturn`. */
  JoinEvent: { shouldReturn: boolean } | undefined;
};
