interface CircleOutline {
  /** One corner, such as `1332N14455E`. */
  center: string;
  radiusNm: number;
}

/**
 * Corners in degrees and minutes, separated by whitespace: `5500N00530W 5500N00500E 5130N00200E`. Each edge
 * spans less than 180° of longitude and may cross the antimeridian.
 */
export type Outline = string | CircleOutline;

/** Country names are Natural Earth's. An island without a land border counts as sea. */
export interface FirDefinition {
  id: string;
  name: string;
  /** The FIR covers these countries, except where another FIR lists them in `partialCountries`. */
  countries?: string[];
  /** The FIR covers these countries only inside `outline`. */
  partialCountries?: string[];
  /**
   * Bounds the FIR over the sea and in `partialCountries`. Where outlines overlap, the earlier definition
   * has priority, so an outline needs no accuracy inside an earlier one or over any other country.
   */
  outline?: Outline;
  /** For a FIR with a ceiling: the FIR above it, whose boundary then includes this area too. */
  upperFirId?: string;
}
