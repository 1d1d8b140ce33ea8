import {
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const OPEN_OFFSET = -96;
/** With the library's default of 2, a slight movement of the finger cancels a tap or a long press. */
const MIN_SWIPE_DISTANCE = 10;

type SwipeRowInstance = SwipeRow<unknown>;

// The library's type declarations omit `children`.
const TypedSwipeRow = SwipeRow as unknown as ComponentType<
  PropsWithChildren<ComponentProps<typeof SwipeRow<unknown>>> & { ref: Ref<SwipeRowInstance> }
>;

interface SwipeToDeleteProps extends PropsWithChildren {
  /** The visible verb: `Delete` or `Remove`. */
  label: string;
  accessibilityLabel: string;
  onDelete(): void;
}

/** Reveals a delete button on a left swipe. The screen must also offer the action without a gesture. */
export function SwipeToDelete({
  label,
  accessibilityLabel,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const rowRef = useRef<SwipeRowInstance>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TypedSwipeRow
      ref={rowRef}
      disableRightSwipe
      rightOpenValue={OPEN_OFFSET}
      stopRightSwipe={OPEN_OFFSET * 1.4}
      recalculateHiddenLayout
      directionalDistanceChangeThreshold={MIN_SWIPE_DISTANCE}
      swipeGestureBegan={() => setIsRevealed(true)}
      onRowDidClose={() => setIsRevealed(false)}
    >
      {/* Cards are translucent, so the button is transparent until a swipe begins. */}
      <View
        className={`flex-1 items-end ${isRevealed ? 'opacity-100' : 'opacity-0'}`}
        aria-hidden={!isRevealed}
      >
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={() => {
            rowRef.current?.closeRow();
            onDelete();
          }}
          className="w-[86px] flex-1 items-center justify-center gap-1 rounded-card bg-critical-soft"
        >
          <Icon name="trash" size={22} tone="critical" />
          <Text variant="badge" tone="critical">
            {label}
          </Text>
        </Touchable>
      </View>
      <View className={`rounded-card ${isRevealed ? 'bg-background' : 'bg-transparent'}`}>{children}</View>
    </TypedSwipeRow>
  );
}
