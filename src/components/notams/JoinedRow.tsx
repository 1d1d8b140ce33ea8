import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { RowPosition } from '@/domain/list/listRows';

/** One slice of a card that spans several rows of a virtualized list. */
export function JoinedRow({ isFirst, isLast, children }: PropsWithChildren<RowPosition>): ReactNode {
  const topClasses = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClasses = isLast ? 'mb-2.5 rounded-b-card border-b' : '';
  return (
    <View className={`overflow-hidden border-x border-stroke bg-surface ${topClasses} ${bottomClasses}`}>
      {!isFirst && <View className="mx-3.5 h-px bg-stroke" />}
      {children}
    </View>
  );
}
