import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import type { FlightDetails } from '@/domain/flight/flight';

const OPTIONS = [
  { flightRules: 'VFR', icon: 'sunny-outline' },
  { flightRules: 'IFR', icon: 'speedometer-outline' },
] as const;

interface FlightRulesFieldProps {
  value: string | null;
  onChange(flightRules: FlightDetails['flightRules']): void;
  errorMessage: string | undefined;
}

export function FlightRulesField({ value, onChange, errorMessage }: FlightRulesFieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <View role="radiogroup" accessibilityLabel="Flight rules" className="flex-row gap-3">
        {OPTIONS.map(({ flightRules, icon }) => (
          <OptionCard
            key={flightRules}
            accessibilityLabel={flightRules}
            isSelected={flightRules === value}
            onSelect={() => onChange(flightRules)}
            className="min-h-[52px] flex-1 flex-row items-center justify-center gap-2 p-2"
          >
            <Icon name={icon} tone={flightRules === value ? 'accent' : 'secondary'} />
            <Text variant="headline" tone={flightRules === value ? 'accent' : 'primary'}>
              {flightRules}
            </Text>
          </OptionCard>
        ))}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
