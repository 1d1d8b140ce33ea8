import { Linking } from 'react-native';

import { showToast } from '@/hooks/showToast';

/** Opens the app's page in the system settings. Never rejects. */
export async function openSystemSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showToast("Couldn't open your device's settings. Open them yourself and choose Clearway.", 'error');
  }
}
