import { cleanText } from './cleanText';
import { splitDomesticMessage } from './domesticMessage';
import { type IcaoMessage, parseIcaoHeader, removeEnvelopeEnd, splitIcaoMessage } from './icaoMessage';
import type { Notam } from './notam';
import type { NotamRecord } from './notamRecord';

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

const MESSAGE_TYPES = new Map<string | undefined, Notam['messageType']>([
  ['R', 'replacement'],
  ['C', 'cancellation'],
]);

/** The `text` field is usually the body alone. A body that quotes another notice's header is no message. */
function isWholeIcaoMessage(text: string, record: NotamRecord): boolean {
  const header = text.includes(' NOTAM') ? parseIcaoHeader(text) : null;
  return header !== null && header.notamId === (record.number ?? header.notamId);
}

export function readMessage(record: NotamRecord): Message {
  const textField = cleanText(record.text ?? '');
  const isTextWhole = isWholeIcaoMessage(textField, record);
  const icaoText = cleanText(record.icaoMessage ?? '') || (isTextWhole ? textField : '');
  const items = splitIcaoMessage(icaoText);
  const header = parseIcaoHeader(items.header);
  const hasDomesticForm =
    Boolean(record.domesticMessage) || record.classification === 'DOM' || record.classification === 'FDC';
  // The `text` field of a domestic notice can lack the end of its schedule, so its message is preferred.
  const domesticText = hasDomesticForm && !header ? cleanText(record.domesticMessage ?? '') || textField : '';
  const domestic = domesticText ? splitDomesticMessage(domesticText) : null;
  const body = domestic?.body ?? removeEnvelopeEnd((isTextWhole ? '' : textField) || (items.E ?? ''));
  const rawText = domesticText || icaoText || textField;
  return {
    format: domestic ? 'domestic' : 'icao',
    messageType: MESSAGE_TYPES.get(header?.type ?? record.type) ?? 'new',
    notamId: record.number || (header ?? domestic)?.notamId,
    referencedNotamId: header?.referencedNotamId ?? null,
    text: body || rawText,
    rawText,
    items,
    start: domestic?.start ?? items.B,
    end: domestic?.end ?? items.C,
  };
}
