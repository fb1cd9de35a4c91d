export type EventRoutes = {
  SwapCards: { tab: 'myCard' | 'scan' };
  MyCardForm: undefined;
  EventDetail: { eventId: string };
};
