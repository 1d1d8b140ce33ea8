import { findAllMatches } from './findAllMatches';

/** The parts of a message in US domestic format. */
export interface DomesticMessage {
  notamId?: string;
  /** From the keyword to the validity, schedule included. */
  body: string;
  start?: string;
  /** With its `EST` suffix, or `PERM`. */
  end?: string;
}

/** Example: `!BOS 03/014 BED `. */
const HEADER = /^!\w+ (\S+) \w+\s/;
/** Example: `2703010900-2703051700EST`. */
const VALIDITY = /\b(\d{10})-\s?(\d{10}(?:EST)?|PERM)\b/g;
const MAX_VALIDITY_LENGTH = ' 2703010900- 2703051700EST'.length;

/** The validity is the last pair of timestamps, and nearly always ends the message. */
function findValidity(text: string): RegExpExecArray | undefined {
  return (
    findAllMatches(text.slice(-MAX_VALIDITY_LENGTH), VALIDITY)[0] ?? findAllMatches(text, VALIDITY).at(-1)
  );
}

/** The validity stays in the body unless it ends the message. */
export function splitDomesticMessage(text: string): DomesticMessage {
  const header = HEADER.exec(text);
  const validity = findValidity(text);
  const bodyEndIndex = validity && text.endsWith(validity[0]) ? -validity[0].length : undefined;
  return {
    notamId: header?.[1],
    body: text.slice(header?.[0].length, bodyEndIndex).trim(),
    start: validity?.[1],
    end: validity?.[2],
  };
}
