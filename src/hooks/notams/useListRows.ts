import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { Briefing } from '@/domain/briefing/briefing';
import { buildListRows, type ListRow } from '@/domain/list/listRows';
import { buildSections, type SectionOptions } from '@/domain/list/sections';
import { useSetting } from '@/hooks/useSettings';

export interface ListSource extends SectionOptions {
  briefing: Briefing;
  pinnedKeys?: readonly string[];
}

/** The rows of the remembered layout. `toggleRow` expands or collapses a header or an exclusions row. */
export function useListRows(source: ListSource): { rows: ListRow[]; toggleRow(rowKey: string): void } {
  const { briefing, visibleItems, route, pinnedKeys, now } = source;
  const layout = useSetting('listLayout');
  const [toggledRowKeys, setToggledRowKeys] = useState<string[]>([]);

  const sections = useMemo(
    () => buildSections(briefing, { visibleItems, route, now }),
    [briefing, visibleItems, route, now],
  );
  const rows = useMemo(
    () => buildListRows(sections, { layout, pinnedKeys, toggledRowKeys, now }),
    [sections, layout, pinnedKeys, toggledRowKeys, now],
  );
  return { rows, toggleRow: (rowKey) => setToggledRowKeys((current) => xor(current, [rowKey])) };
}
