import type { FirDefinition } from '../firDefinition';

export const SOUTHERN_EUROPE_FIRS: FirDefinition[] = [
  {
    id: 'LPPC',
    name: 'Lisbon',
    countries: ['Portugal'],
    outline: `
      4300N01300W 4200N01000W 4156N00847W 4100N00700W 3711N00724W 3558N00723W 3558N01200W 3215N01438W
      3145N01510W 3130N01545W 3125N01635W 3139N01725W 3200N02000W 4300N02000W`,
  },
  {
    id: 'LECB',
    name: 'Barcelona',
    countries: ['Andorra'],
    partialCountries: ['Spain'],
    outline: `
      4300N00004W 4300N00440E 3900N00440E 3820N00345E 3615N00130W 3550N00206W 3800N00130W 3944N00106W
      4242N00004W`,
  },
  {
    id: 'LECM',
    name: 'Madrid',
    countries: ['Spain'],
    outline: `
      4500N01300W 4500N00000E 3800N00000E 3550N00206W 3550N00500W 3558N00520W 3558N00545W 3550N00610W
      3550N00723W 3558N00723W 4200N01300W`,
  },
  {
    id: 'LIMM',
    name: 'Milan',
    countries: ['San Marino'],
    partialCountries: ['Italy'],
    outline: `
      4310N00945E 4322N01110E 4343N01110E 4331N01320E 4330N01430E 4432N01320E 4510N01300E 4518N01300E
      4533N01320E 4538N01335E 4535N01343E 4535N01410E 4730N01400E 4700N00600E 4310N00600E`,
  },
  {
    id: 'LIBB',
    name: 'Brindisi',
    partialCountries: ['Italy'],
    outline: `
      4331N01320E 4330N01430E 4254N01526E 4226N01616E 4155N01715E 4130N01807E 4108N01852E 4025N01900E
      3630N01900E 3800N01700E 3853N01630E 3950N01555E 4112N01507E 4145N01415E 4230N01325E`,
  },
  {
    id: 'LIRR',
    name: 'Rome',
    countries: ['Italy', 'Vatican'],
    outline: '4400N00800E 4400N01300E 3900N01900E 3630N01900E 3630N01130E 3730N01130E 3900N00800E',
  },
  {
    id: 'LMMM',
    name: 'Malta',
    countries: ['Malta'],
    outline: '3630N01130E 3630N01900E 3420N02335E 3420N01130E',
  },
  {
    id: 'LJLA',
    name: 'Ljubljana',
    countries: ['Slovenia'],
    outline: '4533N01320E 4545N01330E 4535N01400E 4531N01335E',
  },
  {
    id: 'LDZO',
    name: 'Zagreb',
    countries: ['Croatia'],
    outline: '4540N01250E 4540N01530E 4300N01810E 4226N01831E 4130N01807E 4200N01450E',
  },
  { id: 'LQSB', name: 'Sarajevo', countries: ['Bosnia and Herz.'] },
  {
    id: 'LYBA',
    name: 'Belgrade',
    countries: ['Serbia', 'Montenegro', 'Kosovo'],
    outline: '4240N01820E 4240N01930E 4152N01920E 4108N01852E 4100N01800E',
  },
  {
    id: 'LAAA',
    name: 'Tirana',
    countries: ['Albania'],
    outline: '4200N01850E 4200N02010E 3943N02010E 3943N02000E 3955N01952E 4025N01900E 4025N01830E',
  },
  { id: 'LWSS', name: 'Skopje', countries: ['Macedonia'] },
  {
    id: 'LGGG',
    name: 'Athens',
    countries: ['Greece'],
    outline: `
      4025N01900E 4120N02300E 4110N02610E 4044N02602E 4025N02555E 4005N02535E 3925N02555E 3925N02625E
      3900N02643E 3845N02615E 3825N02615E 3805N02615E 3748N02705E 3720N02705E 3700N02712E 3653N02725E
      3640N02718E 3633N02810E 3605N03000E 3330N03000E 3400N02710E 3400N02410E 3420N02335E 3630N01900E`,
  },
  {
    id: 'LCCC',
    name: 'Nicosia',
    countries: ['Cyprus', 'N. Cyprus'],
    outline: `
      3605N03000E 3555N03230E 3555N03335E 3555N03540E 3535N03535E 3435N03520E 3400N03450E 3306N03435E
      3253N03355E 3150N03359E 3330N03000E`,
  },
];
