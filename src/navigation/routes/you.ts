export type YouRoutes = {
  Privacy: undefined;
};
