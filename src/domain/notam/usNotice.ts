import type { NotamRecord } from './notamRecord';

/** Centres and national offices, by FAA or ICAO code. Examples: `ZNY`, `KZNY`, `PAZA`, `KFDC`. */
const US_CENTER_CODE = /^(?:K?(?:Z[A-Z]{2}|FDC|GPS|ICZ)|PAZA|PHZH|TJZS|PGZU)$/;

const FAA_ID_LENGTH = 3;

export function hasDomesticFormat({ classification, domesticMessage }: NotamRecord): boolean {
  return classification === 'DOM' || classification === 'FDC' || Boolean(domesticMessage);
}

/** The source files every US notice, also an international copy, under the location's FAA id. */
export function isUsNotice(record: NotamRecord): boolean {
  return record.location?.length === FAA_ID_LENGTH || hasDomesticFormat(record);
}

export function isUsCenterCode(code: string): boolean {
  return US_CENTER_CODE.test(code);
}
