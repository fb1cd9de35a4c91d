export const MAX_IMPORT_IMAGE_COUNT = 50;
