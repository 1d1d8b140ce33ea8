import { decodeHTMLStrict } from 'entities';

/** Only the tags that the source uses, so that `VIS <800M` stays. Examples: `<pre>`, `</B>`. */
const INLINE_TAG = /<\/?(?:pre|b)>/gi;
/** Examples: `<br/>`, `<P align=left>`. */
const LINE_BREAK_TAG = /<br ?\/?>|<\/?p(?: align=\w+)?>/gi;
/** A line end in any convention, with its padding. Example: `CLSD \r DUE`. */
const LINE_END = / ?[\r\n]\s*/g;

/** Removes HTML markup and makes every line end a single line feed. */
export function cleanText(text: string): string {
  const withoutTags = text.includes('<') ? text.replace(INLINE_TAG, '').replace(LINE_BREAK_TAG, '\n') : text;
  const decoded = withoutTags.includes('&') ? decodeHTMLStrict(withoutTags) : withoutTags;
  return decoded.replace(LINE_END, '\n').trim();
}
