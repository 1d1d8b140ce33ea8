import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeOurAirportsFiles, type CsvRow } from '@tests/support/ourAirportsFiles';

import { readAirports } from './readAirports';

const SMALL_FIELD = { type: 'small_airport', icao_code: '' };
const US_FIELD = { ...SMALL_FIELD, iso_country: 'US' };

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'airports-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function readRows(airports: CsvRow[], runways?: CsvRow[]) {
  writeOurAirportsFiles(directory, airports, runways);
  return readAirports(directory);
}

function readCodes(...airports: CsvRow[]) {
  return readRows(airports).map((airport) => airport.icao);
}

describe('selection', () => {
  it.each([
    ['icao_code in preference to gps_code', { gps_code: 'EGXX' }, 'EGLL'],
    ['gps_code without an icao_code', { ...SMALL_FIELD, gps_code: 'EGKA' }, 'EGKA'],
    ['a medium airport with a digit', { type: 'medium_airport', icao_code: '', gps_code: 'UT73' }, 'UT73'],
    [
      'a scheduled field with a digit',
      { ...SMALL_FIELD, scheduled_service: 'yes', gps_code: 'SD6X' },
      'SD6X',
    ],
    ['a small Canadian field with a digit', { ...SMALL_FIELD, iso_country: 'CA', gps_code: 'CKN5' }, 'CKN5'],
    ['a public US field', { ...US_FIELD, gps_code: 'KW63', local_code: 'W63' }, 'KW63'],
    ['a public US field that has only an FAA id', { ...US_FIELD, local_code: 'W29' }, 'KW29'],
  ])('keeps %s', (_description, row, expectedCode) => {
    expect(readCodes(row)).toEqual([expectedCode]);
  });

  it.each([
    ['a closed airport', { type: 'closed' }],
    ['an airport that has only an ident', { icao_code: '' }],
    ['a private US strip', { ...US_FIELD, gps_code: '00AA', local_code: '00AA' }],
    ['a US heliport with a digit', { ...US_FIELD, type: 'heliport', gps_code: 'K00A', local_code: '00A' }],
  ])('leaves out %s', (_description, row) => {
    expect(readCodes(row)).toEqual([]);
  });

  it('gives a duplicated code to the row that has it as icao_code', () => {
    const airports = readRows([{ ...SMALL_FIELD, gps_code: 'EGLL', name: 'Former' }, { name: 'Current' }]);

    expect(airports.map((airport) => airport.name)).toEqual(['Current']);
  });

  it('sorts by code', () => {
    expect(readCodes({ icao_code: 'EGSS' }, { icao_code: 'EGKK' })).toEqual(['EGKK', 'EGSS']);
  });
});

describe('fields', () => {
  it('maps the columns of a row', () => {
    expect(readRows([{ latitude_deg: '51.470612' }])).toEqual([
      {
        icao: 'EGLL',
        iata: 'LHR',
        faaId: null,
        sourceCode: 'EGLL',
        name: 'Example Airport',
        city: 'London',
        countryCode: 'GB',
        lat: 51.4706,
        lon: -0.5,
        elevationFt: 80,
        timezone: 'Europe/London',
        size: 'large',
        runways: ['09L/27R'],
        keywords: '',
        longestRunwayFt: 12000,
      },
    ]);
  });

  it.each([
    [
      'queries a US field without an ICAO code by FAA id',
      { ...US_FIELD, gps_code: 'KW63', local_code: 'W63' },
      { sourceCode: 'W63' },
    ],
    [
      'queries a US airport by its ICAO code',
      { iso_country: 'US', icao_code: 'KJFK', local_code: 'JFK' },
      { faaId: 'JFK', sourceCode: 'KJFK' },
    ],
    ['ignores local_code outside the US', { local_code: 'LHR' }, { faaId: null }],
    ['keeps the country code of Namibia', { iso_country: 'NA' }, { countryCode: 'NA' }],
    ['reads a missing elevation as null', { elevation_ft: '' }, { elevationFt: null }],
    ['keeps an elevation of zero', { elevation_ft: '0' }, { elevationFt: 0 }],
    ['gives a heliport the size other', { type: 'heliport' }, { size: 'other' }],
    [
      'keeps only Latin-script keywords',
      { keywords: 'München, Мюнхен, Erding' },
      { keywords: 'München, Erding' },
    ],
    [
      'uses the official time zone in Xinjiang',
      { latitude_deg: '43.9', longitude_deg: '87.5' },
      { timezone: 'Asia/Shanghai' },
    ],
    [
      'keeps Gold Coast on Queensland time',
      { icao_code: 'YBCG', latitude_deg: '-28.2', longitude_deg: '153.5' },
      { timezone: 'Australia/Brisbane' },
    ],
  ])('%s', (_description, row, expectedFields) => {
    expect(readRows([row])[0]).toMatchObject(expectedFields);
  });
});

describe('runways', () => {
  it.each([
    ['pads a one-digit designator', { le_ident: '4L', he_ident: '22R' }, ['04L/22R']],
    ['writes a helipad without a slash', { le_ident: 'H1', he_ident: '' }, ['H1']],
    ['leaves out a closed runway', { closed: '1' }, []],
    ['leaves out a runway of another airport', { airport_ref: '2' }, []],
  ])('%s', (_description, runway, expectedRunways) => {
    expect(readRows([{}], [runway])[0]?.runways).toEqual(expectedRunways);
  });

  it('finds the longest runway among those with a length', () => {
    const [airport] = readRows([{}], [{ length_ft: '900' }, { length_ft: '' }, { length_ft: '3000' }]);

    expect(airport?.longestRunwayFt).toBe(3000);
  });
});

describe('invalid input', () => {
  it('names a missing file', () => {
    expect(() => readAirports(directory)).toThrow(/Cannot read .*airports\.csv/);
  });

  it.each([
    ['an empty file', '', /airports\.csv has no data rows/],
    ['a truncated file', 'id,name\n1,"Exam', /Cannot read .*airports\.csv as CSV/],
    ['missing columns', 'id,name\n1,Example', /lacks the columns type, latitude_deg/],
  ])('reports %s', (_description, content, expectedMessage) => {
    writeFileSync(join(directory, 'airports.csv'), content);

    expect(() => readAirports(directory)).toThrow(expectedMessage);
  });

  it.each([
    ['latitude_deg', ''],
    ['latitude_deg', '95'],
    ['elevation_ft', 'high'],
    ['type', 'spaceport'],
  ])('names the line and column of %s "%s"', (column, value) => {
    expect(() => readRows([{}, { [column]: value }])).toThrow(new RegExp(`Line 3 of .*${column}`, 's'));
  });
});
