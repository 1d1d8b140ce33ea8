import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ThemedView } from './ThemedView';
import { ModalToastHost } from './ToastHost';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** iOS only: called once the native modal has been dismissed. */
  onDismiss?(): void;
}

/** A bottom sheet that belongs to a screen's own state, such as a picker. */
export function Sheet({ isVisible, onDismiss, ...panelProps }: SheetProps): ReactNode {
  const { onClose } = panelProps;
  // Undefined outside a screen.
  const navigation = use(NavigationContext);

  // A Modal stays above every screen, so it would cover the one that a tapped notification opens.
  useEffect(() => {
    if (isVisible) return navigation?.addListener('blur', () => onClose());
  }, [isVisible, navigation, onClose]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemedView>
          <SheetPanel {...panelProps} />
          {isVisible && <ModalToastHost />}
        </ThemedView>
      </GestureHandlerRootView>
    </Modal>
  );
}
