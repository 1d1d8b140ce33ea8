import { groupBy } from 'es-toolkit';

/**
 * Builds the pattern that matches any of `phrases` as whole words, the longest first. Phrases hold only
 * letters, digits, spaces, slashes and hyphens. Hermes tries every alternative at every word, so phrases are
 * grouped by their initial: `C(?:LOSED|LSD)|U(?:NLIT)`.
 */
export function createPhrasePattern(phrases: readonly string[], flags = ''): RegExp {
  const longestFirst = [...phrases].sort((first, second) => second.length - first.length);
  const alternatives = Object.entries(groupBy(longestFirst, (phrase) => phrase.charAt(0))).map(
    ([initial, group]) => `${initial}(?:${group.map((phrase) => phrase.slice(1)).join('|')})`,
  );
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, flags);
}

export interface PhraseMatch<Label> {
  label: Label;
  startIndex: number;
  endIndex: number;
}

/** Builds the function that finds the first of any phrase in a text, and gives that phrase's label. */
export function createPhraseFinder<Label extends string>(
  phrasesByLabel: Record<Label, readonly string[]>,
): (text: string) => PhraseMatch<Label> | null {
  const labels = Object.keys(phrasesByLabel) as Label[];
  const labelsByPhrase = new Map(
    labels.flatMap((label) => phrasesByLabel[label].map((phrase) => [phrase, label] as const)),
  );
  const pattern = createPhrasePattern([...labelsByPhrase.keys()]);
  return (text) => {
    const match = pattern.exec(text);
    const label = match && labelsByPhrase.get(match[0]);
    return match && label
      ? { label, startIndex: match.index, endIndex: match.index + match[0].length }
      : null;
  };
}
