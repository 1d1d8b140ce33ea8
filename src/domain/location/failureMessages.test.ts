import { describeFailures, formatLocationCodes } from './failureMessages';

it.each([
  ['UAAA', ['UAAA', 'UAAA']],
  ['EGLL and LSZH', ['EGLL', 'LSZH']],
  ['EGLL, LSZH, EGTT and LFFF', ['EGLL', 'LSZH', 'EGTT', 'LFFF']],
  ['EGLL, LSZH, EGTT and 2 more', ['EGLL', 'LSZH', 'EGTT', 'LFFF', 'LSAS']],
])('formats the codes as "%s"', (expected, codes) => {
  expect(formatLocationCodes(codes.map((code) => ({ code })))).toBe(expected);
});

it('gives each reason once', () => {
  const message = describeFailures([
    { code: 'EGLL', failure: 'unavailable' },
    { code: 'LSZH', failure: 'unavailable' },
    { code: 'EGTT', failure: 'refused' },
  ]);

  expect(message).toBe(
    "Couldn't update EGLL, LSZH and EGTT. The NOTAM source is down. The NOTAM source refused access.",
  );
});
