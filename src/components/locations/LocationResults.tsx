import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import type { NamedLocation } from '@/domain/location/location';
import type { LocationSearchResult } from '@/hooks/airports/useLocationSearch';
import { MAX_RESULT_COUNT } from '@/services/airports/searchLocations';

import { LocationResultRow } from './LocationResultRow';

interface LocationListProps {
  locations: NamedLocation[];
  onSelect(location: NamedLocation): void;
}

function LocationList({ locations, onSelect }: LocationListProps): ReactNode {
  return (
    <RowGroup>
      {locations.map((location) => (
        <LocationResultRow
          key={`${location.kind} ${location.code}`}
          location={location}
          onPress={() => onSelect(location)}
        />
      ))}
    </RowGroup>
  );
}

/** Smaller than `EmptyState`, so that it fits above the keyboard. */
function SearchHint({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="items-center gap-1 px-4 py-8">
      <GradientTile icon="search" size={56} />
      <Text variant="headline" className="mt-3 text-center" aria-live="polite" numberOfLines={3}>
        {title}
      </Text>
      <Text tone="secondary" className="max-w-80 text-center">
        {message}
      </Text>
    </View>
  );
}

function Suggestions({ locations, onSelect }: LocationListProps): ReactNode {
  if (locations.length === 0) {
    return (
      <SearchHint
        title="Search worldwide"
        message="Try EGLL, JFK, Heathrow or Zurich. Search works offline too."
      />
    );
  }
  const [airports, nationalLists] = partition(locations, ({ kind }) => kind === 'airport');
  return (
    <>
      {airports.length > 0 && (
        <Section title="From your routes">
          <LocationList locations={airports} onSelect={onSelect} />
        </Section>
      )}
      {nationalLists.length > 0 && (
        <Section title="National lists">
          <LocationList locations={nationalLists} onSelect={onSelect} />
        </Section>
      )}
    </>
  );
}

export function LocationResults({
  query,
  ...listProps
}: LocationSearchResult & LocationListProps): ReactNode {
  const resultCount = listProps.locations.length;
  if (query === '') return <Suggestions {...listProps} />;
  if (resultCount === 0) {
    return (
      <SearchHint
        title={`Nothing found for “${query}”`}
        message="Check the spelling, or try the ICAO code."
      />
    );
  }
  return (
    <>
      <LocationList {...listProps} />
      {resultCount === MAX_RESULT_COUNT && (
        <Text variant="caption" tone="secondary" className="text-center">
          {`Showing the first ${MAX_RESULT_COUNT}. Keep typing to narrow the list.`}
        </Text>
      )}
    </>
  );
}
