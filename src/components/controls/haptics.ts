import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

// A device without a vibrator rejects, and has nothing to be told.
const ignore = () => {};

export const haptics = {
  /** Tools and toggles. */
  select: (): void => void selectionAsync().catch(ignore),
  detent: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  /** Record, and a long press. */
  hold: (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
