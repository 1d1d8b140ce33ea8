import { chunk } from 'es-toolkit';

import type { Notam } from '@/domain/notam/notam';

/** More than a card can show on a tablet. A text can have 64,000 characters, which are slow to lay out. */
const MAX_PREVIEW_LENGTH = 400;
const MAX_BLOCK_LINE_COUNT = 60;
/** Matches the slash before the position in `Q) EGTT/QMRLC/IV/NBO/A/000/999/5130N00030W005`. */
const Q_LINE_POSITION_SEPARATOR = /\/(?=\d{4}[NS]\d{5}[EW])/;
const MISSING_TEXT_MESSAGE = 'The text of this NOTAM is missing. Check an official briefing.';

/** Never empty: falls back to the whole message, and then to a notice that the text is missing. */
export function getBodyText(notam: Notam): string {
  return notam.text.trim() || notam.rawText.trim() || MISSING_TEXT_MESSAGE;
}

/** The message as published. Never empty. */
export function getOriginalText(notam: Notam): string {
  return notam.rawText.trim() || getBodyText(notam);
}

/** A Q-line has no spaces and is wider than a phone, so it would otherwise wrap inside a coordinate. */
export function wrapQLine(message: string): string {
  return message.replace(Q_LINE_POSITION_SEPARATOR, '/\n');
}

/** The start of the body, on one line. */
export function getPreviewText(notam: Notam): string {
  const text = getBodyText(notam).replace(/\s+/g, ' ');
  return text.length > MAX_PREVIEW_LENGTH ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…` : text;
}

/** Splits `text` at line ends, because iOS can fail to draw a text view many screens tall. */
export function splitIntoBlocks(text: string): string[] {
  return chunk(text.split('\n'), MAX_BLOCK_LINE_COUNT).map((lines) => lines.join('\n'));
}
