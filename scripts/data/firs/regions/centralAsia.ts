import type { FirDefinition } from '../firDefinition';

export const CENTRAL_ASIA_FIRS: FirDefinition[] = [
  {
    id: 'UTAK',
    name: 'Turkmenbashi',
    partialCountries: ['Turkmenistan'],
    outline: `
      4110N05130E 4147N05215E 4147N05230E 4240N05300E 4230N05600E 4100N05630E 3930N05600E 3740N05600E
      3650N05400E 3800N05100E`,
  },
  {
    id: 'UTAT',
    name: 'Dashoguz',
    partialCountries: ['Turkmenistan'],
    outline: '4300N05600E 4300N06130E 4115N06130E 4030N06000E 4000N05830E 4050N05600E',
  },
  {
    id: 'UTAV',
    name: 'Turkmenabat',
    partialCountries: ['Turkmenistan'],
    outline: `
      4200N06000E 4100N06700E 3530N06700E 3500N06230E 3700N06225E 3800N06200E 3850N06040E 4030N06000E`,
  },
  { id: 'UTAA', name: 'Ashgabat', countries: ['Turkmenistan'] },
  {
    id: 'UZSD',
    name: 'Samarkand',
    partialCountries: ['Uzbekistan'],
    outline: `
      4130N06200E 4200N06330E 4200N06530E 4100N06640E 4000N06745E 3930N06800E 3700N06900E 3700N06200E`,
  },
  // Includes the detached Nukus sector.
  { id: 'UZTR', name: 'Tashkent', countries: ['Uzbekistan'] },
  { id: 'UTDD', name: 'Dushanbe', countries: ['Tajikistan'] },
  {
    id: 'UCFO',
    name: 'Osh',
    partialCountries: ['Kyrgyzstan'],
    outline: '4205N06900E 4205N07300E 4130N07430E 4020N07530E 3900N07530E 3900N06900E',
  },
  { id: 'UCFM', name: 'Bishkek', countries: ['Kyrgyzstan'] },
  {
    id: 'UATT',
    name: 'Aktobe',
    partialCountries: ['Kazakhstan'],
    outline: `
      4620N04914E 4535N04950E 4430N04900E 4230N04950E 4100N05100E 4100N05800E 4430N05930E 4630N06100E
      4830N06230E 5000N06200E 5120N06100E 5300N05500E 5100N04500E 4730N04600E`,
  },
  {
    id: 'UAII',
    name: 'Shymkent',
    partialCountries: ['Kazakhstan'],
    outline: `
      4830N06000E 4730N06500E 4630N06730E 4540N07130E 4500N07330E 4230N07330E 4000N06900E 4200N05800E`,
  },
  {
    id: 'UAAA',
    name: 'Almaty',
    partialCountries: ['Kazakhstan'],
    outline: `
      4540N07130E 4710N07400E 4745N07700E 5000N07800E 5130N07930E 5130N08800E 4200N08800E 4200N07130E`,
  },
  { id: 'UACN', name: 'Astana', countries: ['Kazakhstan'] },
  { id: 'OAKX', name: 'Kabul', countries: ['Afghanistan'] },
  { id: 'ZMUB', name: 'Ulaanbaatar', countries: ['Mongolia'] },
];
