import type { FirDefinition } from '../firDefinition';

export const EASTERN_EUROPE_FIRS: FirDefinition[] = [
  {
    id: 'EPWW',
    name: 'Warsaw',
    countries: ['Poland'],
    outline: '5500N01330E 5600N01730E 5430N02030E 5300N02000E 5300N01330E',
  },
  { id: 'LKAA', name: 'Prague', countries: ['Czechia'] },
  { id: 'LZBB', name: 'Bratislava', countries: ['Slovakia'] },
  { id: 'LHCC', name: 'Budapest', countries: ['Hungary'] },
  {
    id: 'LBSR',
    name: 'Sofia',
    countries: ['Bulgaria'],
    outline: `
      4345N02835E 4344N02902E 4341N03032E 4248N03045E 4207N02900E 4159N02819E 4158N02801E 4200N02700E
      4345N02700E`,
  },
  {
    id: 'LRBB',
    name: 'Bucharest',
    countries: ['Romania'],
    outline: '4516N02942E 4509N02958E 4415N03024E 4341N03032E 4300N02800E 4516N02800E',
  },
  { id: 'LUUU', name: 'Chisinau', countries: ['Moldova'] },
  { id: 'UMMV', name: 'Minsk', countries: ['Belarus'] },
  {
    id: 'UKLV',
    name: 'Lviv',
    partialCountries: ['Ukraine'],
    outline: `
      5210N02200E 5210N02710E 5040N02720E 4940N02745E 4900N02800E 4810N02750E 4730N02600E 4730N02200E`,
  },
  // Natural Earth draws Crimea as part of Russia.
  {
    id: 'UKFV',
    name: 'Simferopol',
    partialCountries: ['Ukraine', 'Russia'],
    outline: `
      4248N03045E 4341N03032E 4415N03024E 4510N03040E 4600N03140E 4645N03255E 4715N03330E 4715N03530E
      4640N03630E 4630N03730E 4600N03710E 4527N03642E 4510N03632E 4450N03630E 4320N03640E 4243N03710E
      4248N03400E`,
  },
  {
    id: 'UKOV',
    name: 'Odesa',
    partialCountries: ['Ukraine'],
    outline: `
      4745N02850E 4810N02915E 4820N03100E 4755N03215E 4715N03245E 4640N03300E 4400N03200E 4400N02750E`,
  },
  {
    id: 'UKDV',
    name: 'Dnipro',
    partialCountries: ['Ukraine'],
    outline: `
      5050N03530E 5050N04100E 4730N03900E 4705N03813E 4650N03745E 4630N03730E 4600N03300E 4755N03130E
      4755N03215E 4830N03245E 4900N03325E 4940N03350E 5015N03420E`,
  },
  { id: 'UKBV', name: 'Kyiv', countries: ['Ukraine'] },
  {
    id: 'LTBB',
    name: 'Istanbul',
    partialCountries: ['Turkey'],
    outline: `
      4248N02500E 4248N03045E 4100N03100E 3940N03100E 3845N03030E 3750N03010E 3605N03000E 3500N02500E`,
  },
  {
    id: 'LTAA',
    name: 'Ankara',
    countries: ['Turkey'],
    outline: `
      4248N03000E 4248N03400E 4243N03710E 4225N03830E 4154N04020E 4136N04117E 4131N04131E 3700N04000E
      3555N03554E 3555N03540E 3530N03400E 3530N03000E`,
  },
  {
    id: 'UGGG',
    name: 'Tbilisi',
    countries: ['Georgia'],
    outline: '4325N03959E 4310N03945E 4154N04020E 4100N04130E 4230N04300E',
  },
  { id: 'UDDD', name: 'Yerevan', countries: ['Armenia'] },
  {
    id: 'UBBA',
    name: 'Baku',
    countries: ['Azerbaijan'],
    outline: `
      4151N04834E 4222N04845E 4230N04950E 4208N05035E 4110N05130E 4000N05140E 3840N05140E 3826N04852E
      4000N04700E`,
  },
];
