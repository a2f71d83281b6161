import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import type { Haptics } from "./services";

/** A phone that can't vibrate is no error. */
function play(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const phoneHaptics: Haptics = {
  tick: () => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
};
