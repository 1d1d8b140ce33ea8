import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/tokens';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { GlowBackground } from './GlowBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const MIN_BOTTOM_MARGIN = 16;
const FLOATING_BAR_CLEARANCE = 76;
/** On a phone in landscape, a header, a footer and the keyboard leave no room for the focused field. */
const MIN_WINDOW_HEIGHT_FOR_KEYBOARD_FOOTER = 500;

/** The distance that keeps content clear of the home indicator or the navigation bar. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The `contentContainerStyle` of a list that reaches the bottom edge of the screen. */
export function useListPadding(options?: { hasFloatingBar?: boolean }): ViewStyle {
  const paddingBottom = useBottomMargin() + (options?.hasFloatingBar ? FLOATING_BAR_CLEARANCE : 0);
  return { paddingHorizontal: LAYOUT.screenMargin, paddingBottom };
}

/** Background, top and side safe areas, keyboard avoidance and a readable column width. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <GlowBackground />
      {/* Android is edge-to-edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className="w-full max-w-column flex-1 self-center">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Stays below the scrolling content and above the keyboard. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomMargin();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();
  if (isKeyboardVisible && height < MIN_WINDOW_HEIGHT_FOR_KEYBOARD_FOOTER) return null;

  return (
    <View
      className={`gap-2 border-stroke px-5 pt-3 ${children ? 'border-t' : 'border-t-0'}`}
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}

export function Screen({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      <View className="flex-1">{children}</View>
    </ScreenFrame>
  );
}

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  hasFloatingBar?: boolean;
}

/** The scrolling body of a screen, with its margins and a gap between children. */
export function ScrollContent({ hasFloatingBar, ...props }: ScrollContentProps): ReactNode {
  const padding = useListPadding({ hasFloatingBar });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: 14, paddingTop: 4 }}
      {...props}
    />
  );
}

/** Centres its child above the bottom edge, over the scrolling content. */
export function FloatingBar({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-5 items-center"
      style={{ bottom: useBottomMargin() }}
    >
      {children}
    </View>
  );
}
