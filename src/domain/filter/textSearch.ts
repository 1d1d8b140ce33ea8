import type { BriefingItem } from '@/domain/briefing/briefing';
import { normalizeSearchText, removeAccents } from '@/domain/text/normalizeSearchText';

const TERM_DELIMITER = /[\s,;]+/;
/** Matches `a` and `u s`, which would otherwise be a prefix of countless words. */
const TRAILING_SINGLE_LETTER = /(^| )[a-z]$/;
const LEADING_LETTER = /^[a-z]/;
const OPTIONAL_SEPARATORS = "[\\s/.,:;()'’+_-]*";

/** `term` is normalized, so it holds only letters, digits and spaces and needs no escaping. */
function createTermPattern(term: string): RegExp {
  const wordStart = LEADING_LETTER.test(term) ? '(?<![a-z])' : '';
  const wordEnd = TRAILING_SINGLE_LETTER.test(term) ? '(?![a-z])' : '';
  const characters = [...term.replaceAll(' ', '')];
  return new RegExp(wordStart + characters.join(OPTIONAL_SEPARATORS) + wordEnd);
}

function getSearchableText({ notam, copies }: BriefingItem): string {
  const text = [
    notam.notamId,
    notam.location,
    notam.qCode,
    notam.summary,
    notam.text || notam.rawText,
    notam.schedule,
    notam.lowerLimit?.label,
    notam.upperLimit?.label,
    ...copies.map((copy) => `${copy.notamId}|${copy.location}`),
  ].join('|');
  return removeAccents(text).toLowerCase();
}

/** Keeps the items that contain every term of `query`, ignoring case, accents, separators and term order. */
export function searchItems(items: BriefingItem[], query: string): BriefingItem[] {
  const terms = query.split(TERM_DELIMITER).map(normalizeSearchText).filter(Boolean);
  if (terms.length === 0) return items;

  const patterns = terms.map(createTermPattern);
  return items.filter((item) => {
    const text = getSearchableText(item);
    return patterns.every((pattern) => pattern.test(text));
  });
}
