import type { FirDefinition } from '../firDefinition';

export const SOUTHERN_AFRICA_FIRS: FirDefinition[] = [
  {
    id: 'HCSM',
    name: 'Mogadishu',
    countries: ['Somalia', 'Somaliland'],
    outline: '1300N04300E 1400N06000E 1042N06000E 0200S04400E 0200S04200E 0142S04132E 0500N04100E',
  },
  {
    id: 'HKNA',
    name: 'Nairobi',
    countries: ['Kenya'],
    outline: '0100S04000E 0100S04400E 0442S04400E 0442S03913E 0400S03800E',
  },
  { id: 'HUEC', name: 'Entebbe', countries: ['Uganda'] },
  { id: 'HRYR', name: 'Kigali', countries: ['Rwanda'] },
  { id: 'HBBA', name: 'Bujumbura', countries: ['Burundi'] },
  {
    id: 'HTDC',
    name: 'Dar es Salaam',
    countries: ['Tanzania'],
    outline: '0430S03800E 0430S04400E 1020S04400E 1100S04130E 1028S04028E 1030S03800E',
  },
  {
    id: 'FCCC',
    name: 'Brazzaville',
    countries: ['Congo', 'Gabon', 'Eq. Guinea', 'Cameroon', 'Central African Rep.'],
    outline: `
      0600N00400E 0600N01200E 0420S01330E 0500S01201E 0530S00850E 0410S00635E 0000N00635E 0000N00400E`,
  },
  { id: 'FZZA', name: 'Kinshasa', countries: ['Dem. Rep. Congo'] },
  {
    id: 'FNAN',
    name: 'Luanda',
    countries: ['Angola'],
    outline: `
      0100N00635E 0500S01400E 1715S01400E 1715S01144E 1800S01000E 1800S00500W 2000S01000W 1200S01000W
      0800S00400W`,
  },
  { id: 'FLFI', name: 'Lusaka', countries: ['Zambia'] },
  { id: 'FWLL', name: 'Lilongwe', countries: ['Malawi'] },
  { id: 'FVHF', name: 'Harare', countries: ['Zimbabwe'] },
  { id: 'FBGR', name: 'Gaborone', countries: ['Botswana'] },
  {
    id: 'FQBE',
    name: 'Beira',
    countries: ['Mozambique'],
    outline: `
      1000S03900E 1100S04130E 1100S04230E 1500S04300E 2000S04000E 3000S04000E 2750S03500E 2651S03253E
      2600S03100E 1800S03300E`,
  },
  {
    id: 'FSSS',
    name: 'Seychelles',
    countries: ['Seychelles'],
    outline: '1042N06000E 1000S06000E 1000S04500E 1020S04400E 0200S04400E',
  },
  {
    id: 'FMMM',
    name: 'Antananarivo',
    countries: ['Madagascar', 'Comoros'],
    outline: '1000S04000E 1000S05530E 1900S05530E 2220S05700E 3000S05700E 3000S04000E',
  },
  {
    id: 'FIMM',
    name: 'Mauritius',
    countries: ['Mauritius'],
    outline: `
      0600S06000E 0600S07500E 4500S07500E 4500S05700E 2220S05700E 1900S05530E 1000S05530E 1000S06000E`,
  },
  {
    id: 'FYWF',
    name: 'Windhoek',
    partialCountries: ['Namibia'],
    outline: '1630S01000E 1630S02600E 2730S02100E 2730S01000E',
  },
  {
    id: 'FACA',
    name: 'Cape Town',
    partialCountries: ['South Africa'],
    outline: `
      3030S01500E 3030S02100E 3120S02330E 3100S02800E 3130S02920E 3230S03020E 3415S02830E 3700S02200E
      3700S01500E`,
  },
  {
    id: 'FAJA',
    name: 'Johannesburg',
    countries: ['South Africa', 'Lesotho', 'eSwatini', 'Namibia'],
    outline: `
      2730S01500E 2400S02500E 2651S03253E 2651S03500E 2750S03500E 3100S03230E 3230S03020E 3200S01500E`,
  },
  { id: 'FAJO', name: 'Johannesburg Oceanic', outline: '1700S01000W 1700S07500E 9000S07500E 9000S01000W' },
];
