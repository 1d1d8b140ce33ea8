import { formatLocalTime } from './localTime';

afterEach(() => jest.restoreAllMocks());

describe('formatLocalTime', () => {
  it.each([
    ['Europe/Zurich', '2027-03-28T00:59Z', '28 Mar 2027 01:59', 'UTC+1'],
    ['Europe/Zurich', '2027-03-28T01:00Z', '28 Mar 2027 03:00', 'UTC+2'],
    ['America/New_York', '2027-11-07T05:30Z', '7 Nov 2027 01:30', 'UTC−4'],
    ['America/New_York', '2027-11-07T06:30Z', '7 Nov 2027 01:30', 'UTC−5'],
    ['America/St_Johns', '2027-01-01T02:00Z', '31 Dec 2026 22:30', 'UTC−3:30'],
    ['Asia/Kathmandu', '2027-03-01T18:15Z', '2 Mar 2027 00:00', 'UTC+5:45'],
    ['Pacific/Honolulu', '2027-03-01T09:00:45Z', '28 Feb 2027 23:00', 'UTC−10'],
    ['Pacific/Kiritimati', '2027-03-01T12:00Z', '2 Mar 2027 02:00', 'UTC+14'],
  ])('formats %s at %s', (timeZone, isoTime, dateTime, utcOffset) => {
    expect(formatLocalTime(Date.parse(isoTime), timeZone)).toEqual({ dateTime, utcOffset });
  });

  it('uses the alias of a zone name that the platform rejects', () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Asia/Kolkata')
        throw new RangeError('Incorrect timeZone information provided');
      return new DateTimeFormat(locale, options);
    });

    expect(formatLocalTime(Date.parse('2027-03-01T09:00Z'), 'Asia/Kolkata')?.utcOffset).toBe('UTC+5:30');
  });

  it('reads a 12-hour time from a platform that ignores hourCycle', () => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h12' }));

    expect(formatLocalTime(Date.parse('2027-03-01T09:00Z'), 'Asia/Tokyo')?.utcOffset).toBe('UTC+9');
  });

  it('returns null for an unknown zone', () => {
    expect(formatLocalTime(0, 'Invalid/Zone')).toBeNull();
  });
});
