import type { Box } from '../records';

export type MemoryLevel = 'slipping' | 'learning' | 'solid';

export function getMemoryLevel(box: Box): MemoryLevel {
  if (box <= 2) {
    return 'slipping';
  }
  return box === 3 ? 'learning' : 'solid';
}
