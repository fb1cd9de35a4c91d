export type PackRoutes = {
  PackDetail: { packId: string };
};
