import { deburr } from 'es-toolkit';

const APOSTROPHES = /['’ʻ`]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Removes case, accents and punctuation: ` Zürich-Kloten ` becomes `zurich kloten`. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim();
}
