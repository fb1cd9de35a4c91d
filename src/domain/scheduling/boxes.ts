import type { Box } from '../records';

export const MEMORY_LEVELS = ['slipping', 'learning', 'solid'] as const;

export type MemoryLevel = (typeof MEMORY_LEVELS)[number];
export type BoxCounts = Record<Box, number>;

export function getMemoryLevel(box: Box): MemoryLevel {
  if (box <= 2) {
    return 'slipping';
  }
  return box === 3 ? 'learning' : 'solid';
}
