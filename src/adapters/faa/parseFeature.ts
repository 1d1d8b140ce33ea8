import { maxBy, once } from 'es-toolkit';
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
  notamTranslation?: unknown;
}

interface Feature {
  properties: { coreNOTAMData: CoreNotamData };
}

function createFeatureSchema(field: FieldSchema): z.ZodType<Feature, Feature> {
  const stringFields = Object.fromEntries(STRING_FIELD_NAMES.map((name) => [name, field]));
  const coreNOTAMData = z.object({
    notam: z.object({ ...stringFields, estimated: z.unknown().optional() }),
    notamTranslation: z.unknown().optional(),
  });
  return z.object({ properties: z.object({ coreNOTAMData }) });
}

/** Drops an invalid value, so that the other fields are kept. */
const lenientField = z.string().optional().catch(undefined).optional();
const recoverySchema = createFeatureSchema(lenientField);
const translationSchema = z.object({ formattedText: lenientField, simpleText: lenientField }).catch({});

// These run on every record, so they are compiled, but on first use instead of at launch.
const getFeatureSchema = once(() => z.compile(createFeatureSchema(z.string().optional())));
const getTranslationsSchema = once(() => z.compile(z.array(translationSchema).catch([])));

/** A record can have several translations of one type, of which the longest is the complete one. */
function findMessage(translations: Translation[], fieldName: keyof Translation): string | undefined {
  const messages = translations.map((translation) => translation[fieldName]);
  const message = maxBy(messages, (candidate) => candidate?.length ?? 0);
  return message === MISSING_TRANSLATION ? undefined : message;
}

function flattenRecord({ notam, notamTranslation = [] }: CoreNotamData): NotamRecord {
  const translations = getTranslationsSchema().parse(notamTranslation);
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
    icaoMessage: findMessage(translations, 'formattedText'),
    domesticMessage: findMessage(translations, 'simpleText'),
  };
}

/** When no text field is readable, the feature's JSON becomes the text, so that nothing is lost. */
function recoverRecord(feature: unknown): NotamRecord {
  const { data } = recoverySchema.safeParse(feature);
  const record = data ? flattenRecord(data.properties.coreNOTAMData) : {};
  const hasText = Boolean(record.text || record.icaoMessage || record.domesticMessage);
  return { ...record, text: hasText ? record.text : JSON.stringify(feature), isMalformed: true };
}

/** Validates and flattens one GeoJSON Feature of an NMS response. Accepts any JSON value. */
export function parseFeature(feature: unknown): NotamRecord {
  const coreData = getFeatureSchema().validate(feature) ? feature.properties.coreNOTAMData : null;
  return coreData?.notam.number ? flattenRecord(coreData) : recoverRecord(feature);
}
