import type { FirDefinition } from '../firDefinition';

export const NORTHERN_AFRICA_FIRS: FirDefinition[] = [
  // Natural Earth draws most of Western Sahara as part of Morocco.
  {
    id: 'GCCC',
    name: 'Canarias',
    countries: ['W. Sahara'],
    partialCountries: ['Morocco'],
    outline: `
      3000N02500W 3300N01800W 3130N01545W 3000N01230W 2740N01310W 2740N00800W 2120N01200W 2120N01655W
      2047N01703W 1900N01900W 2400N02500W`,
  },
  {
    id: 'GMMM',
    name: 'Casablanca',
    countries: ['Morocco'],
    outline: `
      3630N01300W 3630N00206W 3550N00206W 3506N00213W 3000N00400W 2740N00840W 2740N01400W 3130N01700W`,
  },
  {
    id: 'DAAA',
    name: 'Algiers',
    countries: ['Algeria'],
    outline: '3900N00800E 3656N00835E 3400N00800E 3400N00300W 3900N00300W',
  },
  {
    id: 'DTTC',
    name: 'Tunis',
    countries: ['Tunisia'],
    outline: '3900N00700E 3900N01130E 3311N01130E 3200N00900E',
  },
  {
    id: 'HECC',
    name: 'Cairo',
    countries: ['Egypt'],
    outline: `
      3400N02410E 3400N02710E 3330N03000E 3330N03500E 2800N03600E 2200N03900E 2200N03600E 3000N02500E
      3139N02509E`,
  },
  {
    id: 'HLLL',
    name: 'Tripoli',
    countries: ['Libya'],
    partialCountries: ['Niger', 'Chad'],
    outline: '3420N01130E 3420N02600E 2200N02600E 2200N01130E',
  },
  {
    id: 'HSSS',
    name: 'Khartoum',
    countries: ['Sudan'],
    outline: '2200N03600E 2200N03900E 2000N03830E 1800N03837E 1700N03700E',
  },
  { id: 'HJJJ', name: 'Juba', countries: ['S. Sudan'], upperFirId: 'HSSS' },
  {
    id: 'HHAA',
    name: 'Asmara',
    countries: ['Eritrea'],
    outline: '2000N03800E 2000N04100E 1300N04400E 1236N04318E 1242N04307E 1200N04100E 1600N03700E',
  },
  {
    id: 'HAAA',
    name: 'Addis Ababa',
    countries: ['Ethiopia', 'Djibouti'],
    outline: '1300N04200E 1300N04400E 1145N04410E 1130N04315E 1100N04200E',
  },
  {
    id: 'GVSC',
    name: 'Sal Oceanic',
    countries: ['Cabo Verde'],
    outline: '2400N02500W 2000N02000W 1500N02000W 1258N02122W 1700N03730W',
  },
  {
    id: 'GLRB',
    name: 'Roberts',
    countries: ['Guinea', 'Sierra Leone', 'Liberia'],
    outline: '1056N01503W 0900N01700W 0000N01000W 0000N00720W 0421N00733W 1100N01000W',
  },
  {
    id: 'DGAC',
    name: 'Accra',
    countries: ['Ghana', 'Togo', 'Benin'],
    outline: `
      0505N00307W 0440N00300W 0930S00300W 0000N00635E 0300N00400E 0530N00245E 0622N00242E 0800N00000E`,
  },
  {
    id: 'DNKK',
    name: 'Kano',
    countries: ['Nigeria'],
    outline: '0700N00200E 0300N00300E 0130N00520E 0330N00700E 0400N00815E 0445N00833E 0600N00900E',
  },
  {
    id: 'FTTT',
    name: "N'Djamena",
    countries: ['Chad'],
    partialCountries: ['Niger', 'Cameroon', 'Central African Rep.'],
    outline: '2400N01130E 2400N02500E 0800N02500E 0800N01130E',
  },
  {
    id: 'DRRR',
    name: 'Niamey',
    countries: ['Niger'],
    partialCountries: ['Mali', 'Burkina Faso'],
    outline: `
      2500N00400W 2200N00600E 0900N00600E 0930N00240W 1030N00440W 1230N00440W 1400N00330W 1530N00345W
      1800N00500W 2130N00500W`,
  },
  // Includes Dakar Oceanic and the Abidjan sector.
  {
    id: 'GOOO',
    name: 'Dakar',
    countries: ['Senegal', 'Gambia', 'Guinea-Bissau', 'Mauritania', 'Mali', 'Burkina Faso', "Côte d'Ivoire"],
    outline: `
      2740N01114W 2740N00800W 0800N00200W 0930S00300W 1200S01000W 0622S01000W 0622S01600W 0740N03500W
      1330N03730W 1700N03730W 2400N02500W`,
  },
];
