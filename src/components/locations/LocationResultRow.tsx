import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { NATIONAL_LIST_NAMES } from '@/domain/airport/nationalLists';
import type { NamedLocation } from '@/domain/location/location';

function describeLocation({ code, airport }: NamedLocation): string {
  if (airport) return uniq(compact([...airport.city.split(', '), airport.countryCode])).join(', ');

  return NATIONAL_LIST_NAMES.has(code) ? 'National list' : 'Flight information region';
}

interface LocationResultRowProps {
  location: NamedLocation;
  onPress(): void;
}

export function LocationResultRow({ location, onPress }: LocationResultRowProps): ReactNode {
  const { kind, code, name, airport } = location;
  const otherCodes = uniq(compact([airport?.iata, airport?.faaId]));
  const description = describeLocation(location);

  return (
    <Row
      icon={kind === 'airport' ? 'airplane' : 'earth'}
      title={name}
      subtitle={description}
      accessibilityLabel={`${code}, ${name}, ${description}`}
      onPress={onPress}
      trailing={
        <View className="items-end">
          <Text variant="codeBold" tone="accent">
            {code}
          </Text>
          {otherCodes.length > 0 && (
            <Text variant="code" tone="secondary">
              {otherCodes.join(' ')}
            </Text>
          )}
        </View>
      }
    />
  );
}
