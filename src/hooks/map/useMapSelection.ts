import { useMemo, useState } from 'react';

import type { MapEntry } from '@/domain/map/mapContent';

export interface MapSelection {
  /** The NOTAMs at the tapped position, in paging order. */
  entries: MapEntry[];
  index: number;
  selectEntries(entries: MapEntry[]): void;
  selectIndex(index: number): void;
}

/** Holds keys, so that a refresh updates the selected NOTAMs and deselects the removed ones. */
export function useMapSelection(entriesByKey: ReadonlyMap<string, MapEntry>): MapSelection {
  const [keys, setKeys] = useState<string[]>([]);
  const [selectedKey, setSelectedKey] = useState<string>();
  const entries = useMemo(() => keys.flatMap((key) => entriesByKey.get(key) ?? []), [keys, entriesByKey]);
  const selectedIndex = entries.findIndex(({ item }) => item.notam.key === selectedKey);

  return {
    entries,
    index: Math.max(0, selectedIndex),
    selectEntries(selectedEntries) {
      setKeys(selectedEntries.map(({ item }) => item.notam.key));
      setSelectedKey(undefined);
    },
    selectIndex: (index) => setSelectedKey(entries[index]?.item.notam.key),
  };
}
