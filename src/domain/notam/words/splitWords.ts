const WHITESPACE = /\s+/;

/** Splits a word list that is written over several lines. */
export function splitWords(wordList: string): string[] {
  return wordList.trim().split(WHITESPACE);
}
