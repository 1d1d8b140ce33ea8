/** One notice as the source sent it, flattened but not interpreted. Any field can be missing. */
export interface NotamRecord {
  sourceId?: string;
  /** `A3462/26`, `11/035` or `6/6180`. */
  number?: string;
  year?: string;
  /** `N`, `R` or `C`. */
  type?: string;
  /** `INTL`, `DOM`, `FDC` or `MIL`. */
  classification?: string;
  issuer?: string;
  location?: string;
  icaoLocation?: string;
  affectedFir?: string;
  issued?: string;
  effectiveStart?: string;
  /** ISO 8601 or `PERM`. */
  effectiveEnd?: string;
  isEstimated?: boolean;
  cancellationDate?: string;
  selectionCode?: string;
  traffic?: string;
  purpose?: string;
  scope?: string;
  minimumFl?: string;
  maximumFl?: string;
  lowerLimit?: string;
  upperLimit?: string;
  coordinates?: string;
  radius?: string;
  schedule?: string;
  text?: string;
  /** The whole message in ICAO format. */
  icaoMessage?: string;
  /** The whole message in US domestic format. */
  domesticMessage?: string;
  /** The record failed validation. The other fields hold whatever could be recovered from it. */
  isMalformed?: boolean;
}
