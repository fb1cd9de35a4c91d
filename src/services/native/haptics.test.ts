import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

test('selection plays the selection feedback', () => {
  haptics.playEffect('selection');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'warning'])(
  '%s plays that notification feedback',
  effect => {
    haptics.playEffect(effect);
    expect(notificationAsync).toHaveBeenLastCalledWith(effect);
  },
);
