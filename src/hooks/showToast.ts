import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'info' | 'error';

const DURATION_MS: Record<ToastType, number> = { success: 3000, info: 5000, error: 7000 };

export function showToast(message: string, type: ToastType): void {
  Toast.show({ type, text1: message, visibilityTime: DURATION_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
