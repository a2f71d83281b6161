import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say each new text. On a phone, a live region on a text does nothing. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
