import { useState } from 'react';

import type { Position } from '@/domain/geo/sphere';

export interface DrawingHistory {
  path: Position[];
  canUndo: boolean;
  extendPath(positions: Position[]): void;
  clearPath(): void;
  undoChange(): void;
}

export function useDrawingHistory(initialPath: Position[]): DrawingHistory {
  const [versions, setVersions] = useState<Position[][]>([]);
  return {
    path: versions.at(-1) ?? initialPath,
    canUndo: versions.length > 0,
    extendPath: (positions) =>
      setVersions((current) => [...current, [...(current.at(-1) ?? initialPath), ...positions]]),
    clearPath: () => setVersions((current) => [...current, []]),
    undoChange: () => setVersions((current) => current.slice(0, -1)),
  };
}
