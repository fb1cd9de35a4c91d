/** Text limits count Unicode code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_PINYIN_LENGTH = 600;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CARD_NOTE_LENGTH = 140;
export const MAX_TAG_LENGTH = 40;

/** At three keys per entry, a batch stays below SQLite's 999 bound variables. */
export const MAX_BATCH_SIZE = 300;

export const MAX_PHOTO_SIZE = 1024;
export const MAX_IMAGE_MEGAPIXELS = 100;
