import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/ui/QueryState';
import { ScrollContent } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { SearchField } from '@/components/ui/TextField';
import { useSheetAutoFocus } from '@/components/ui/useSheetAutoFocus';
import { MAX_QUERY_LENGTH } from '@/domain/airport/searchEntries';
import type { LocationKind, NamedLocation } from '@/domain/location/location';
import { useLocationSearch } from '@/hooks/airports/useLocationSearch';

import { LocationResults } from './LocationResults';

interface LocationSearchProps {
  kinds: readonly LocationKind[];
  onSelect(location: NamedLocation): void;
}

/** Mounted only while the sheet is visible, so each opening starts with an empty query. */
function LocationSearch({ kinds, onSelect }: LocationSearchProps): ReactNode {
  const [query, setQuery] = useState('');
  const searchQuery = useLocationSearch({ query, kinds });
  const autoFocusProps = useSheetAutoFocus();

  function selectOnlyResult(): void {
    const { data } = searchQuery;
    const [location, ...otherLocations] = data?.query && data.query === query.trim() ? data.locations : [];
    if (location && otherLocations.length === 0) onSelect(location);
  }

  return (
    <>
      <View className="px-5 pb-2.5">
        <SearchField
          {...autoFocusProps}
          placeholder={kinds.includes('airport') ? 'Search by code, name or city' : 'Search by code or name'}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={selectOnlyResult}
        />
      </View>
      <QueryState query={searchQuery} subject="the airport database">
        {(result) => (
          <ScrollContent keyboardDismissMode="on-drag">
            <LocationResults {...result} onSelect={onSelect} />
          </ScrollContent>
        )}
      </QueryState>
    </>
  );
}

interface LocationPickerSheetProps extends LocationSearchProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Also called after `onSelect`. */
  onClose(): void;
}

export function LocationPickerSheet({ kinds, onSelect, ...sheetProps }: LocationPickerSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} isFullHeight>
      <LocationSearch
        kinds={kinds}
        onSelect={(location) => {
          onSelect(location);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
