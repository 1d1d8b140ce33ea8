import type { FirDefinition } from '../firDefinition';

/** Gander Oceanic is part of CZQX in canada.ts, and New York Oceanic is in unitedStates.ts. */
export const NORTH_ATLANTIC_FIRS: FirDefinition[] = [
  {
    id: 'EGGX',
    name: 'Shanwick Oceanic',
    outline: `
      6100N03000W 6100N01000W 5434N01000W 5400N01500W 5100N01500W 5100N00800W 4500N00800W 4500N03000W`,
  },
  {
    id: 'BIRD',
    name: 'Reykjavik',
    countries: ['Iceland', 'Faeroe Is.'],
    outline: '7300N02000W 7300N00000E 6100N00000E 6100N03000W 6330N03900W 7000N02000W',
  },
  {
    id: 'BGGL',
    name: 'Nuuk',
    countries: ['Greenland'],
    outline: `
      9000N06000W 9000N00000E 7300N00000E 7300N02000W 7000N02000W 6330N03900W 5830N04300W 5830N05000W
      6500N05745W 7100N06430W 7600N07600W 7800N07500W 8200N06000W`,
  },
  {
    id: 'LPPO',
    name: 'Santa Maria Oceanic',
    outline: `
      4500N04000W 4500N01300W 4300N01300W 4200N01500W 3630N01500W 3415N01746W 3345N01810W 3304N01820W
      3215N01805W 3139N01725W 3000N02000W 3000N02500W 2400N02500W 1700N03730W 2218N04000W`,
  },
];
