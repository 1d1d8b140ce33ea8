import { diffArrays } from 'diff';

import { splitWords } from '@/domain/text/splitWords';

export interface DiffSegment {
  kind: 'unchanged' | 'added' | 'removed';
  text: string;
}

/** The diff takes time quadratic in the edit count, so longer edits are reported as one replacement. */
const MAX_EDIT_LENGTH = 300;
const CONTEXT_WORD_COUNT = 12;

function abridgeWords(words: string[]): string[] {
  if (words.length <= 3 * CONTEXT_WORD_COUNT) return words;
  return [...words.slice(0, CONTEXT_WORD_COUNT), '[…]', ...words.slice(-CONTEXT_WORD_COUNT)];
}

/**
 * Compares whole whitespace-separated words, so that `16/34` or `118.505` is never marked in part. The middle
 * of a long unchanged run is abridged.
 */
export function diffTexts(previousText: string, currentText: string): DiffSegment[] {
  const previousWords = splitWords(previousText);
  const currentWords = splitWords(currentText);
  const changes = diffArrays(previousWords, currentWords, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) {
    return [
      { kind: 'removed', text: abridgeWords(previousWords).join(' ') },
      { kind: 'added', text: abridgeWords(currentWords).join(' ') },
    ];
  }

  return changes.map(({ added, removed, value }): DiffSegment => {
    if (added) return { kind: 'added', text: value.join(' ') };
    if (removed) return { kind: 'removed', text: value.join(' ') };
    return { kind: 'unchanged', text: abridgeWords(value).join(' ') };
  });
}
