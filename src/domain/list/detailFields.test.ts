import type { Notam } from '@/domain/notam/notam';
import { buildBriefingLocation, buildNotam, NOW } from '@tests/support/factories';

import { listDetailFields } from './detailFields';

function getFieldLines(label: string, overrides: Partial<Notam>, timeZone: string | null = null): string[] {
  const options = { location: buildBriefingLocation(), firName: 'London FIR', timeZone, now: NOW };
  const field = listDetailFields(buildNotam(overrides), options).find(
    (candidate) => candidate.label === label,
  );
  return field ? [field.value, ...field.notes] : [];
}

describe('listDetailFields', () => {
  it('explains an estimated end', () => {
    expect(getFieldLines('End', { isEstimatedEnd: true })).toEqual([
      '11 Mar 2027 09:00Z EST',
      'Estimated: applies until withdrawn',
    ]);
  });

  it('gives the meaning of the Q-code', () => {
    expect(getFieldLines('Q-code', { qCode: 'QMRLC' })).toEqual(['QMRLC', 'Runway, closed']);
  });

  it('formats the position in degrees and minutes', () => {
    expect(getFieldLines('Position', { lat: 51.4833, lon: -0.9999, radiusNm: 5 })).toEqual([
      '51°29′N 1°00′W',
      'Radius 5 nm, approximate',
    ]);
  });

  it('omits a field that the NOTAM lacks', () => {
    expect(getFieldLines('Schedule', { schedule: null })).toEqual([]);
  });

  it('gives no local time for an unreadable start', () => {
    expect(getFieldLines('Start', { hasUnreadableStart: true }, 'Europe/Zurich')).toEqual([
      'Start unreadable',
    ]);
  });

  it('says when the time zone is unavailable', () => {
    expect(getFieldLines('Start', {}, 'Invalid/Zone')).toEqual([
      '28 Feb 2027 09:00Z',
      'Local time unavailable',
    ]);
  });
});
