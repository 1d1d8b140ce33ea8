import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastType = 'success' | 'info' | 'error';

const DURATION_MS: Record<ToastType, number> = { success: 3000, info: 5000, error: 7000 };

let lastToast: ToastShowParams | null = null;

export function showToast(message: string, type: ToastType): void {
  lastToast = { type, text1: message, visibilityTime: DURATION_MS[type] };
  Toast.show(lastToast);
  AccessibilityInfo.announceForAccessibility(message);
}

export function repeatLastToast(): void {
  if (lastToast) Toast.show(lastToast);
}
