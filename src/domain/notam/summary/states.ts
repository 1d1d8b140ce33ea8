import { createPhraseFinder } from '@/domain/notam/words/phrases';

export const CLOSED_PHRASES = ['CLSD', 'CLOSED', 'FERME', 'FERMEE', 'CERRADO', 'CERRADA'];

const OUT_OF_SERVICE_PHRASES = [
  'U/S',
  'OTS',
  'UNSERVICEABLE',
  'OUT OF SERVICE',
  'OUT OF SER',
  'OUT OF SVC',
  'OUT OF ORDER',
  'OUT OF COMMISSION',
  'INOP',
  'INOPERATIVE',
  'INOPERABLE',
  'NOT OPERATIONAL',
];
const NOT_AVAILABLE_PHRASES = ['NOT AVBL', 'NOT AVAILABLE', 'NOT AVLB', 'NO AVBL', 'UNAVBL', 'UNAVAILABLE'];
const NOT_USABLE_PHRASES = ['UNUSABLE', 'UNUSEABLE', 'NOT USABLE', 'NOT TO BE USED'];

export const UNUSABLE_PHRASES = [...OUT_OF_SERVICE_PHRASES, ...NOT_AVAILABLE_PHRASES, ...NOT_USABLE_PHRASES];

/** Finds the first phrase that says what is wrong with a facility. */
export const findState = createPhraseFinder({
  closed: CLOSED_PHRASES,
  'out of service': OUT_OF_SERVICE_PHRASES,
  'not available': NOT_AVAILABLE_PHRASES,
  unusable: NOT_USABLE_PHRASES,
  'may be unavailable': ['MAY NOT BE AVBL', 'MAY NOT BE AVAILABLE'],
  'not provided': ['NOT PROVIDED'],
  'not monitored': ['NOT MNT', 'NOT MONITORED', 'UNMONITORED', 'UNMNT'],
  'not standard': ['NOT STD', 'NON STD', 'NONSTD', 'NON-STANDARD', 'NON STANDARD'],
  unlit: ['NOT LGTD', 'UNLGTD', 'UNLIT', 'NOT LIGHTED'],
  unreliable: ['UNREL', 'UNRELIABLE'],
  'on test': ['ON TEST', 'OPR ON TEST', 'OPERATING ON TEST'],
  suspended: ['SUSPENDED'],
  withdrawn: ['WITHDRAWN'],
  decommissioned: ['DECOMMISSIONED', 'DCMSN', 'DCMSD'],
  displaced: ['DISPLACED'],
  obscured: ['OBSC', 'OBSCURED'],
  faded: ['FADED'],
  missing: ['MISSING'],
});
