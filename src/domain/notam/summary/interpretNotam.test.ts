import { decodeDomesticText, decodeRecord, decodeText } from '@tests/support/decodeRecord';

describe('summary', () => {
  it.each([
    ['QICAS', 'ILS RWY 28 FREQ 109.750MHZ U/S DUE TO MAINT', 'ILS runway 28 out of service'],
    ['QNVXX', 'VOR ABC UNUSABLE BEYOND 20NM', 'VOR ABC partly unusable'],
    ['QMXLC', 'TWY A, TWY B CLSD', 'Taxiways A, B closed'],
    ['QMXLC', 'TWY A BTN TWY A1 AND TWY A2 CLSD', 'Taxiway A between A1 and A2 closed'],
    ['QMXLC', 'TWY A BTN THE NORTHERN CARGO APRON AND THE FIRE STATION CLSD', 'Taxiway A partly closed'],
    ['QMXLC', 'TWY A CLSD TWY B WEST OF B2 CLSD', 'Taxiway A closed, and more'],
    [
      'QLCAS',
      'RWY 09L/27R BTN TWY A10 AND TWY A11 CL LGT U/S',
      'Runway 09L/27R centre line lights partly out of service',
    ],
    ['QMPLC', 'ACFT STAND NR 12 CLSD REF AIP AD 2.8', 'Stand 12 closed'],
    ['QMXLT', 'TWY K LTD TO ACFT WITH A WINGSPAN OF 36M OR LESS DUE TO CONSTRUCTION', 'Taxiway K restricted'],
    ['QMXHW', 'TWY K WIP. MEN AND EQPT ON THE SHOULDER', 'Works at taxiway K'],
    ['QMDCH', 'RWY 09 DECLARED DIST: TORA 1800M LDA 1650M', 'Declared distances changed for runway 09'],
    ['QOBCE', 'TOWER CRANE MARKED, 83.2M / 273FT AGL, 1650FT AMSL', 'Crane, 273 ft AGL'],
    ['QOBCE', 'TWO CRANES: 120FT AGL AND 180FT AGL', 'Cranes, 180 ft AGL'],
    ['QOBCE', 'MAST ERECTED, HGT 610FT AMSL', 'Mast, 610 ft AMSL'],
    ['QOBCE', 'MAST ERECTED, HGT: 45,5M ELEV: 300M', 'Mast, 46 m high'],
    ['QOBCE', 'LATTICE TOWER ERECTED', 'Obstacle: tower'],
    ['QRDCA', 'DANGER AREA EGD999A ACTIVATED', 'Danger area EGD999A active'],
    ['QRRCD', 'EGR999 DEACTIVATED', 'Restricted area EGR999 not active'],
    ['QRRCA', 'EGR999 NOT ACT BELOW 2000FT', 'Restricted area EGR999 changed'],
    ['QRACA', 'AIRSPACE RESERVED FOR GLIDERS', 'Airspace reservation for glider flying'],
    ['QWZLW', 'FIREWORKS OVER THE HARBOUR', 'Fireworks'],
    ['QWULW', 'UAS WI 1NM OF 513000N 0003000W (OLD TOWN).', 'Drone activity (Old Town)'],
    ['QPDAU', 'SID SUSPENDED DUE TO MAINT. AFFECTS KOVAX 2M.', 'Standard instrument departure restriction'],
    ['QGWXX', 'GNSS JAMMING REPORTED IN THE EAST OF THE FIR', 'GNSS may be unreliable'],
    ['QFAXX', 'NO TRAINING FLT.', 'No training flight'],
    ['QSTAH', 'TWR HR OF SER: SUN CLSD, MON-SAT 0800-1600', 'Tower hours changed'],
    ['QPICH', 'IFR TAKE-OFF MINIMUMS: RWY 27 300-1', 'Take-off minimums or obstacle departure amended'],
    ['QSPXX', 'LAKE CTR. NO RADAR VECTORS.', 'Lake control zone. No radar vectors'],
    ['QFAXX', 'HANDLING OPR HR 0900-1500', 'Handling hours changed'],
    ['QFAAH', 'MON-FRI 0800-1600', 'Aerodrome hours changed'],
    [
      'QPICH',
      'RNP RWY 27: LNAV OCA RAISED TO 720FT FOR ALL CATEGORIES DUE TO A CRANE',
      'Instrument approach changed, runway 27',
    ],
    [
      'QFAXX',
      'ALL VISITING CREWS SHALL BOOK A HANDLING AGENT AT LEAST TWO DAYS BEFORE ARR',
      'All visiting crews shall book a handling agent at least two…',
    ],
    [
      'QFATT',
      'TRIGGER NOTAM - PERM AIRAC AIP AMDT 03/27 WEF 18 MAR 2027. NEW STANDS.',
      'AIP amendment: new stands',
    ],
  ])('summarizes %s %p', (qCode, text, expected) => {
    expect(decodeText(text, qCode).summary).toBe(expected);
  });

  it.each([
    ['NAV ILS RWY 11 GP U/S', 'ILS runway 11 glide path out of service'],
    ['RWY 11 RWY END ID LGT U/S', 'Runway 11 end identifier lights out of service'],
    ['OBST TOWER LGT (ASR 1000001) (2NM N BED) 640FT (410.1FT AGL) U/S', 'Unlit tower, 410 ft AGL'],
    ['RWY 11 FICON 3/3/2 80 PCT DRY SN OBS AT 2703010850.', 'Runway 11 condition: 3/3/2, snow'],
    ['AIRSPACE PJE WI AN AREA DEFINED AS 3NM RADIUS OF BED SFC-9500FT', 'Parachuting up to 9,500 ft AMSL'],
    ['AIRSPACE R9901 ACT SFC-FL200', 'Restricted area R9901 active'],
    ['MA..AIRSPACE LAKE CITY, MA..TEMPORARY FLIGHT RESTRICTIONS.', 'Temporary flight restriction, Lake City'],
    ['AIRSPACE SEE FDC 7/1234 ZBW 91.141', 'Flight restriction, see FDC 7/1234'],
    [
      'IAP LAKE MUNI, LAKE CITY, MA. ILS OR LOC RWY 4, AMDT 2... DA 420.',
      'ILS or LOC runway 4 approach amended',
    ],
    ['IAP LAKE MUNI, LAKE CITY, MA. VOR-A, ORIG... PROCEDURE NA.', 'VOR-A approach not authorised'],
    [
      'IAP LAKE MUNI, LAKE CITY, MA. VOR-A, ORIG... PROCEDURE NA AT NIGHT.',
      'VOR-A approach not authorised at night',
    ],
    ['SID LAKE MUNI, LAKE CITY, MA. HARBR TWO DEPARTURE... RADAR REQUIRED.', 'HARBR TWO departure amended'],
    ['ROUTE ZBW. V901, V902 ALPHA TO BRAVO MEA 4000.', 'Airways V901, V902 amended'],
  ])('summarizes the US notice %p', (body, expected) => {
    expect(decodeDomesticText(body).summary).toBe(expected);
  });

  it('does not present a rounded Q-line level as the height of an activity', () => {
    expect(
      decodeRecord({ text: 'UAS FLYING', selectionCode: 'QWULW', minimumFl: '000', maximumFl: '007' })
        .summary,
    ).toBe('Drone activity');
  });

  it('does not take the reason for the subject', () => {
    expect(decodeText('PARKING ON GRASS DUE TO AIR SHOW').summary).toBe('Parking on grass due to air show');
  });
});

