import { decodeHTMLStrict } from 'entities';

/** Only the tags that the source uses, so that `VIS <800M` stays. Examples: `<pre>`, `</B>`. */
const INLINE_TAG = /<\/?(?:pre|b)>/gi;
/** Examples: `<br/>`, `<P align=left>`. */
const LINE_BREAK_TAG = /<br ?\/?>|<\/?p(?: align=\w+)?>/gi;
/** A line end in any convention, with its padding. Example: `CLSD \r DUE`. */
const LINE_END = / ?[\r\n]\s*/g;

/** Removes HTML tags and the whitespace around `text`, and decodes entities. */
export function removeMarkup(text: string): string {
  const withoutTags = text.includes('<') ? text.replace(INLINE_TAG, '').replace(LINE_BREAK_TAG, '\n') : text;
  return (withoutTags.includes('&') ? decodeHTMLStrict(withoutTags) : withoutTags).trim();
}

/** Makes every line end a single line feed. */
export function normalizeLineEnds(text: string): string {
  return text.includes('\r') || text.includes('\n') ? text.replace(LINE_END, '\n') : text;
}

export function cleanText(text: string): string {
  return normalizeLineEnds(removeMarkup(text));
}
