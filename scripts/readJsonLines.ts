import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** The non-empty lines of the file at `path`, which is gunzipped when its name ends in `.gz`. */
export function readJsonLines(path: string): string[] {
  const bytes = readFileSync(path);
  const content = new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  return content.split('\n').filter((line) => line.trim() !== '');
}
