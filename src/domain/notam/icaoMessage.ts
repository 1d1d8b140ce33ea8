import { findAllMatches } from './findAllMatches';

/** The parts of a message in ICAO format. A missing part is undefined. Line ends are not normalized. */
export interface IcaoMessage {
  /** The text before the first item. */
  header: string;
  Q?: string;
  A?: string;
  B?: string;
  C?: string;
  D?: string;
  E?: string;
  F?: string;
  G?: string;
}

export interface IcaoHeader {
  notamId: string;
  /** `N`, `R` or `C`. */
  type: string;
  referencedNotamId: string | null;
}

const LEADING_ITEM_NAMES = ['Q', 'A', 'B', 'C', 'D'] as const;

/** Example: `A0102/27 NOTAMR A0101/27`. */
const HEADER = /([A-Z]\d{4}\/\d\d)\s+NOTAM([NRC])(?:\s+([A-Z]\d{4}\/\d\d))?/;
/** Example: `F) SFC G) 400FT AGL`. The length limits keep most lettered lists of item E out. */
const LIMIT_ITEMS = /\sF\)[ \t]*(\S.{0,30}?)\s+G\)[ \t]*(\S.{0,30})/g;
/** The end of a teletype envelope. Example: `NNNN`. */
const ENVELOPE_FOOTER = /\s(?:NNNN|UNQUOTE)$/;

export function parseIcaoHeader(header: string): IcaoHeader | null {
  const [, notamId, type, referencedNotamId = null] = HEADER.exec(header) ?? [];
  return notamId && type ? { notamId, type, referencedNotamId } : null;
}

/** Removes the bracket that closes a message's envelope, and keeps one that closes a bracket of `text`. */
export function removeEnvelopeEnd(text: string): string {
  const content = text.replace(ENVELOPE_FOOTER, '');
  const hasUnmatchedBracket = content.endsWith(')') && content.split(')').length > content.split('(').length;
  return hasUnmatchedBracket ? content.slice(0, -1).trimEnd() : content;
}

/** Each part of a long message has its own items F and G, which must agree. */
function hasConflictingItems(matches: RegExpExecArray[]): boolean {
  return matches.length > 1 && new Set(matches.map(([items]) => removeEnvelopeEnd(items.trim()))).size > 1;
}

/** Splits the text after `E)`. */
function splitTrailingItems(text: string): Pick<IcaoMessage, 'E' | 'F' | 'G'> {
  const matches = text.includes('G)') ? findAllMatches(text, LIMIT_ITEMS) : [];
  const match = matches.at(-1);
  if (!match || hasConflictingItems(matches)) return { E: text.trim() };
  const isAtEnd = match.index + match[0].length === text.length;
  return {
    E: (isAtEnd ? text.slice(0, match.index) : text).trim(),
    F: match[1],
    G: match[2]?.trim(),
  };
}

/** Items Q to D are read only before item E, whose text can contain anything that looks like a tag. */
export function splitIcaoMessage(text: string): IcaoMessage {
  const bodyIndex = text.indexOf('E)');
  const leadingText = bodyIndex < 0 ? text : text.slice(0, bodyIndex);
  const message: IcaoMessage = { header: '' };
  let partName: keyof IcaoMessage = 'header';
  let partIndex = 0;
  for (const itemName of LEADING_ITEM_NAMES) {
    const tagIndex = leadingText.indexOf(`${itemName})`, partIndex);
    if (tagIndex < 0) continue;
    message[partName] = leadingText.slice(partIndex, tagIndex).trim();
    partName = itemName;
    partIndex = tagIndex + 2;
  }
  message[partName] = leadingText.slice(partIndex).trim();
  return bodyIndex < 0 ? message : Object.assign(message, splitTrailingItems(text.slice(bodyIndex + 2)));
}
