import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { LocationPickerSheet } from './LocationPickerSheet';

const LABEL = 'Look up an airport or FIR';

/** Opens the NOTAMs of any location, without a route. */
export function QuickLookup(): ReactNode {
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <View>
      <Touchable
        accessibilityLabel={LABEL}
        onPress={() => setIsPickerVisible(true)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-full bg-track px-4 py-1"
      >
        <Icon name="search" size={18} tone="secondary" />
        <Text variant="label" tone="secondary" className="flex-1">
          {LABEL}
        </Text>
      </Touchable>
      <LocationPickerSheet
        isVisible={isPickerVisible}
        title="Quick look-up"
        subtitle="Read NOTAMs without making a route"
        kinds={['airport', 'fir']}
        onSelect={({ kind, code }) => navigation.navigate('Lookup', { location: { kind, code } })}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
