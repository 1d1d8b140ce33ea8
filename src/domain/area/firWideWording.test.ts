import { hasFirWideWording } from './firWideWording';

describe('hasFirWideWording', () => {
  it.each([
    'GNSS MAY BE UNRELIABLE WITHIN NORTHLAND\nFIR',
    'OPERATORS SHOULD NOT ENTER THE AIRSPACE OF NORTHLAND',
    'JAMMING THROUGHOUT THE FIR, STRONGEST NEAR 461530N 0074530E',
    'DRONE BAN APPLIES NATIONWIDE',
  ])('is true for %j', (text) => {
    expect(hasFirWideWording(text)).toBe(true);
  });

  it.each([
    'FIRING WI NORTHLAND FIR: 2NM RADIUS OF 461530N 0074530E',
    'FIREWORKS IN TOWN',
    'FIR BDRY POINT RENAMED',
  ])('is false for %j', (text) => {
    expect(hasFirWideWording(text)).toBe(false);
  });
});
