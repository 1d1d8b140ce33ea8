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

/** The validity is the last pair of timestamps. It stays in the body unless it ends the message. */
export function splitDomesticMessage(text: string): DomesticMessage {
  const [header = '', notamId] = HEADER.exec(text) ?? [];
  const validity = text.match(VALIDITY)?.at(-1) ?? '';
  const [start, end] = validity.split('-');
  const bodyEndIndex = text.endsWith(validity) ? text.length - validity.length : text.length;
  return {
    notamId,
    body: text.slice(header.length, bodyEndIndex).trim(),
    start: start || undefined,
    end: end?.trim(),
  };
}
