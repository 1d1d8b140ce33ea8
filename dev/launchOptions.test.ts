import { NOW } from '@tests/support/factories';

import { parseLaunchOptions } from './launchOptions';

it.each(['2027-03-01T09:00Z', '2027-03-01T09:00:00.000Z'])('reads the start time %s', (startTime) => {
  expect(parseLaunchOptions('', startTime).now).toBe(NOW);
});

it('prefers the query parameter to the start time', () => {
  expect(parseLaunchOptions('?now=2027-03-01T09:00:00Z', '2020-01-01T00:00:00Z').now).toBe(NOW);
});

it('sets no time when the start time is empty', () => {
  expect(parseLaunchOptions('', '').now).toBeUndefined();
});

it('names an invalid parameter', () => {
  expect(() => parseLaunchOptions('?store=closed', undefined)).toThrow('at store');
});
