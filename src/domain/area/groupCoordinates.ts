import type { Position } from '@/domain/geo/sphere';

import type { TextCoordinate } from './findCoordinates';
import { findRadii } from './findDistances';

/**
 * How a coordinate continues the one before it. `arcCenter` is the centre of an arc and not a vertex.
 * `untraced` follows a line that the text does not define, such as a border or a coast.
 */
type Link = 'straight' | 'arcCenter' | 'untraced';

export interface LinkedCoordinate extends TextCoordinate {
  /** Null for the first coordinate of a group. */
  link: Link | null;
}

const MAX_LINK_LENGTH = 160;

/** Example: ` - `. */
const PUNCTUATION_ONLY = /^[\s,;/–-]*$/;
/** Examples: `(4.7NM SE ABC)`, `BRG 206 MAG 2NM FM ARP AND`. */
const REMARK = /\([^()]*\)|BRG\s\d{3}\s[^:]*\sAND\s(?!WI)/g;
const WORD = /[A-Z\d]+/g;
/** The label of a point. Examples: `2`, `B`, `P10`, `4A`. */
const POINT_LABEL = /^(?:[A-Z]|[A-Z]{0,2}\d{1,3}[A-L]?)$/;
/** Examples: `ARC`, `ANTICLOCKWISE`. */
const ARC_WORD = /\bARC(?:US|O)?\b|CLOCKWISE/;
/** Examples: `CENTRED ON`, `RADIUS OF 50NM FM`. */
const CENTER_WORD = /\bCENT(?:ER|RE|RO)|\bCNTR|\b(?:AROUND|FM|FROM)\s*$/;
/** Example: `TO POINT B: `, which introduces a vertex even after the word `CENTRE`. */
const FINAL_DESTINATION = /\b(?:TO|TILL?|VERTEX)\b[^,]{0,12}$/;
/** Examples: `ALONG THE COAST`, `STATE BORDER`. */
const UNTRACED_LINE = /\b(?:ALONG|BORDER|COAST(?:LINE)?|(?:FOLLOWING|FLW)\s(?:THE\s)?(?:BDRY|BOUNDARY))\b/;
/** The start of another description. Examples: `. AREA`, `AREA 2:`, `SFC-FL100`. */
const DESCRIPTION_BREAK =
  /[A-Z]{2}\.\s|^\s*\.\s+[A-Z]{2}|\b(?:AREA\s?\w{0,2}\s?:|SFC|GND|AMSL|AGL|SIDE|BOUNDED)/;
/** Example: `CENTRED ON THE FLW POINTS`. */
const PLURAL_CENTERS = /\b(?:POINTS|PSNS|POSITIONS|CENTRES|CENTERS)\W*$/;

const LINK_WORDS = new Set(
  `TO AND THEN THENCE UP TIL TILL BACK THE POINT PT PSN COORD COORDS GEO LAT DIRECT DCT STRAIGHT LINE
   ENDING IN AT TRACED CLOCKWISE COUNTER ANTI COUNTERCLOCKWISE ANTICLOCKWISE`.split(/\s+/),
);

function hasOnlyLinkWords(text: string): boolean {
  return (text.match(WORD) ?? []).every((word) => LINK_WORDS.has(word) || POINT_LABEL.test(word));
}

/** True when the coordinate after `text` is the centre of an arc. */
export function introducesArcCenter(text: string): boolean {
  const ending = text.slice(-MAX_LINK_LENGTH);
  return ARC_WORD.test(ending) && CENTER_WORD.test(ending) && !FINAL_DESTINATION.test(ending);
}

function classifyLink(text: string, previousLink: Link | null): Link | null {
  if (PUNCTUATION_ONLY.test(text)) return 'straight';
  if (text.length > MAX_LINK_LENGTH) return null;
  const plainText = text.replace(REMARK, ' ');
  const startsArc = previousLink !== 'arcCenter' && ARC_WORD.test(plainText);
  if (!startsArc && hasOnlyLinkWords(plainText)) return 'straight';
  if (DESCRIPTION_BREAK.test(plainText)) return null;
  if (introducesArcCenter(text)) return 'arcCenter';
  if (startsArc || UNTRACED_LINE.test(plainText)) return 'untraced';
  return previousLink === 'arcCenter' && FINAL_DESTINATION.test(plainText) ? 'straight' : null;
}

export function isSamePosition(first?: Position | null, second?: Position | null): boolean {
  return !!first && first.lat === second?.lat && first.lon === second.lon;
}

export function isClosedRing(group: LinkedCoordinate[]): boolean {
  const last = group.at(-1);
  return group.length > 3 && last?.link !== 'arcCenter' && isSamePosition(group[0]?.position, last?.position);
}

/** True when the text after an open ring closes it along an untraced line: `THEN ALONG THE BORDER TO ORIGIN`. */
export function hasUntracedClosingEdge(group: LinkedCoordinate[]): boolean {
  const last = group.at(-1);
  if (!last || last.link === 'arcCenter' || isClosedRing(group)) return false;
  const [closingText = ''] = last.textAfter.slice(0, MAX_LINK_LENGTH).split(DESCRIPTION_BREAK, 1);
  return UNTRACED_LINE.test(closingText) || ARC_WORD.test(closingText);
}

/** In `RADIUS 1KM CENTRE <c> 2. <c>-<c>-<c>`, the `2.` numbers the next area and not the next point. */
function endsAfterCircle(group: LinkedCoordinate[], linkText: string): boolean {
  if (group.length > 1 || PUNCTUATION_ONLY.test(linkText.replace('AND', ''))) return false;
  const introduction = group[0]?.textBefore.slice(-MAX_LINK_LENGTH) ?? '';
  return findRadii(introduction).length > 0 && !PLURAL_CENTERS.test(introduction);
}

/** Splits `coordinates` into runs that each describe one shape or one list of positions. */
export function groupCoordinates(coordinates: TextCoordinate[]): LinkedCoordinate[][] {
  const groups: LinkedCoordinate[][] = [];
  for (const { position, textBefore, textAfter } of coordinates) {
    const group = groups.at(-1);
    const canContinue = group && !isClosedRing(group) && !endsAfterCircle(group, textBefore);
    const link = canContinue ? classifyLink(textBefore, group.at(-1)?.link ?? null) : null;
    const coordinate = { position, textBefore, textAfter, link };
    if (group && link) group.push(coordinate);
    else groups.push([coordinate]);
  }
  return groups;
}
