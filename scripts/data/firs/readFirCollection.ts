import { difference } from 'es-toolkit';
import { readFileSync } from 'node:fs';

import { firCollectionSchema, type FirCollection } from '@/domain/airport/databaseFile';

import { parseWithSchema } from '../parseWithSchema';
import { FIR_TABLE } from './firTable';

function readJsonFile(path: string): unknown {
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`Cannot read ${path} as JSON`, { cause });
  }
}

/**
 * Reads boundaries from another provider. Their codes must be in the FIR table: the NOTAM source files nothing
 * under other codes, such as CZQO for Gander Oceanic, so a route would miss that FIR's NOTAMs.
 */
export function readFirCollection(path: string): FirCollection {
  const collection = parseWithSchema(firCollectionSchema, readJsonFile(path), path);
  const unknownIds = difference(
    collection.features.map((feature) => feature.properties.id),
    FIR_TABLE.map((definition) => definition.id),
  );
  if (unknownIds.length > 0) throw new Error(`${path} has unknown FIR codes: ${unknownIds.join(', ')}`);
  return collection;
}
