import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';

import type { IconName } from './Icon';
import { Row, RowGroup } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> {
  actions: SheetAction[];
}

/** A menu that closes, then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const pendingActionRef = useRef<SheetAction | null>(null);

  function runPendingAction(): void {
    pendingActionRef.current?.onPress();
    pendingActionRef.current = null;
  }

  function selectAction(action: SheetAction): void {
    pendingActionRef.current = action;
    sheetProps.onClose();
    // iOS cannot present a share sheet or another modal until this one is dismissed.
    if (Platform.OS !== 'ios') runPendingAction();
  }

  return (
    <Sheet {...sheetProps} onDismiss={runPendingAction}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.title}
            {...action}
            accessibilityLabel={action.title}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
