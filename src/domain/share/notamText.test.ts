import { buildNotam, NOW } from '@tests/support/factories';

import { formatNotamText } from './notamText';

describe('formatNotamText', () => {
  it('has the ID, location, UTC times, schedule, limits and original text', () => {
    const notam = buildNotam({
      summary: 'Danger area active',
      text: 'DANGER AREA ACT WHEN VIS <800M',
      schedule: 'DAILY 0800-1600',
      lowerLimit: { datum: 'SFC', feet: 0, label: 'SFC' },
      upperLimit: { datum: 'FL', feet: 11_500, label: 'FL115' },
    });

    expect(formatNotamText(notam).split('\n')).toEqual([
      'EGLL A0101/27 – Danger area active',
      'Valid: 28 Feb 2027 09:00Z – 11 Mar 2027 09:00Z',
      'Schedule (UTC): DAILY 0800-1600',
      'Limits: SFC – FL115',
      '',
      'DANGER AREA ACT WHEN VIS <800M',
    ]);
  });

  it('tells the recipient that a NOTAM was withdrawn', () => {
    const notam = buildNotam({ withdrawal: { reason: 'replaced', byNotamId: 'A0200/27', withdrawnAt: NOW } });

    expect(formatNotamText(notam)).toContain('Replaced by A0200/27.');
  });
});
