import { BOXES, type Box } from '../records';

export const MEMORY_LEVELS = ['slipping', 'learning', 'solid'] as const;

export type MemoryLevel = (typeof MEMORY_LEVELS)[number];
export type BoxCounts = Record<Box, number>;

export function getMemoryLevel(box: Box): MemoryLevel {
  if (box <= 2) {
    return 'slipping';
  }
  return box === 3 ? 'learning' : 'solid';
}

export function countCardsAtLevel(
  boxCounts: BoxCounts,
  level: MemoryLevel,
): number {
  return BOXES.filter(box => getMemoryLevel(box) === level).reduce(
    (total, box) => total + boxCounts[box],
    0,
  );
}

export function createBoxCounts(getCount: (box: Box) => number): BoxCounts {
  return {
    1: getCount(1),
    2: getCount(2),
    3: getCount(3),
    4: getCount(4),
    5: getCount(5),
  };
}
