import { convertToPlainLanguage } from './plainLanguage';

it('expands contractions in sentence case', () => {
  expect(convertToPlainLanguage('RWY 09L/27R CLSD DUE TO WIP. ACFT SHALL CTC TWR.')).toBe(
    'Runway 09L/27R closed due to work in progress. Aircraft shall contact tower.',
  );
});

it('separates numbers from their units', () => {
  expect(convertToPlainLanguage('CRANES 0.5NM FM THR RWY27, 150FT')).toBe(
    'Cranes 0.5 nm from threshold runway 27, 150 ft',
  );
});

it('keeps line breaks', () => {
  expect(convertToPlainLanguage('TWY A\nCLSD')).toBe('Taxiway A\nclosed');
});

it.each([
  ['TWY E CLSD', 'Taxiway E closed'],
  ['TWY S CLSD', 'Taxiway S closed'],
  ['MODE S REQUIRED', 'Mode S required'],
  ['TWY AD, NB AND SR CLSD', 'Taxiway AD, NB and SR closed'],
  ['STAND 12M CLSD', 'Stand 12M closed'],
  ['SAT VOR U/S', 'SAT VOR out of service'],
  ["NDB 'MAR' U/S", "NDB 'MAR' out of service"],
  ['MAST 3NM NE SUN', 'Mast 3 nm NE SUN'],
  ['SID KOVAX 2M NOT AVBL AT EGLL', 'SID KOVAX 2M not available at EGLL'],
  ['SEE WWW.EXAMPLE.ORG/AD/INFO', 'See WWW.EXAMPLE.ORG/AD/INFO'],
])('leaves the identifiers of %p alone', (text, expected) => {
  expect(convertToPlainLanguage(text)).toBe(expected);
});

it.each([
  ['AREA ACT DUE BIRD ACT', 'Area active due bird activity'],
  ['AD CLSD, SEE AIP AD 2.3', 'Aerodrome closed, see AIP AD 2.3'],
  ['MIN DLA 20 MIN', 'Minimum delay 20 minutes'],
  ['WORK MAY END ON 14 MAY', 'Work may end on 14 May'],
  ['TEMPO DANGER AREA TEMPO CLSD', 'Temporary danger area temporarily closed'],
])('chooses each meaning in %p by its context', (text, expected) => {
  expect(convertToPlainLanguage(text)).toBe(expected);
});

it('capitalizes a long unknown word as a name', () => {
  expect(convertToPlainLanguage('FIREWORKS NEAR WINDSOR')).toBe('Fireworks near Windsor');
});
