import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** `tone` is `success`, `error` or `info`; `action` is `{label, onPress}`. */
export function showToast(message, { tone = 'success', action } = {}) {
  Toast.show({
    type: 'message',
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    props: { message, tone, action },
  });

  AccessibilityInfo.announceForAccessibility(message);
}
