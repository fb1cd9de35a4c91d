import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect, Haptics } from '../device';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playEffect(effect) {
    // An effect only accompanies visible feedback, so a failure needs no report.
    EFFECTS[effect]().catch(() => undefined);
  },
};
