import type { people as english } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof english> = {
  emptyTitle: '还没有人物',
  emptyMessage: '从一张合影或名单开始。一切都只留在这部手机上。',
};
