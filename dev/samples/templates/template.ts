/** `tonight` is the next 22:00Z to 05:00Z. `ended` is within the 24 h that an expired NOTAM is kept. */
export type Timing =
  'inForce' | 'estimated' | 'permanent' | 'today' | 'soon' | 'tonight' | 'future' | 'ended';

export type Range = readonly [minimum: number, maximum: number];

export interface NotamTemplate {
  qCode: string;
  /** `{name}` is replaced by the value of that name in placeholders.ts. */
  text: string;
  /** Chosen at random when omitted. */
  timing?: Timing;
  schedule?: string;
  /** Q-line traffic. The default is `IV`. */
  traffic?: 'I' | 'V' | 'K';
  /** Range of the radius of the affected area. Without it, the NOTAM affects its whole location. */
  radiusNm?: Range;
  /** Lower limit and range of the upper limit, in hundreds of feet. */
  levels?: { lower: number; upper: Range };
  /** How many NOTAMs of one location can use the template. The default is 1. */
  maxCount?: number;
}

export interface TemplateSet {
  /** Used once for every location, so that each feature of the app has an example. */
  required: NotamTemplate[];
  optional: NotamTemplate[];
}
