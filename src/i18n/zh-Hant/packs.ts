import type { packs as english } from '../en/packs';
import type { Translation } from '../translation';

export const packs: Translation<typeof english> = {};
