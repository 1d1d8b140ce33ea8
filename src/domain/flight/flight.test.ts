import { addHoursToNow, buildFlight, NOW } from '@tests/support/factories';

import { describeExclusions, type ExclusionReason, formatFlight, getApplicableFlight } from './flight';

const flight = buildFlight({ durationMinutes: 120, maxAltitudeFt: 35_000 });

describe('getApplicableFlight', () => {
  it('applies while the flight is under way', () => {
    expect(getApplicableFlight({ flight }, addHoursToNow(1))).toBe(flight);
  });

  it('stops applying on arrival', () => {
    expect(getApplicableFlight({ flight }, addHoursToNow(2))).toBeNull();
  });
});

describe('formatFlight', () => {
  it('omits the date on the day of departure', () => {
    expect(formatFlight(flight, NOW)).toBe('09:00Z · FL350 · IFR');
  });

  it('gives the date on another day', () => {
    expect(formatFlight(flight, addHoursToNow(-24))).toBe('1 Mar 09:00Z · FL350 · IFR');
  });
});

describe('describeExclusions', () => {
  it('counts each reason', () => {
    const reasons: ExclusionReason[] = ['checklist', 'time', 'time'];
    expect(describeExclusions(reasons.map((reason) => ({ reason, label: '' })))).toBe(
      '2 outside your flight time, 1 checklist',
    );
  });
});
