import type { people as english } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof english> = {
  emptyTitle: '還沒有人物',
  emptyMessage: '從一張合照或名單開始。一切都只留在這支手機上。',
};
