/** Names by code of the lists that hold a whole country's notices. They act as FIRs without a boundary. */
export const NATIONAL_LIST_NAMES: ReadonlyMap<string, string> = new Map([
  ['KFDC', 'US national flight data notices'],
  ['KICZ', 'US national security notices'],
  ['KGPS', 'US national GPS notices'],
  ['LFXX', 'France national notices'],
  ['EDXX', 'Germany national notices'],
  ['CXXX', 'Canada national notices'],
  ['LIXX', 'Italy national notices'],
  ['LGXX', 'Greece national notices'],
  ['UUUU', 'Russia national notices'],
  ['SAXX', 'Argentina national notices'],
  ['FAXX', 'South Africa national notices'],
]);
