import type { you as english } from '../en/you';
import type { Translation } from '../translation';

export const you: Translation<typeof english> = {};
