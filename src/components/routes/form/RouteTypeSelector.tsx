import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROUTE_APPEARANCES } from '@/components/routes/routeAppearance';
import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';
import type { RouteType } from '@/domain/route/route';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const ROUTE_TYPES = Object.keys(ROUTE_APPEARANCES) as RouteType[];

interface RouteTypeSelectorProps {
  value: RouteType;
  onChange(type: RouteType): void;
}

export function RouteTypeSelector({ value, onChange }: RouteTypeSelectorProps): ReactNode {
  const basisClass = useHasLargeText() ? 'basis-2/5' : 'basis-1/5';
  return (
    <View role="radiogroup" accessibilityLabel="Route type" className="flex-row flex-wrap gap-2">
      {ROUTE_TYPES.map((type) => {
        const { label, icon } = ROUTE_APPEARANCES[type];
        return (
          <OptionCard
            key={type}
            accessibilityLabel={label}
            isSelected={type === value}
            onSelect={() => onChange(type)}
            className={`grow items-center gap-0.5 px-1 pb-1.5 pt-2.5 ${basisClass}`}
          >
            <Icon name={icon} size={22} tone={type === value ? 'accent' : 'secondary'} />
            <View className="grow justify-center">
              <Text variant="badge" className="text-center">
                {label}
              </Text>
            </View>
          </OptionCard>
        );
      })}
    </View>
  );
}
