export type PackRoutes = {
  PackDetail: { packId: string };
  /** Edits `itemId`, or adds items to the pack. */
  PackItemForm: { packId: string; itemId?: string };
  PasteList: { packId: string };
};
