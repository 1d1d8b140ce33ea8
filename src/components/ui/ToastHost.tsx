import { mapValues } from 'es-toolkit';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams, type ToastProps } from 'react-native-toast-message';

import { type GradientName, SHADOWS } from '@/constants/tokens';
import { repeatLastToast, type ToastType } from '@/hooks/showToast';

import type { IconName } from './Icon';
import { useBottomMargin } from './Screen';
import { Text } from './Text';
import { GradientTile } from './Tile';

/** Keeps a toast above a footer button or a floating bar. */
const BOTTOM_CLEARANCE = 72;

const TILES: Record<ToastType, { icon: IconName; gradient: GradientName }> = {
  success: { icon: 'checkmark', gradient: 'violet' },
  info: { icon: 'information-circle', gradient: 'blue' },
  error: { icon: 'warning', gradient: 'caution' },
};

const TOAST_CONFIG: ToastConfig = mapValues(
  TILES,
  (tile) =>
    function renderToast({ text1 }: ToastConfigParams<unknown>): ReactNode {
      return (
        <View className="w-full max-w-column px-5">
          <View
            className="flex-row items-center gap-3 rounded-input bg-toast p-3"
            style={{ boxShadow: SHADOWS.floating }}
          >
            <GradientTile {...tile} size={30} />
            <Text variant="caption" tone="inverse" className="flex-1">
              {text1}
            </Text>
          </View>
        </View>
      );
    },
);

/** A toast appears in the host that was mounted last. */
export function ToastHost(props: Pick<ToastProps, 'onShow' | 'onHide'>): ReactNode {
  const bottomOffset = useBottomMargin() + BOTTOM_CLEARANCE;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} {...props} />;
}

/** A Modal covers the app's host. A toast that is visible when this host unmounts moves to the app's. */
export function ModalToastHost(): ReactNode {
  const hasToastRef = useRef(false);
  useEffect(
    () => () => {
      if (hasToastRef.current) repeatLastToast();
    },
    [],
  );
  return (
    <ToastHost onShow={() => (hasToastRef.current = true)} onHide={() => (hasToastRef.current = false)} />
  );
}
