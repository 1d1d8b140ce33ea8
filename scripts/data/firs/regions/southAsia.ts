import type { FirDefinition } from '../firDefinition';

export const SOUTH_ASIA_FIRS: FirDefinition[] = [
  {
    id: 'OPLR',
    name: 'Lahore',
    partialCountries: ['Pakistan'],
    outline: '3000N06600E 3000N07900E 3800N07900E 3800N06600E',
  },
  {
    id: 'OPKR',
    name: 'Karachi',
    countries: ['Pakistan'],
    outline: '2600N06100E 2330N06100E 2330N06430E 2300N06740E 2351N06810E 2600N06900E',
  },
  { id: 'VNSM', name: 'Kathmandu', countries: ['Nepal'] },
  {
    id: 'VGFR',
    name: 'Dhaka',
    countries: ['Bangladesh'],
    outline: '2206N08903E 2138N08910E 2100N09000E 2100N09200E 2047N09219E 2200N09300E 2400N09100E',
  },
  {
    id: 'VIDF',
    name: 'Delhi',
    countries: ['Siachen Glacier'],
    partialCountries: ['India'],
    outline: '2500N06900E 2500N07940E 2630N08015E 2635N08120E 2715N08300E 3700N08300E 3700N06900E',
  },
  {
    id: 'VCCF',
    name: 'Colombo',
    countries: ['Sri Lanka'],
    outline: `
      1000N08000E 1000N08200E 0600N08630E 0600N09200E 0200S09200E 0200S07800E 0600N07800E 0700N07830E
      0900N07930E`,
  },
  {
    id: 'VRMF',
    name: 'Malé',
    countries: ['Maldives'],
    outline: `
      0730N07000E 0730N07400E 0600N07630E 0600N07800E 0600S07800E 0600S06800E 0000N06800E 0305N07000E`,
  },
  {
    id: 'VYYF',
    name: 'Yangon',
    countries: ['Myanmar'],
    outline: `
      2047N09219E 2100N09200E 1400N09200E 1330N09425E 1000N09425E 1000N09830E 1011N09842E 1500N09900E
      2200N09700E`,
  },
  {
    id: 'VOMF',
    name: 'Chennai',
    partialCountries: ['India'],
    outline: `
      1600N07200E 1615N07430E 1715N07600E 1840N07615E 1945N07710E 1945N08000E 1845N08200E 1835N08400E
      1630N08600E 1400N09200E 1400N09425E 0600N09425E 0600N07200E`,
  },
  {
    id: 'VECF',
    name: 'Kolkata',
    countries: ['Bhutan'],
    partialCountries: ['India'],
    outline: `
      2500N07940E 2330N08020E 2130N08045E 1945N08000E 1300N08500E 1400N09800E 3000N09800E 3000N07930E`,
  },
  {
    id: 'VABF',
    name: 'Mumbai',
    countries: ['India'],
    outline: '2600N06000E 2600N08000E 0500N07500E 0600S07000E 0600S06000E',
  },
];
