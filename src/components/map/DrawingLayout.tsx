import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/components/ui/Screen';
import { RADII, SHADOWS } from '@/constants/tokens';

const SIDE_PANEL_WIDTH = 340;
/** Keeps the map's header in view when the keyboard and the panel take the rest of the screen. */
const MAP_HEADER_HEIGHT = 60;

interface DrawingLayoutProps extends PropsWithChildren {
  /** `bottomInset` is the height of the map's covered strip. */
  renderMap(bottomInset: number): ReactNode;
  footer: ReactNode;
}

/** The map with a panel below it, or beside it in landscape. The panel scrolls and avoids the keyboard. */
export function DrawingLayout({ renderMap, footer, children }: DrawingLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isLandscape = width > height;
  // In portrait the map continues behind the panel's rounded corners.
  const overlap = isLandscape ? 0 : RADII.sheet;
  const sidePanelStyle = {
    width: SIDE_PANEL_WIDTH + safeArea.right,
    paddingTop: safeArea.top,
    paddingRight: safeArea.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, flexDirection: isLandscape ? 'row' : 'column' }}
    >
      <View
        className="flex-1 overflow-hidden"
        style={{ minHeight: safeArea.top + MAP_HEADER_HEIGHT + overlap, marginBottom: -overlap }}
      >
        {renderMap(isLandscape ? safeArea.bottom : overlap)}
      </View>
      <View
        className={`shrink border-stroke bg-solid ${isLandscape ? 'border-l' : 'rounded-t-sheet border border-b-0'}`}
        style={{ boxShadow: SHADOWS.floating, ...(isLandscape && sidePanelStyle) }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5 pb-3 pt-4"
        >
          {children}
        </ScrollView>
        <Footer>{footer}</Footer>
      </View>
    </KeyboardAvoidingView>
  );
}
