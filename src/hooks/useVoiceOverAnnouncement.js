import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `text` of the focused screen on iOS, which has no live regions. */
export function useVoiceOverAnnouncement(text) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [isFocused, text]);
}
