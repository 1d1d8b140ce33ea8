import { Linking } from 'react-native';

import { showToast } from './showToast';

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(`Couldn't open ${url}`, 'error'));
}
