import { deburr } from 'es-toolkit';

const NON_ASCII = /[^ -~]/;
const APOSTROPHES = /['’ʻ`]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Removes case, accents and punctuation: ` Zürich-Kloten ` becomes `zurich kloten`. */
export function normalizeSearchText(text: string): string {
  // deburr works character by character, which is slow without a JIT.
  const unaccentedText = NON_ASCII.test(text) ? deburr(text) : text;
  return unaccentedText.toLowerCase().replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim();
}
