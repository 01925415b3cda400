import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect } from '../Services';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  threshold: () => impactAsync(ImpactFeedbackStyle.Light),
  keep: () => impactAsync(ImpactFeedbackStyle.Medium),
  letGo: () => impactAsync(ImpactFeedbackStyle.Heavy),
  favorite: () => notificationAsync(NotificationFeedbackType.Success),
  unfavorite: () => impactAsync(ImpactFeedbackStyle.Soft),
  selection: () => selectionAsync(),
};

// All of these exist on Android 11. The toggle, segment and drag types reject below Android 14.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  threshold: AndroidHaptics.Clock_Tick,
  keep: AndroidHaptics.Confirm,
  letGo: AndroidHaptics.Reject,
  favorite: AndroidHaptics.Long_Press,
  unfavorite: AndroidHaptics.Gesture_End,
  selection: AndroidHaptics.Context_Click,
};

export function playHaptic(effect: HapticEffect): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
      : IOS_EFFECTS[effect]();
  playback.catch(() => {
    // Every effect accompanies a visible change, so a failed one needs no report.
  });
}