describe('severity', () => {
  it.each([
    ['critical', 'QRTCA', 'TEMPO RESTRICTED AREA ACT'],
    ['critical', 'QRPCA', 'PROHIBITED AREA ACT DUE TO GPS JAMMING TRIAL'],
    ['critical', 'QRTCA', 'AIRSPACE CLSD WI 2KM OF THE DAM'],
    ['critical', 'QRTTT', 'TRIGGER NOTAM - AIP SUP 12/27. NEW TEMPORARY RESTRICTED AREA'],
    ['caution', 'QRDCA', 'DANGER AREA ACT'],
    ['caution', 'QRRCH', 'EGR999 CONTACT FREQ CHANGED'],
    ['caution', 'QROLP', 'FLIGHT FORBIDDEN TO UNMANNED ACFT OVER THE CITY'],
    ['caution', 'QMXLC', 'TWY A CLSD'],
    ['caution', 'QICAS', 'ILS RWY 27 U/S'],
    ['caution', 'QFAXX', 'PPR FOR ALL ARR'],
    ['information', 'QFAXX', 'NEW TEL NR FOR HANDLING'],
    ['information', 'QOBCE', 'CRANE 100FT AGL'],
    ['information', 'QMMXX', 'TWY A DIRECTION SIGN MISSING'],
    ['information', 'QRRCD', 'EGR999 DEACTIVATED'],
  ])('is %s for %s %p', (expected, qCode, text) => {
    expect(decodeText(text, qCode).severity).toBe(expected);
  });
});

describe('category', () => {
  it.each([
    ['navaid', 'QICAS', 'RWY 27 ILS U/S'],
    ['runway', 'QLPAS', 'PAPI 27 U/S'],
    ['taxiway', 'QLXAS', 'CL LGT U/S'],
    ['aerodrome', 'QFUAU', 'AVGAS NOT AVBL'],
    ['airspace', 'QWQLW', 'SKY LANTERNS'],
    ['taxiway', 'QMMXX', 'TWY A MARKINGS FADED'],
    ['navaid', undefined, 'NAV VOR U/S'],
    ['other', 'QXXXX', 'IAP LAKE MUNI, LAKE CITY, MA. VOR RWY 4, ORIG... CRANE.'],
    ['obstacle', 'QXXXX', 'NEW OBST 250FT AGL'],
    ['airspace', undefined, 'PARACHUTING NEAR THE COAST'],
    ['other', undefined, 'NEW POSTAL ADDRESS'],
  ])('is %s for %s %p', (expected, qCode, text) => {
    expect(decodeText(text, qCode).category).toBe(expected);
  });
});

it.each(['QKKKK', undefined])('marks a checklist with Q-code %p as administrative', (qCode) => {
  expect(decodeText('CHECKLIST YEAR=2027 0012 0034', qCode)).toMatchObject({
    isChecklist: true,
    severity: 'information',
    category: 'other',
  });
});

it('does not mark a miscoded notice as a checklist', () => {
  expect(decodeText('ILS RWY 27 U/S', 'QKKKK').isChecklist).toBe(false);
});
