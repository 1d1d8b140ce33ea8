import { cleanText, normalizeLineEnds, removeMarkup } from './cleanText';
import { splitDomesticMessage } from './domesticMessage';
import {
  type IcaoHeader,
  type IcaoMessage,
  parseIcaoHeader,
  removeEnvelopeEnd,
  splitIcaoMessage,
} from './icaoMessage';
import type { Notam } from './notam';
import type { NotamRecord } from './notamRecord';
import { hasDomesticFormat } from './usNotice';

/** The content of a record's up to three texts, whichever format they are in. */
export interface Message extends Pick<
  Notam,
  'format' | 'messageType' | 'referencedNotamId' | 'text' | 'rawText'
> {
  notamId: string | undefined;
  /** For a domestic notice, the items of its generated ICAO translation. */
  items: IcaoMessage;
  start: string | undefined;
  end: string | undefined;
}

/** The source puts this before the number of a SNOWTAM. */
const OTHER_SERIES_PREFIX = 'OTHER:';

const MESSAGE_TYPES = new Map<string | undefined, Notam['messageType']>([
  ['R', 'replacement'],
  ['C', 'cancellation'],
]);

/** The `text` field is usually the body alone. A body that quotes another notice's header is no message. */
function isWholeIcaoMessage(text: string, record: NotamRecord): boolean {
  const header = text.includes(' NOTAM') ? parseIcaoHeader(text) : null;
  return header !== null && header.notamId === (record.number ?? header.notamId);
}

/** The translation of a domestic notice can be its international copy, which has another number. */
function readOwnHeader(items: IcaoMessage, record: NotamRecord): IcaoHeader | null {
  const header = parseIcaoHeader(items.header);
  return hasDomesticFormat(record) && header?.notamId !== record.number ? null : header;
}

/** A SNOWTAM has lettered items of its own, and its `text` field can lack the first of them. */
function readIcaoBody(textField: string, items: IcaoMessage): string {
  return items.header.includes('SNOWTAM')
    ? ''
    : removeEnvelopeEnd(textField || normalizeLineEnds(items.E ?? ''));
}

export function readMessage(record: NotamRecord): Message {
  const textField = cleanText(record.text ?? '');
  const isTextWhole = isWholeIcaoMessage(textField, record);
  const icaoText = removeMarkup(record.icaoMessage ?? '') || (isTextWhole ? textField : '');
  const items = splitIcaoMessage(icaoText);
  const header = readOwnHeader(items, record);
  // The `text` field of a domestic notice can lack the end of its schedule, so its message is preferred.
  const domesticText =
    hasDomesticFormat(record) && !header ? cleanText(record.domesticMessage ?? '') || textField : '';
  const domestic = domesticText ? splitDomesticMessage(domesticText) : null;
  const body = domestic?.body ?? readIcaoBody(isTextWhole ? '' : textField, items);
  const rawText = domesticText || normalizeLineEnds(icaoText) || textField;
  return {
    format: domestic ? 'domestic' : 'icao',
    messageType: MESSAGE_TYPES.get(header?.type ?? record.type) ?? 'new',
    notamId: record.number?.replace(OTHER_SERIES_PREFIX, '') || (header ?? domestic)?.notamId,
    referencedNotamId: header?.referencedNotamId ?? null,
    text: body || rawText,
    rawText,
    items,
    start: domestic?.start ?? items.B,
    end: domestic?.end ?? items.C,
  };
}
