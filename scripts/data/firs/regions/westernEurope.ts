import type { FirDefinition } from '../firDefinition';

export const WESTERN_EUROPE_FIRS: FirDefinition[] = [
  {
    id: 'EHAA',
    name: 'Amsterdam',
    countries: ['Netherlands'],
    outline: `
      5500N00500E 5500N00630E 5340N00630E 5330N00655E 5317N00712E 5100N00600E 5116N00335E 5123N00321E
      5130N00200E`,
  },
  {
    id: 'EBBU',
    name: 'Brussels',
    countries: ['Belgium', 'Luxembourg'],
    outline: '5130N00200E 5140N00400E 5050N00400E 5106N00232E 5107N00200E',
  },
  {
    id: 'EDWW',
    name: 'Bremen',
    partialCountries: ['Germany'],
    outline: `
      5510N00600E 5510N01300E 5455N01422E 5407N01415E 5357N01413E 5344N01415E 5230N01520E 5128N01500E
      5135N01330E 5142N01250E 5150N01210E 5156N01120E 5135N01045E 5120N01003E 5120N00915E 5150N00905E
      5205N00840E 5222N00805E 5227N00700E 5227N00600E`,
  },
  {
    id: 'EDMM',
    name: 'Munich',
    partialCountries: ['Germany'],
    outline: `
      5125N01025E 5230N01025E 5200N01530E 4700N01530E 4700N00920E 4750N00920E 4825N00940E 4845N01015E
      4915N01045E 4950N01035E 5025N01025E 5100N01038E`,
  },
  { id: 'EDGG', name: 'Langen', countries: ['Germany'] },
  { id: 'LSAS', name: 'Switzerland', countries: ['Switzerland', 'Liechtenstein'] },
  { id: 'LOVV', name: 'Vienna', countries: ['Austria'] },
  {
    id: 'LFRR',
    name: 'Brest',
    partialCountries: ['France'],
    outline: `
      5000N00200W 5000N00015W 4630N00015W 4630N00138W 4335N00147W 4420N00400W 4500N00800W 4850N00800W`,
  },
  {
    id: 'LFBB',
    name: 'Bordeaux',
    partialCountries: ['France'],
    outline: `
      4630N00138W 4630N00015W 4710N00015W 4710N00200E 4650N00255E 4620N00255E 4543N00300E 4437N00302E
      4343N00248E 4313N00242E 4300N00216E 4220N00216E 4230N00100W 4324N00148W 4335N00147W`,
  },
  {
    id: 'LFMM',
    name: 'Marseille',
    countries: ['Monaco'],
    partialCountries: ['France'],
    outline: `
      4630N00200E 4630N00730E 4410N00750E 4346N00730E 4310N00945E 4120N00945E 4120N00820E 4100N00800E
      3900N00800E 3900N00440E 4200N00440E 4226N00313E 4210N00200E`,
  },
  {
    id: 'LFEE',
    name: 'Reims',
    partialCountries: ['France'],
    outline: `
      5000N00525E 4930N00900E 4630N00800E 4630N00450E 4725N00435E 4810N00525E 4857N00515E 4935N00525E`,
  },
  {
    id: 'LFFF',
    name: 'Paris',
    partialCountries: ['France'],
    outline: '5107N00200E 5106N00232E 5050N00400E 4900N00600E 4600N00600E 4600N00100W 5107N00100W',
  },
];
