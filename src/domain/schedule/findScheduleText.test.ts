import { findScheduleText } from './findScheduleText';

describe('findScheduleText', () => {
  it('takes the hours from item D when the field has only weekdays', () => {
    const sources = {
      scheduleField: 'TUE WED',
      itemD: 'TUE WED\n0815-1145',
      body: 'TWY K CLSD',
      isUsNotice: false,
    };
    expect(findScheduleText(sources)).toBe('TUE WED 0815-1145');
  });

  it('takes the hours from a US body when the field has only weekdays', () => {
    const sources = { scheduleField: 'TUE WED', body: 'RWY 03/21 CLSD TUE WED 0815-1145', isUsNotice: true };
    expect(findScheduleText(sources)).toBe('TUE WED 0815-1145');
  });

  it("drops the source's own reading from the field", () => {
    expect(findScheduleText({ scheduleField: 'Daily:1102-2214~DLY SR-SS', body: '', isUsNotice: true })).toBe(
      'DLY SR-SS',
    );
  });

  it.each([
    ['TWY K CLSD DLY 0815-1145 2703010815-2704011145', 'DLY 0815-1145'],
    ['TWY K CLSD FRI 2215-2359, SAT 0000-0445', 'FRI 2215-2359, SAT 0000-0445'],
    ['APRON CLSD BTN GATES 12 AND 14 SAT 0815-1145', 'SAT 0815-1145'],
    ['AIRSPACE GLD SFC-4000FT 1415-SS', '1415-SS'],
  ])('finds the schedule that ends the US body %j', (body, expected) => {
    expect(findScheduleText({ body, isUsNotice: true })).toBe(expected);
  });

  it.each([
    'RWY 03/21 CLSD EXC DLY 0815-1145',
    'RWY 03/21 CLSD EXC MEDEVAC DLY 0815-1145',
    'SVC TWR OPN DLY 0815-1145',
    'APRON STANDS 1010-1020',
    'RWY 03/21 CLSD MON 0100-0300. TWY K CLSD TUE 0815-1145',
    'RWY 03/21 CLSD. CTC BASE OPS MON-FRI 0815-1145',
  ])('does not restrict %j to its final times', (body) => {
    expect(findScheduleText({ body, isUsNotice: true })).toBeNull();
  });

  it('ignores times in the body of an ICAO NOTAM', () => {
    expect(findScheduleText({ body: 'TWY K CLSD DLY 0815-1145', isUsNotice: false })).toBeNull();
  });
});
