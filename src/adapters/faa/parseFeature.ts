import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import type { NotamRecord } from '@/domain/notam/notamRecord';

const STRING_FIELD_NAMES = [
  'id',
  'number',
  'year',
  'type',
  'classification',
  'accountId',
  'location',
  'icaoLocation',
  'affectedFir',
  'issued',
  'effectiveStart',
  'effectiveEnd',
  'cancelationDate',
  'selectionCode',
  'traffic',
  'purpose',
  'scope',
  'minimumFl',
  'maximumFl',
  'lowerLimit',
  'upperLimit',
  'coordinates',
  'radius',
  'schedule',
  'text',
] as const;

/** The source sends this in place of a translation that it could not generate. */
const MISSING_TRANSLATION = 'NOT AVAILABLE';

type StringFieldName = (typeof STRING_FIELD_NAMES)[number];
type FieldSchema = z.ZodOptional<z.ZodType<string | undefined>>;

interface Translation {
  formattedText?: string;
  simpleText?: string;
}

interface CoreNotamData {
  notam: Partial<Record<StringFieldName, string>> & { estimated?: unknown };
  notamTranslation?: Translation[];
}

function createFeatureSchema(
  field: FieldSchema,
): z.ZodType<{ properties: { coreNOTAMData: CoreNotamData } }> {
  const stringFields = Object.fromEntries(STRING_FIELD_NAMES.map((name) => [name, field]));
  const coreNOTAMData = z.object({
    notam: z.object({ ...stringFields, estimated: z.unknown().optional() }),
    notamTranslation: z.array(z.object({ formattedText: field, simpleText: field }).catch({})).catch([]),
  });
  return z.object({ properties: z.object({ coreNOTAMData }) });
}

const featureSchema = createFeatureSchema(z.string().optional());
/** Drops each invalid field and keeps the others. */
const recoverySchema = createFeatureSchema(z.string().optional().catch(undefined).optional());

/** A record can have several translations of one type, of which the longest is the complete one. */
function findMessage(translations: Translation[], fieldName: keyof Translation): string | undefined {
  const messages = translations.map((translation) => translation[fieldName]);
  const message = maxBy(messages, (candidate) => candidate?.length ?? 0);
  return message === MISSING_TRANSLATION ? undefined : message;
}

function flattenRecord({ notam, notamTranslation = [] }: CoreNotamData): NotamRecord {
  return {
    sourceId: notam.id,
    number: notam.number,
    year: notam.year,
    type: notam.type,
    classification: notam.classification,
    issuer: notam.accountId,
    location: notam.location,
    icaoLocation: notam.icaoLocation,
    affectedFir: notam.affectedFir,
    issued: notam.issued,
    effectiveStart: notam.effectiveStart,
    effectiveEnd: notam.effectiveEnd,
    isEstimated: notam.estimated === true || notam.estimated === 'true',
    cancellationDate: notam.cancelationDate,
    selectionCode: notam.selectionCode,
    traffic: notam.traffic,
    purpose: notam.purpose,
    scope: notam.scope,
    minimumFl: notam.minimumFl,
    maximumFl: notam.maximumFl,
    lowerLimit: notam.lowerLimit,
    upperLimit: notam.upperLimit,
    coordinates: notam.coordinates,
    radius: notam.radius,
    schedule: notam.schedule,
    text: notam.text,
    icaoMessage: findMessage(notamTranslation, 'formattedText'),
    domesticMessage: findMessage(notamTranslation, 'simpleText'),
  };
}

/** When no text field is readable, the feature's JSON becomes the text, so that nothing is lost. */
function recoverRecord(feature: unknown): NotamRecord {
  const { data } = recoverySchema.safeParse(feature);
  const record = data ? flattenRecord(data.properties.coreNOTAMData) : {};
  const hasText = Boolean(record.text || record.icaoMessage || record.domesticMessage);
  return { ...record, text: hasText ? record.text : JSON.stringify(feature), isMalformed: true };
}

/** Validates and flattens one GeoJSON Feature of an NMS reply. Accepts any JSON value. */
export function parseFeature(feature: unknown): NotamRecord {
  const coreData = featureSchema.safeParse(feature).data?.properties.coreNOTAMData;
  return coreData?.notam.number ? flattenRecord(coreData) : recoverRecord(feature);
}
