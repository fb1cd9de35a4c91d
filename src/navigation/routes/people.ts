export type PeopleRoutes = {
  PersonDetail: { personId: string };
  /** Edits `personId`, or adds a person, optionally with `name` and `eventId` filled in. */
  PersonForm:
    { personId?: string; name?: string; eventId?: string } | undefined;
};
