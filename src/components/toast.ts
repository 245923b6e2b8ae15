import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

export interface ToastContent {
  type: 'success' | 'error' | 'info';
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const isBrief = content.type === 'success' && content.action === undefined && content.detail === undefined;
  // An error goes at the top, where an open keyboard cannot hide it.
  const position = content.type === 'error' ? 'top' : 'bottom';
  Toast.show({ props: content, position, visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility([content.message, content.detail].join(' '));
}
