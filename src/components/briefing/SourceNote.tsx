import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SOURCE_NOTE } from '@/domain/location/sourceMessages';

export function SourceNote(): ReactNode {
  return (
    <View className="flex-row gap-2 px-1 py-5">
      <Icon name="information-circle-outline" size={16} tone="secondary" />
      <Text variant="footnote" tone="secondary" className="flex-1">
        {SOURCE_NOTE}
      </Text>
    </View>
  );
}
