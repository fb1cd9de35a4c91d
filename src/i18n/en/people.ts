export const people = {
  emptyTitle: 'No people yet',
  emptyMessage:
    'Start with a group photo or a list. Everything stays on this phone.',
} as const;
