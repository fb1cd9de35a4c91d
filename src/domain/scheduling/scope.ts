/** The cards that one session draws from. People and packs never mix. */
export type PracticeScope =
  | { type: 'people' }
  | { type: 'tag'; tag: string }
  | { type: 'event'; eventId: string }
  | { type: 'pack'; packId: string };
