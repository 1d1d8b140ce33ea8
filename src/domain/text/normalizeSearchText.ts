import { deburr } from 'es-toolkit';

const NON_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /['’ʻ`]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Skips `deburr` for ASCII text: it iterates over every character, which is slow without a JIT. */
export function removeAccents(text: string): string {
  return NON_ASCII.test(text) ? deburr(text) : text;
}

/** Removes case, accents and punctuation: ` Zürich-Kloten ` becomes `zurich kloten`. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text).toLowerCase().replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim();
}
