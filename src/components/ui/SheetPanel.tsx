import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/tokens';

import { IconButton } from './IconButton';
import { Motion } from './Motion';
import { Footer } from './Screen';
import { Text } from './Text';

const DISMISS_DRAG_DISTANCE = 96;
const TOP_MARGIN = 16;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and margins to the children, which can then hold a list. */
  isFullHeight?: boolean;
}

/** A bottom sheet over a scrim. It is the whole content of a sheet screen or of a `Sheet`. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  isFullHeight,
  children,
}: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withSpring(0));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });
  const heightStyle = { flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 };

  useEffect(() => {
    // Unlike iOS, Android keeps the keyboard of the screen below open, where it would cover the sheet.
    if (Platform.OS === 'android') Keyboard.dismiss();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={{
        flex: 1,
        justifyContent: 'flex-end',
        paddingTop: insets.top + TOP_MARGIN,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
      <Motion
        from={{ opacity: 0, translateY: 120 }}
        to={{ opacity: 1, translateY: 0 }}
        style={{ ...heightStyle, width: '100%', maxWidth: LAYOUT.columnWidth, alignSelf: 'center' }}
      >
        <Animated.View style={[heightStyle, dragStyle]}>
          <View className="rounded-t-sheet border border-b-0 border-stroke bg-solid" style={heightStyle}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-2 pl-5 pr-3 pt-2.5">
                <View className="h-1 w-10 self-center rounded-full bg-stroke" />
                <View className="flex-row items-center gap-3 pt-1">
                  <View className="flex-1">
                    <Text variant="heading" role="heading" numberOfLines={2}>
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text variant="caption" tone="secondary">
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  <IconButton
                    icon="close"
                    variant="plain"
                    tone="secondary"
                    accessibilityLabel="Close sheet"
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={`gap-3.5 px-5 pt-1 ${footer ? 'pb-4' : 'pb-1'}`}
              >
                {children}
              </ScrollView>
            )}
            {(footer || !isFullHeight) && <Footer>{footer}</Footer>}
          </View>
        </Animated.View>
      </Motion>
    </KeyboardAvoidingView>
  );
}
