import { range } from 'es-toolkit';

import { createAirportLocation } from '@/domain/airport/names';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

import { addAirportCodes } from './addAirportCodes';

let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
});

async function addCodes(codesText: string, listedIcaos: string[] = []) {
  const listedAirports = listedIcaos.map((icao) => createAirportLocation(icao, undefined));
  const { values, errorMessage } = await addAirportCodes(context, { listedAirports, codesText });
  return { icaos: values.listedAirports.map(({ code }) => code), codesText: values.codesText, errorMessage };
}

it.each(['egll, LSZH; jfk', ' LHR\nzrh\tKJFK ', 'EGLL-LSZH → JFK.'])(
  'adds the airports of %j in order',
  async (text) => {
    expect(await addCodes(text)).toEqual({
      icaos: ['EGLL', 'LSZH', 'KJFK'],
      codesText: '',
      errorMessage: '',
    });
  },
);

it('lists an airport once, whichever of its codes is used', async () => {
  expect((await addCodes('zrh LHR lszh', ['EGLL'])).icaos).toEqual(['EGLL', 'LSZH']);
});

it('names unknown codes and leaves them in the field', async () => {
  expect(await addCodes('qqqq EGLL x1')).toEqual({
    icaos: ['EGLL'],
    codesText: 'QQQQ X1',
    errorMessage: 'No airport found for QQQQ, X1.',
  });
});

it('names the codes past the 30th airport and leaves them in the field', async () => {
  const listedIcaos = range(29).map((index) => `XX${10 + index}`);

  expect(await addCodes('EGLL LSZH', listedIcaos)).toEqual({
    icaos: [...listedIcaos, 'EGLL'],
    codesText: 'LSZH',
    errorMessage: 'A list holds at most 30 airports. Not added: LSZH.',
  });
});

it('refuses text above the length limit without changing it', async () => {
  const codesText = 'EGLL '.repeat(101);

  expect(await addCodes(codesText)).toEqual({
    icaos: [],
    codesText,
    errorMessage: 'Paste only airport codes, at most 500 characters.',
  });
});
