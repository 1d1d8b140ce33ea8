import { useRef } from 'react';
import { Platform } from 'react-native';

interface DismissalAction {
  /** Call it in the event that hides the sheet. */
  runAfterDismissal(action: () => void): void;
  /** The sheet's `onDismiss`. */
  handleDismiss(): void;
}

/** Delays an action until a `Sheet` is gone, because iOS cannot present anything while it dismisses a modal. */
export function useDismissalAction(): DismissalAction {
  const pendingActionRef = useRef<(() => void) | null>(null);
  return {
    runAfterDismissal(action) {
      if (Platform.OS === 'ios') pendingActionRef.current = action;
      else action();
    },
    handleDismiss() {
      pendingActionRef.current?.();
      pendingActionRef.current = null;
    },
  };
}
