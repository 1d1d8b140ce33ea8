import type { FirDefinition } from '../firDefinition';

export const SOUTH_AMERICA_FIRS: FirDefinition[] = [
  {
    id: 'SKEC',
    name: 'Barranquilla',
    partialCountries: ['Colombia'],
    outline: `
      1500N07800W 1500N07200W 1230N07125W 1200N07055W 1152N07119W 1100N07205W 0900N07230W 0810N07315W
      0745N07440W 0750N07545W 0810N07630W 0835N07800W`,
  },
  {
    id: 'SVZM',
    name: 'Maiquetía',
    countries: ['Venezuela'],
    outline: '1600N07230W 1600N06000W 0855N05957W 0833N06001W 0700N06200W 0800N07230W',
  },
  {
    id: 'SKED',
    name: 'Bogotá',
    countries: ['Colombia'],
    outline: '0900N08255W 0900N07600W 0110N07800W 0127N07852W 0125N08255W',
  },
  {
    id: 'SYGC',
    name: 'Georgetown',
    countries: ['Guyana'],
    outline: '0930N06030W 0930N05700W 0600N05700W 0533N05712W 0500N06000W',
  },
  {
    id: 'SMPM',
    name: 'Paramaribo',
    countries: ['Suriname'],
    outline: '1000N05800W 1000N05400W 0550N05357W 0522N05409W 0400N05700W',
  },
  // Natural Earth draws French Guiana as part of France.
  {
    id: 'SOOO',
    name: 'Cayenne',
    partialCountries: ['France'],
    outline: `
      1000N05500W 1400N03730W 0740N03500W 0500N04000W 0500N04800W 0430N05100W 0425N05132W 0404N05139W
      0130N05230W 0130N05500W`,
  },
  {
    id: 'SEFG',
    name: 'Guayaquil',
    countries: ['Ecuador'],
    outline: '0125N09200W 0200N07800W 0323S07900W 0323S08020W 0324S09200W',
  },
  {
    id: 'SPIM',
    name: 'Lima',
    countries: ['Peru'],
    outline: '0300S09000W 0300S07500W 1821S06900W 1821S09000W 1500S09000W',
  },
  { id: 'SLLF', name: 'La Paz', countries: ['Bolivia'] },
  { id: 'SGFA', name: 'Asunción', countries: ['Paraguay'] },
  {
    id: 'SBAO',
    name: 'Atlântico',
    outline: `
      0500N04800W 0500N04000W 0740N03500W 0622S01600W 0622S01000W 3400S01000W 3400S05000W 2645S04345W
      2224S03805W 1852S03740W 1536S03600W 0809S03200W 0329S03126W 0210S03210W 0045N04050W`,
  },
  {
    id: 'SBAZ',
    name: 'Amazônica',
    partialCountries: ['Brazil'],
    outline: `
      0600N05200W 0500N04000W 0045N04050W 0245S04205W 0417S04235W 0608S04415W 0850S04640W 1018S04740W
      0945S04810W 0950S04900W 1030S04935W 1030S05105W 1210S05305W 1300S05330W 1440S05338W 1640S05306W
      1720S05400W 1735S05440W 1745S05800W 1000S07500W 0600N07200W`,
  },
  {
    id: 'SBRE',
    name: 'Recife',
    partialCountries: ['Brazil'],
    outline: `
      0200N04800W 0200N03000W 2224S03000W 2224S03805W 2100S03950W 2055S04030W 2030S04200W 2010S04220W
      1835S04215W 1700S04150W 1628S04240W 1538S04406W 1445S04435W 1320S04537W 1200S04655W 1018S04740W
      0900S04800W`,
  },
  {
    id: 'SBBS',
    name: 'Brasília',
    partialCountries: ['Brazil'],
    outline: `
      0900S05500W 0900S04100W 2010S04220W 2030S04340W 2200S04500W 2245S04530W 2320S04545W 2342S04640W
      2305S04735W 2240S04830W 2205S04900W 2130S04940W 2040S05035W 1940S05135W 1840S05235W 1720S05400W`,
  },
  {
    id: 'SBCW',
    name: 'Curitiba',
    countries: ['Brazil'],
    outline: '2000S05000W 2000S03600W 3400S04500W 3400S05300W 3345S05322W 3200S05500W',
  },
  {
    id: 'SUEO',
    name: 'Montevideo',
    countries: ['Uruguay'],
    outline: `
      3200S05800W 3300S01000W 3622S01000W 3622S05400W 3538S05550W 3453S05720W 3435S05750W 3400S05824W
      3305S05825W 3228S05812W`,
  },
  {
    id: 'SCFZ',
    name: 'Antofagasta',
    partialCountries: ['Chile'],
    outline: '1700S09000W 1700S06600W 2830S06600W 2830S09000W',
  },
  {
    id: 'SCEZ',
    name: 'Santiago',
    partialCountries: ['Chile'],
    outline: '2830S09000W 2830S06800W 3830S06800W 3830S09000W',
  },
  {
    id: 'SCTZ',
    name: 'Puerto Montt',
    partialCountries: ['Chile'],
    outline: '3830S09000W 3830S07000W 4700S07000W 4700S09000W',
  },
  {
    id: 'SCCZ',
    name: 'Punta Arenas',
    countries: ['Chile'],
    outline: `
      4700S09000W 4700S07100W 5200S07000W 5221S06827W 5239S06838W 5451S06839W 5455S06715W 5507S06625W
      5623S06716W 5821S06716W 5821S05300W 9000S05300W 9000S09000W`,
  },
  {
    id: 'SCIZ',
    name: 'Easter Island',
    outline: '1500S12000W 1500S09000W 9000S09000W 9000S13100W 3000S13100W 3000S12000W',
  },
  {
    id: 'SARR',
    name: 'Resistencia',
    partialCountries: ['Argentina'],
    outline: '2130S06200W 2400S05300W 3030S05500W 3030S05930W 3000S06100W 2800S06200W',
  },
  {
    id: 'SAMF',
    name: 'Mendoza',
    partialCountries: ['Argentina'],
    outline: `
      2830S07100W 2830S06900W 3000S06745W 3150S06650W 3230S06530W 3400S06500W 3600S06530W 3800S06800W
      3815S07200W`,
  },
  {
    id: 'SACF',
    name: 'Córdoba',
    partialCountries: ['Argentina'],
    outline: '2100S06930W 2100S06100W 3000S06100W 3130S06200W 3300S06230W 3420S06330W 3420S06930W',
  },
  {
    id: 'SAVF',
    name: 'Comodoro Rivadavia',
    countries: ['Falkland Is.'],
    partialCountries: ['Argentina'],
    outline: `
      4145S07300W 4145S06900W 4030S06700W 3930S06330W 4030S06030W 4250S05730W 4250S01000W 9000S01000W
      9000S07400W 4700S07400W`,
  },
  {
    id: 'SAEF',
    name: 'Ezeiza',
    countries: ['Argentina'],
    outline: '3200S06000W 3500S01000W 4300S01000W 4300S06500W',
  },
];
