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
 * Reads boundaries from another provider. Their codes must be in the FIR table: the NOTAM source answers a
 * code that it does not file under, such as the upper region EDUU, with an empty list instead of an error.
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
