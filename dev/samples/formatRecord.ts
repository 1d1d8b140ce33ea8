import { compact } from 'es-toolkit';

import type { NotamRecord } from '@/domain/notam/notamRecord';

import { formatDateTimeGroup, formatLevel, formatPosition, padNumber } from './formatFields';
import type { SampleNotice } from './sampleNotice';

/** Makes a record the NOTAMR or NOTAMC of the NOTAM `number`. */
export interface NotamReference {
  type: 'R' | 'C';
  number: string;
}

function formatPurposeAndScope({ qCode, location }: SampleNotice): string {
  if (qCode === 'QKKKK') return 'K/K';
  if (location.kind === 'airport') return qCode.startsWith('QO') ? 'M/AE' : 'NBO/A';
  return qCode.startsWith('QW') || qCode.startsWith('QR') ? 'BO/W' : 'NBO/E';
}

function formatQLine(notice: SampleNotice): string {
  const { location, qCode, traffic, levels, position, radiusNm } = notice;
  const levelRange = `${padNumber(levels?.lower ?? 0, 3)}/${padNumber(levels?.upper ?? 999, 3)}`;
  const circle = `${formatPosition(position, { hasSeconds: false, separator: '' })}${padNumber(radiusNm, 3)}`;
  return [location.firId, qCode, traffic, formatPurposeAndScope(notice), levelRange, circle].join('/');
}

function formatEnd({ endAt, isEstimatedEnd }: SampleNotice): string {
  return endAt === null ? 'PERM' : `${formatDateTimeGroup(endAt)}${isEstimatedEnd ? 'EST' : ''}`;
}

function formatCommonFields(notice: SampleNotice): NotamRecord {
  const { location, endAt } = notice;
  return {
    year: String(notice.year),
    location: location.domesticId ?? location.code,
    icaoLocation: location.code,
    issued: new Date(notice.issuedAt).toISOString(),
    effectiveStart: new Date(notice.startAt).toISOString(),
    effectiveEnd: endAt === null ? 'PERM' : new Date(endAt).toISOString(),
    isEstimated: notice.isEstimatedEnd,
  };
}

/** Example: `A0101/27`. An airport and a FIR that share a code have different series. */
export function formatIcaoNumber({ location, year }: SampleNotice, serial: number): string {
  return `${location.kind === 'airport' ? 'A' : 'B'}${padNumber(serial, 4)}/${padNumber(year % 100, 2)}`;
}

export function formatIcaoRecord(
  notice: SampleNotice,
  serial: number,
  reference?: NotamReference,
): NotamRecord {
  const { location, levels, schedule, text } = notice;
  const number = formatIcaoNumber(notice, serial);
  const itemC = reference?.type === 'C' ? '' : ` C) ${formatEnd(notice)}`;
  const lines = [
    reference ? `${number} NOTAM${reference.type} ${reference.number}` : `${number} NOTAMN`,
    `Q) ${formatQLine(notice)}`,
    `A) ${location.code} B) ${formatDateTimeGroup(notice.startAt)}${itemC}`,
    schedule && `D) ${schedule}`,
    `E) ${text}`,
    levels && `F) ${formatLevel(levels.lower)} G) ${formatLevel(levels.upper)}`,
  ];
  return {
    ...formatCommonFields(notice),
    number,
    type: reference?.type ?? 'N',
    classification: 'INTL',
    issuer: location.domesticId ? location.code : `${location.firId}YNYX`,
    affectedFir: location.firId,
    selectionCode: notice.qCode,
    schedule,
    text,
    icaoMessage: compact(lines).join('\n'),
  };
}

function formatDomesticBody({ text, schedule }: SampleNotice): string {
  return schedule ? `${text} ${schedule}` : text;
}

/** Procedures and flight restrictions are FDC notices; the others are filed by their own location. */
export function formatDomesticRecord(notice: SampleNotice, serial: number): NotamRecord {
  const commonFields = formatCommonFields(notice);
  const isFdcNotice = notice.qCode.startsWith('QP') || notice.qCode.startsWith('QR');
  const issuer = isFdcNotice ? 'FDC' : commonFields.location;
  const number = isFdcNotice
    ? `${notice.year % 10}/${padNumber(serial, 4)}`
    : `${padNumber(new Date(notice.issuedAt).getUTCMonth() + 1, 2)}/${padNumber(serial % 1000, 3)}`;
  const text = formatDomesticBody(notice);
  const validity = `${formatDateTimeGroup(notice.startAt)}-${formatEnd(notice)}`;
  return {
    ...commonFields,
    number,
    type: 'N',
    classification: isFdcNotice ? 'FDC' : 'DOM',
    issuer,
    selectionCode: isFdcNotice ? notice.qCode : undefined,
    text,
    domesticMessage: `!${issuer} ${number} ${commonFields.location} ${text} ${validity}`,
  };
}

/** The international copy of a US domestic notice keeps the schedule in its body. */
export function formatInternationalCopy(notice: SampleNotice, serial: number): NotamRecord {
  const text = `${notice.location.domesticId} ${formatDomesticBody(notice)}`;
  return formatIcaoRecord({ ...notice, text, schedule: undefined }, serial);
}
