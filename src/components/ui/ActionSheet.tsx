import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { Row, RowGroup } from './Row';
import { Sheet, type SheetProps } from './Sheet';
import { useDismissalAction } from './useDismissalAction';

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
  const { runAfterDismissal, handleDismiss } = useDismissalAction();

  function selectAction(action: SheetAction): void {
    sheetProps.onClose();
    runAfterDismissal(action.onPress);
  }

  return (
    <Sheet {...sheetProps} onDismiss={handleDismiss}>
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
