import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import type { InputProps } from './TextField';

/** Covers the modal's fade, after which its window has the input focus. */
const ANDROID_FOCUS_DELAY_MS = 300;

/** Replaces `autoFocus` in a `Sheet`. Android opens no keyboard for a window that lacks the input focus. */
export function useSheetAutoFocus(): Pick<InputProps, 'ref' | 'autoFocus'> {
  const inputRef = useRef<TextInput>(null);
  const isDelayed = Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return;
    const timeoutId = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isDelayed]);

  return { ref: inputRef, autoFocus: !isDelayed };
}
