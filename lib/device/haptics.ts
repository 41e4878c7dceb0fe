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

export type HapticEffect = 'keyPress' | 'selection' | 'longPress' | 'success' | 'warning' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  keyPress: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** `Confirm` and `Reject` exist from this API level. */
const MIN_OUTCOME_EFFECT_API_LEVEL = 30;
const hasOutcomeEffects = Number(Platform.Version) >= MIN_OUTCOME_EFFECT_API_LEVEL;

/** View feedback constants, which unlike the iOS-style calls need no VIBRATE permission. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  keyPress: AndroidHaptics.Keyboard_Tap,
  selection: AndroidHaptics.Clock_Tick,
  longPress: AndroidHaptics.Long_Press,
  success: hasOutcomeEffects ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key,
  warning: AndroidHaptics.Long_Press,
  error: hasOutcomeEffects ? AndroidHaptics.Reject : AndroidHaptics.Long_Press,
};

export const deviceHaptics: Haptics = {
  playEffect(effect) {
    void (Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect]) : IOS_EFFECTS[effect]());
  },
};
