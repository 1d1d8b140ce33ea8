import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

const PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(type: keyof typeof PLAYERS): void {
  // A device without a vibration motor rejects, which has no effect on the action itself.
  PLAYERS[type]().catch(noop);
}
