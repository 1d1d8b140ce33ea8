import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { intersection, xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { BriefingItem } from '@/domain/briefing/briefing';

export interface NotamSelection {
  /** Null outside selection mode. */
  selectedKeys: ReadonlySet<string> | null;
  startSelection(): void;
  endSelection(): void;
  /** Also starts selection mode. */
  toggleSelection(notamKey: string): void;
}

/** A NOTAM that a refresh removes from `items` leaves the selection. Going back ends selection mode first. */
export function useNotamSelection(items: BriefingItem[]): NotamSelection {
  const [keys, setKeys] = useState<string[] | null>(null);
  const isFocused = useIsFocused();
  usePreventRemove(isFocused && keys !== null, () => setKeys(null));

  return {
    selectedKeys: useMemo(
      () =>
        keys &&
        new Set(
          intersection(
            keys,
            items.map(({ notam }) => notam.key),
          ),
        ),
      [keys, items],
    ),
    startSelection: () => setKeys([]),
    endSelection: () => setKeys(null),
    toggleSelection: useCallback((notamKey) => setKeys((current) => xor(current ?? [], [notamKey])), []),
  };
}
