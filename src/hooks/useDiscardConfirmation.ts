import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useServices } from '@/contexts/services';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android back. Returns the function
 * to call after a successful save, which lets the screen close without the question.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isSavedRef.current ||
      (await dialogs.requestConfirmation({
        title: 'Discard changes?',
        message: "What you entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
