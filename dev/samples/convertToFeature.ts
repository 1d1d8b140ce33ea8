import { compact } from 'es-toolkit';

import type { NotamRecord } from '@/domain/notam/notamRecord';

/** The inverse of `parseFeature`: one GeoJSON Feature in the wire format of the NMS API. */
export function convertToFeature(record: NotamRecord): object {
  const { sourceId, issuer, isEstimated, cancellationDate, icaoMessage, domesticMessage, ...fields } = record;
  return {
    type: 'Feature',
    properties: {
      coreNOTAMData: {
        notam: {
          ...fields,
          id: sourceId,
          accountId: issuer,
          lastUpdated: fields.issued,
          estimated: isEstimated ? 'true' : undefined,
          cancelationDate: cancellationDate,
        },
        notamTranslation: compact([
          domesticMessage && { type: 'LOCAL_FORMAT', simpleText: domesticMessage },
          icaoMessage && { type: 'ICAO', formattedText: icaoMessage },
        ]),
      },
    },
    geometry: { type: 'GeometryCollection', geometries: [] },
  };
}
