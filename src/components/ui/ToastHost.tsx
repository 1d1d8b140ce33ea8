import { mapValues } from 'es-toolkit';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams, type ToastProps } from 'react-native-toast-message';

import { RADII } from '@/constants/tokens';
import { repeatLastToast, type ToastType } from '@/hooks/showToast';

import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { useBottomMargin } from './Screen';
import { Text, type Tone } from './Text';

/** Keeps a toast above a footer button or a floating bar. */
const BOTTOM_CLEARANCE = 72;

const ICONS: Record<ToastType, { name: IconName; tone: Tone }> = {
  success: { name: 'checkmark-circle', tone: 'live' },
  info: { name: 'information-circle', tone: 'accent' },
  error: { name: 'warning', tone: 'caution' },
};

const TOAST_CONFIG: ToastConfig = mapValues(
  ICONS,
  (icon) =>
    function renderToast({ text1 }: ToastConfigParams<unknown>): ReactNode {
      return (
        <View className="w-full max-w-column px-5">
          <Glass borderRadius={RADII.input} className="flex-row items-center gap-3 px-4 py-3.5">
            <Icon {...icon} />
            <Text variant="caption" className="flex-1">
              {text1}
            </Text>
          </Glass>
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
