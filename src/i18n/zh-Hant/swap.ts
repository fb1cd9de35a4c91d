import type { swap as english } from '../en/swap';
import type { Translation } from '../translation';

export const swap: Translation<typeof english> = {};
