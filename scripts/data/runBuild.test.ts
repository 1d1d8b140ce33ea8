import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { airportDatabaseFileSchema, convertToAirportDatabase } from '@/domain/airport/databaseFile';
import { writeOurAirportsFiles } from '@tests/support/ourAirportsFiles';

import { parseOutline } from './firs/parseOutline';
import { runBuild } from './runBuild';

const VERSION = '2026-06-13';
const UPDATE_FILE_PATH = 'dist/airport-database.json';
const SOUTHERN_OUTLINE = '5000N00500W 5000N00200E 5500N00200E 5500N00500W';
const NORTHERN_OUTLINE = '5500N00500W 5500N00200E 6000N00200E 6000N00500W';

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'build-data-'));
  writeOurAirportsFiles(directory);
});
afterEach(() => rmSync(directory, { recursive: true }));

function buildWithFirFile(content: string) {
  const firPath = join(directory, 'firs.geojson');
  writeFileSync(firPath, content);
  return convertToAirportDatabase(runBuild([directory, VERSION, firPath], directory));
}

function buildDatabase(
  outlinesById: Record<string, string> = { EGPX: NORTHERN_OUTLINE, EGTT: SOUTHERN_OUTLINE },
) {
  const features = Object.entries(outlinesById).map(([id, outline]) => ({
    type: 'Feature',
    properties: { id, name: id },
    geometry: { type: 'MultiPolygon', coordinates: parseOutline(outline) },
  }));
  return buildWithFirFile(JSON.stringify({ type: 'FeatureCollection', features }));
}

function readOutput(path: string) {
  return readFileSync(join(directory, path), 'utf8');
}

describe('output', () => {
  it('is a valid update file, dated by its version', () => {
    buildDatabase();

    const { meta } = airportDatabaseFileSchema.parse(JSON.parse(readOutput(UPDATE_FILE_PATH)));
    expect(meta).toEqual({ version: VERSION, updatedAt: '2026-06-13T00:00:00.000Z', recordCount: 1 });
  });

  it.each(['meta', 'airports', 'firs'])('bundles the same %s as the update file holds', (name) => {
    buildDatabase();

    expect(JSON.parse(readOutput(`assets/data/${name}.json`))).toEqual(
      JSON.parse(readOutput(UPDATE_FILE_PATH))[name],
    );
  });

  it('does not depend on the order of the CSV rows', () => {
    writeOurAirportsFiles(directory, [{ icao_code: 'EGKK' }, { icao_code: 'EGSS' }]);
    buildDatabase();
    const firstOutput = readOutput(UPDATE_FILE_PATH);

    writeOurAirportsFiles(directory, [{ icao_code: 'EGSS' }, { icao_code: 'EGKK' }]);
    buildDatabase();

    expect(readOutput(UPDATE_FILE_PATH)).toBe(firstOutput);
  });

  it('is not written when the build fails', () => {
    expect(() => buildDatabase({ EGPX: NORTHERN_OUTLINE })).toThrow();

    expect(existsSync(join(directory, 'assets'))).toBe(false);
  });
});

describe('FIR assignment', () => {
  it('gives an airport the FIR that contains it', () => {
    expect(buildDatabase().airports[0]?.firIds).toEqual(['EGTT']);
  });

  it('appends a FIR that is 2 nm away', () => {
    writeOurAirportsFiles(directory, [{ latitude_deg: '54.967' }]);

    expect(buildDatabase().airports[0]?.firIds).toEqual(['EGTT', 'EGPX']);
  });

  it('appends the FIR whose authority serves the airport', () => {
    writeOurAirportsFiles(directory, [{ icao_code: 'KISP' }]);

    const { airports } = buildDatabase({ KZBW: SOUTHERN_OUTLINE, KZNY: NORTHERN_OUTLINE });

    expect(airports[0]?.firIds).toEqual(['KZBW', 'KZNY']);
  });

  it('fails on an airport outside every FIR', () => {
    expect(() => buildDatabase({ EGPX: NORTHERN_OUTLINE })).toThrow(
      'No FIR contains 1 of the airports: EGLL',
    );
  });
});

describe('invalid input', () => {
  it('names an unknown FIR code', () => {
    expect(() => buildDatabase({ EDUU: SOUTHERN_OUTLINE })).toThrow('has unknown FIR codes: EDUU');
  });

  it('names a FIR file that is not JSON', () => {
    expect(() => buildWithFirFile('<html>')).toThrow(/Cannot read .*firs\.geojson as JSON/);
  });

  it('names the invalid property of a FIR file', () => {
    const content = '{"type":"FeatureCollection","features":[{"type":"Feature","properties":{}}]}';

    expect(() => buildWithFirFile(content)).toThrow('features[0].properties.id');
  });

  it.each(['13.06.2026', '2026-02-30'])('rejects the version %s', (version) => {
    expect(() => runBuild([directory, version], directory)).toThrow(`received "${version}"`);
  });

  it('shows the usage when the version is missing', () => {
    expect(() => runBuild([directory], directory)).toThrow('Usage: npm run build:data');
  });
});
