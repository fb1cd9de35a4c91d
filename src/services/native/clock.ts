import type { Clock } from '../device';

const TICK_INTERVAL_MS = 30_000;

export const clock: Clock = {
  getNow: () => new Date(),
  subscribeToTicks(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
