import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ThemedView } from './ThemedView';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** iOS only: called once the native modal has been dismissed. */
  onDismiss?(): void;
}

/** A bottom sheet that belongs to a screen's own state, such as a picker. */
export function Sheet({ isVisible, onDismiss, ...panelProps }: SheetProps): ReactNode {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemedView>
          <SheetPanel {...panelProps} />
        </ThemedView>
      </GestureHandlerRootView>
    </Modal>
  );
}
