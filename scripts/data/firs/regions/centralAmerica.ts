import type { FirDefinition } from '../firDefinition';

export const CENTRAL_AMERICA_FIRS: FirDefinition[] = [
  {
    id: 'MUFH',
    name: 'Havana',
    countries: ['Cuba'],
    outline: `
      2400N08600W 2400N07800W 2200N07510W 2000N07320W 1830N07500W 1930N07730W 2000N07822W 2000N08200W
      2044N08521W 2200N08600W`,
  },
  {
    id: 'MTEG',
    name: 'Port-au-Prince',
    countries: ['Haiti'],
    outline: `
      2025N07300W 2025N07140W 1943N07147W 1802N07146W 1700N07140W 1700N07300W 1830N07500W 2000N07320W`,
  },
  {
    id: 'MDCS',
    name: 'Santo Domingo',
    countries: ['Dominican Rep.'],
    outline: `
      2025N07200W 2025N07030W 1939N06909W 1900N06800W 1600N06800W 1600N07140W 1700N07140W 1730N07200W`,
  },
  {
    id: 'TJZS',
    name: 'San Juan',
    countries: ['Puerto Rico', 'St-Martin', 'Sint Maarten'],
    outline: `
      2300N07000W 2300N06130W 1800N06130W 1800N06200W 1722N06300W 1520N06300W 1500N06315W 1500N06500W
      1541N06704W 1600N06800W 1700N07000W`,
  },
  {
    id: 'MKJK',
    name: 'Kingston',
    countries: ['Jamaica', 'Cayman Is.'],
    outline: '2000N08200W 2100N07600W 1700N07300W 1600N07400W 1500N07400W 1500N08215W 1900N08205W',
  },
  {
    id: 'TNCF',
    name: 'Curaçao',
    countries: ['Curaçao', 'Aruba'],
    outline: `
      1700N07300W 1700N06800W 1541N06704W 1124N06758W 1230N07030W 1230N07125W 1420N07400W 1600N07400W`,
  },
  {
    id: 'TTZP',
    name: 'Piarco',
    countries: ['Trinidad and Tobago', 'Barbados'],
    outline: `
      1900N06500W 2218N04000W 1700N03730W 1330N03730W 1000N04800W 0920N05400W 0855N05700W 0855N05957W
      0959N06128W 0959N06156W 1005N06203W 1044N06147W 1100N06230W 1500N06500W`,
  },
  {
    id: 'MMFR',
    name: 'Mexico',
    countries: ['Mexico'],
    outline: `
      3045N12050W 3400N11700W 2800N09500W 2500N08500W 2044N08521W 1809N08745W 1828N08818W 1600N09100W
      1433N09214W 1300N09500W 1500N10200W 1730N10630W 2200N11200W 2700N11640W 3000N12000W`,
  },
  {
    id: 'MMFO',
    name: 'Mazatlán Oceanic',
    outline: '3000N12000W 2500N10500W 1300N09500W 1130N10000W 1000N10430W 0500N12000W',
  },
  {
    id: 'MHCC',
    name: 'Central American',
    countries: ['Guatemala', 'Belize', 'Honduras', 'El Salvador', 'Nicaragua', 'Costa Rica'],
    outline: `
      2100N09000W 2100N08200W 1500N08200W 1500N08215W 1254N08249W 1000N08215W 0935N08234W 0804N08253W
      0432N08255W 0125N08255W 0125N09200W 1000N10430W 1500N10000W`,
  },
  {
    id: 'MPZL',
    name: 'Panama',
    countries: ['Panama'],
    outline: `
      1500N08330W 1500N07725W 0839N07722W 0714N07754W 0644N07818W 0616N07903W 0430N08000W 0432N08330W`,
  },
];
