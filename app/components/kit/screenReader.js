import { Fragment, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

/** Says `text` when it appears or changes. On a phone, the roles `alert` and `status` alone say nothing. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

export const LiveRegion = Fragment;

export const inLanguage = (code) => ({ accessibilityLanguage: code });

export const describedBy = (_id, text) => ({ accessibilityHint: text });

// A phone's screen reader moves to a new screen, and scrolls a list, by itself.
export const TAKES_FOCUS = {};
export const SCROLLS_BY_KEYS = {};
