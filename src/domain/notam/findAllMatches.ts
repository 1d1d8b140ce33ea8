/**
 * Equivalent to `[...text.matchAll(pattern)]`, which copies `pattern` on every call. `pattern` must be
 * global and must not match the empty string.
 */
export function findAllMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
