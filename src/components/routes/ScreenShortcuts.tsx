import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const SHORTCUTS = [
  { screenName: 'Map', icon: 'map-outline' },
  { screenName: 'Bookmarks', icon: 'star-outline' },
  { screenName: 'Alerts', icon: 'notifications-outline' },
] as const;

export function ScreenShortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ screenName, icon }) => (
        <Touchable
          key={screenName}
          accessibilityLabel={screenName}
          onPress={() => navigation.navigate(screenName)}
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-control border border-stroke bg-surface px-1.5"
        >
          <Icon name={icon} size={18} />
          <Text variant="control">{screenName}</Text>
        </Touchable>
      ))}
    </View>
  );
}
