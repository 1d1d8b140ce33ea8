import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { RefreshProgress } from '@/hooks/refresh/useRefreshProgress';

interface RefreshProgressRowProps extends RefreshProgress {
  note: string | null;
}

export function RefreshProgressRow({ completedCount, totalCount, note }: RefreshProgressRowProps): ReactNode {
  return (
    <View className="min-h-10 flex-row items-center gap-2.5 rounded-control bg-accent-soft px-3.5">
      <Icon name="sync" size={17} />
      <Text variant="caption" tone="accent" className="shrink py-2.5">
        Updating {completedCount} of {totalCount}
        {note && ` · ${note}`}
      </Text>
      <View className="min-w-10 flex-1">
        <ProgressBar accessibilityLabel="Updating NOTAMs" fraction={completedCount / totalCount} />
      </View>
    </View>
  );
}
