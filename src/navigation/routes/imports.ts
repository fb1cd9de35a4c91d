export type ImportRoutes = {
  PhotoImport: undefined;
  ScreenshotImport: undefined;
  ContactsImport: undefined;
};
