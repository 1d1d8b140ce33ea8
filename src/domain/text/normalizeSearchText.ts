import { deburr } from 'es-toolkit';

const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;
const APOSTROPHES = /['’ʻ`]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Passes only non-ASCII runs to `deburr`, whose loop over each character is slow without a JIT. */
export function removeAccents(text: string): string {
  return text.replace(NON_ASCII_RUNS, deburr);
}

/** Removes case, accents and punctuation: ` Zürich-Kloten ` becomes `zurich kloten`. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text).toLowerCase().replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim();
}
