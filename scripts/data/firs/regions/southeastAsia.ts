import type { FirDefinition } from '../firDefinition';

export const SOUTHEAST_ASIA_FIRS: FirDefinition[] = [
  { id: 'VLVT', name: 'Vientiane', countries: ['Laos'] },
  {
    id: 'VDPF',
    name: 'Phnom Penh',
    countries: ['Cambodia'],
    outline: '1142N10256E 1000N10230E 0935N10300E 1030N10350E 1025N10426E 1200N10500E',
  },
  {
    id: 'VTBB',
    name: 'Bangkok',
    countries: ['Thailand'],
    outline: `
      1000N09630E 1500N09900E 1400N10330E 0935N10300E 0915N10240E 0700N10300E 0645N10240E 0614N10206E
      0626N10007E 0630N09930E 0715N09800E`,
  },
  {
    id: 'VVHN',
    name: 'Hanoi',
    partialCountries: ['Vietnam'],
    outline: '2400N10100E 2400N10900E 1725N10900E 1713N10800E 1637N10640E 1637N10100E',
  },
  {
    id: 'VVHM',
    name: 'Ho Chi Minh',
    countries: ['Vietnam'],
    outline: '1800N10500E 1800N11400E 1030N11400E 0700N10800E 0700N10300E 0915N10230E',
  },
  {
    id: 'WMFC',
    name: 'Kuala Lumpur',
    partialCountries: ['Malaysia'],
    outline: `
      1000N09425E 1000N10000E 0645N10240E 0450N10344E 0340N10340E 0236N10445E 0120N10420E 0127N10400E
      0128N10345E 0117N10335E 0113N10330E 0139N10210E 0600N09730E 0600N09425E`,
  },
  {
    id: 'WBFC',
    name: 'Kota Kinabalu',
    countries: ['Malaysia', 'Brunei'],
    outline: `
      0825N11630E 0730N11730E 0400N12000E 0400N11800E 0411N11753E 0410N11735E 0100N11300E 0130N10945E
      0202N10938E 0205N10915E 0100N10850E 0100N10830E 0215N10830E 0251N10916E`,
  },
  // Since the realignment of 2024, the Riau and Natuna islands are in the Jakarta FIR.
  {
    id: 'WSJC',
    name: 'Singapore',
    countries: ['Singapore'],
    outline: `
      0700N10200E 0700N10800E 1030N11400E 0825N11630E 0251N10916E 0457N10816E 0500N10800E 0438N10733E
      0413N10718E 0331N10552E 0315N10526E 0244N10509E 0219N10522E 0120N10446E 0118N10430E 0115N10400E
      0108N10345E 0113N10330E 0139N10210E`,
  },
  {
    id: 'RPHI',
    name: 'Manila',
    countries: ['Philippines'],
    outline: '2100N11730E 2100N13000E 0700N13000E 0400N13232E 0400N11800E 1030N11400E 1640N11400E',
  },
  {
    id: 'WIIF',
    name: 'Jakarta',
    partialCountries: ['Indonesia'],
    outline: `
      0600N09200E 0800N10000E 0650N11000E 0400N11300E 0115N11335E 0300S11023E 0820S11023E 1200S11430E
      1200S10700E 0200S09200E`,
  },
  {
    id: 'WAAF',
    name: 'Ujung Pandang',
    countries: ['Indonesia', 'Timor-Leste'],
    outline: `
      0500N11000E 0500N13000E 0400N13232E 0330N13300E 0330N14100E 0237S14058E 0907S14059E 0950S14100E
      0950S13940E 0700S13500E 0920S12650E 1200S12320E 1200S11000E`,
  },
];
