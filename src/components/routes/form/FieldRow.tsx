import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/TextField';

export interface FieldRowProps extends PropsWithChildren {
  errorMessage?: string;
  /** `IconButton` elements. They are siblings of the row, so that screen readers reach them. */
  buttons?: ReactNode;
}

/** One field of a `RowGroup`, with its buttons beside it and its error below it. */
export function FieldRow({ errorMessage, buttons, children }: FieldRowProps): ReactNode {
  return (
    <View className={errorMessage ? 'pb-2.5' : 'pb-0'}>
      <View className="flex-row items-center">
        <View className="flex-1">{children}</View>
        {buttons && <View className="-mr-3 flex-row">{buttons}</View>}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
