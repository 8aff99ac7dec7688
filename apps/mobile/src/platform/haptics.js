import * as Haptics from 'expo-haptics';

// A phone without a vibration motor rejects; the tap itself still counts.
const quietly = (play) => () => void play().catch(() => {});

export const haptics = {
  tap: quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  select: quietly(() => Haptics.selectionAsync()),
  success: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
