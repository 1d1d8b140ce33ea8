import type { FirDefinition } from '../firDefinition';

export const MIDDLE_EAST_FIRS: FirDefinition[] = [
  {
    id: 'OLBB',
    name: 'Beirut',
    countries: ['Lebanon'],
    outline: '3438N03559E 3435N03520E 3400N03400E 3306N03435E 3305N03507E 3330N03610E',
  },
  {
    id: 'OSTT',
    name: 'Damascus',
    countries: ['Syria'],
    outline: '3610N03500E 3610N03630E 3420N03630E 3420N03500E',
  },
  {
    id: 'LLLL',
    name: 'Tel Aviv',
    countries: ['Israel', 'Palestine'],
    outline: '3320N03340E 3320N03530E 3110N03440E 3119N03412E 3150N03359E',
  },
  { id: 'OJAC', name: 'Amman', countries: ['Jordan'] },
  {
    id: 'ORBB',
    name: 'Baghdad',
    countries: ['Iraq'],
    outline: '3030N04740E 3020N04820E 2958N04833E 2945N04845E 2959N04805E 2959N04759E',
  },
  {
    id: 'OKAC',
    name: 'Kuwait',
    countries: ['Kuwait'],
    outline: '3010N04730E 2945N04845E 2905N04915E 2844N04940E 2833N04827E 2833N04730E',
  },
  {
    id: 'OTDF',
    name: 'Doha',
    countries: ['Qatar'],
    outline: `
      2447N05048E 2530N05038E 2610N05055E 2635N05110E 2645N05150E 2620N05250E 2545N05340E 2503N05235E
      2443N05135E 2436N05116E`,
  },
  {
    id: 'OMAE',
    name: 'Emirates',
    countries: ['United Arab Emirates'],
    partialCountries: ['Oman'],
    outline: `
      2417N05134E 2443N05135E 2503N05215E 2540N05305E 2545N05400E 2530N05430E 2538N05515E 2610N05550E
      2604N05605E 2539N05605E 2539N05618E 2535N05640E 2500N05645E 2459N05623E 2459N05540E 2330N05400E
      2330N05134E`,
  },
  {
    id: 'OBBB',
    name: 'Bahrain',
    countries: ['Bahrain'],
    partialCountries: ['Saudi Arabia'],
    outline: `
      2833N04827E 2844N04940E 2815N05000E 2705N05110E 2645N05150E 2400N05200E 2410N05100E 2450N05020E
      2600N05012E 2640N05012E 2730N04915E`,
  },
  {
    id: 'OOMM',
    name: 'Muscat',
    countries: ['Oman'],
    outline: `
      2610N05550E 2636N05625E 2615N05648E 2535N05705E 2500N05730E 2440N06120E 2330N06120E 2330N06430E
      1948N06000E 1730N05700E 1540N05330E 1639N05305E 2000N05300E`,
  },
  {
    id: 'OYSC',
    name: 'Sanaa',
    countries: ['Yemen'],
    outline: `
      1622N04248E 1800N04800E 1948N06000E 1200N06000E 1200N05135E 1210N05045E 1250N04930E 1145N04500E
      1145N04410E 1236N04318E 1400N04220E 1515N04140E 1610N04108E`,
  },
  {
    id: 'OEJD',
    name: 'Jeddah',
    countries: ['Saudi Arabia'],
    outline: `
      2933N03458E 3000N04000E 2850N04850E 2400N05230E 1600N04400E 1610N04108E 1800N04000E 2000N03830E
      2200N03800E 2400N03625E 2800N03430E 2830N03438E`,
  },
  {
    id: 'OIIX',
    name: 'Tehran',
    countries: ['Iran'],
    outline: `
      3826N04852E 3840N05140E 3800N05215E 3721N05355E 3600N05800E 2512N06135E 2440N06120E 2300N05700E
      2500N05000E 3000N04730E`,
  },
];
