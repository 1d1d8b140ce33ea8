import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import type { z } from 'zod';

import { parseWithSchema } from '../parseWithSchema';

interface CsvEntry {
  record: Record<string, string>;
  info: { lines: number };
}

function parseEntries(path: string): CsvEntry[] {
  try {
    return parse<CsvEntry>(readFileSync(path), {
      columns: true,
      bom: true,
      info: true,
      skipEmptyLines: true,
    });
  } catch (cause) {
    throw new Error(`Cannot read ${path} as CSV`, { cause });
  }
}

/** Reads a CSV file with a header row. The keys of `rowSchema` are the required columns. */
export function readCsvFile<Schema extends z.ZodObject>(path: string, rowSchema: Schema): z.output<Schema>[] {
  const entries = parseEntries(path);
  const firstRecord = entries[0]?.record;
  if (!firstRecord) throw new Error(`${path} has no data rows`);

  const missingColumns = Object.keys(rowSchema.shape).filter((column) => !(column in firstRecord));
  if (missingColumns.length > 0) throw new Error(`${path} lacks the columns ${missingColumns.join(', ')}`);

  return entries.map(({ record, info }) =>
    parseWithSchema(rowSchema, record, `Line ${info.lines} of ${path}`),
  );
}
