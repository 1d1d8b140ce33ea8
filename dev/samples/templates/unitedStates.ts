import type { NotamTemplate, TemplateSet } from './template';

const TOWER_LIGHT: NotamTemplate = {
  qCode: 'QOLAS',
  text: 'OBST TOWER LGT (ASR 10{stand}{stand}{digit}) {joinedPosition} {elevation}FT ({height}FT AGL) U/S',
  radiusNm: [1, 1],
};

export const US_LARGE_AIRPORT_TEMPLATES: TemplateSet = {
  required: [
    { qCode: 'QMRLC', text: 'RWY {lastRunway} CLSD', timing: 'inForce', schedule: 'DLY 0400-0930' },
    { qCode: 'QICAS', text: 'NAV ILS RWY {runwayEnd} U/S', timing: 'soon', traffic: 'I' },
    { qCode: 'QMRLC', text: 'RWY {firstRunway} CLSD EXC TAX 30MIN PPR', timing: 'soon' },
    { qCode: 'QMXLC', text: 'TWY {taxiway} CLSD', timing: 'inForce' },
  ],
  optional: [
    { ...TOWER_LIGHT, maxCount: 5 },
    {
      qCode: 'QOBCE',
      text: 'OBST CRANE {joinedPosition} {elevation}FT ({height}FT AGL) FLAGGED AND LGTD',
      radiusNm: [1, 1],
      maxCount: 8,
    },
    { qCode: 'QMXLC', text: 'TWY {taxiway} BTN TWY {taxiway} AND TWY {taxiway} CLSD', maxCount: 9 },
    {
      qCode: 'QMXLC',
      text: 'TWY {taxiway} BTN RWY {runway} AND TWY {taxiway} CLSD',
      schedule: 'MON-FRI 0300-1000',
      maxCount: 4,
    },
    { qCode: 'QMXLT', text: 'TWY {taxiway} CLSD TO ACFT WINGSPAN MORE THAN 163FT', maxCount: 3 },
    { qCode: 'QLXAS', text: 'TWY {taxiway} CL LGT U/S', maxCount: 5 },
    { qCode: 'QMXXX', text: 'TWY {taxiway} HLDG PSN SIGN FOR RWY {runway} NOT LGTD', maxCount: 5 },
    { qCode: 'QMNHW', text: 'APRON TERMINAL {digit} RAMP WIP CONST ADJ GATE {stand}', maxCount: 4 },
    { qCode: 'QLPAS', text: 'RWY {runwayEnd} PAPI U/S', maxCount: 2 },
    { qCode: 'QLAAS', text: 'RWY {runwayEnd} ALS U/S' },
    { qCode: 'QFTAS', text: 'RWY {runwayEnd} RVRM U/S' },
    { qCode: 'QNMAS', text: 'NAV VOR/DME U/S' },
    { qCode: 'QFAHX', text: 'AD AP BIRD ACT INCREASED NORTH SIDE' },
    {
      qCode: 'QPICH',
      text: 'IAP {airportName}.\nRNAV (GPS) RWY {runwayEnd}, AMDT {digit}...\nLNAV MDA {elevation}/HAT {height} ALL CATS. TEMPORARY CRANE {digit}.{digit}NM FROM THE THRESHOLD.',
      timing: 'estimated',
      traffic: 'I',
      maxCount: 5,
    },
    {
      qCode: 'QPDCH',
      text: 'SID {airportName}.\n{waypoint} THREE DEPARTURE...\n{waypoint} TRANSITION NA EXC FOR ACFT WITH GPS.',
      timing: 'estimated',
      traffic: 'I',
      maxCount: 3,
    },
  ],
};

export const US_SMALL_AIRPORT_TEMPLATES: TemplateSet = {
  required: [],
  optional: [
    { ...TOWER_LIGHT, maxCount: 4 },
    { qCode: 'QMXLC', text: 'TWY {taxiway} CLSD', maxCount: 2 },
    { qCode: 'QMRLC', text: 'RWY {runway} CLSD', timing: 'future' },
    { qCode: 'QLPAS', text: 'RWY {runwayEnd} PAPI U/S' },
    { qCode: 'QLIAS', text: 'RWY {runwayEnd} RWY END ID LGT U/S' },
    { qCode: 'QLBAS', text: 'AD AP ABN U/S' },
    { qCode: 'QFUAU', text: 'AD AP 100LL FUEL NOT AVBL' },
    { qCode: 'QFMAS', text: 'SVC AUTOMATED WX BCST SYSTEM U/S', timing: 'estimated' },
  ],
};

export const US_CENTER_TEMPLATES: TemplateSet = {
  required: [
    {
      qCode: 'QRTCA',
      text: 'AIRSPACE {locality}..TEMPORARY FLIGHT RESTRICTIONS WI AN AREA DEFINED AS {radius}NM RADIUS OF {joinedPosition} {levelRange} FOR A PUBLIC EVENT. ONLY ACFT IN CTC WITH ATC AND ON A DISCRETE CODE MAY ENTER.',
      timing: 'today',
      radiusNm: [5, 12],
      levels: { lower: 0, upper: [50, 170] },
    },
  ],
  optional: [
    {
      qCode: 'QWULW',
      text: 'AIRSPACE UAS WI AN AREA DEFINED AS {radius}NM RADIUS OF {joinedPosition} {levelRange}',
      schedule: 'DLY SR-SS',
      radiusNm: [1, 3],
      levels: { lower: 0, upper: [2, 4] },
      maxCount: 16,
    },
    {
      qCode: 'QWPLW',
      text: 'AIRSPACE PJE WI AN AREA DEFINED AS {radius}NM RADIUS OF {joinedPosition} {levelRange}',
      radiusNm: [2, 5],
      levels: { lower: 0, upper: [100, 145] },
      maxCount: 7,
    },
    {
      qCode: 'QWBLW',
      text: 'AIRSPACE AEROBATIC ACFT WI AN AREA DEFINED AS {radius}NM RADIUS OF {joinedPosition} {levelRange}',
      timing: 'future',
      radiusNm: [2, 4],
      levels: { lower: 0, upper: [40, 70] },
      maxCount: 4,
    },
    {
      qCode: 'QWELW',
      text: 'AIRSPACE MIL ACT WI AN AREA DEFINED AS {domesticPolygon} {levelRange}',
      radiusNm: [12, 28],
      levels: { lower: 180, upper: [230, 290] },
      maxCount: 5,
    },
    { qCode: 'QCAAS', text: 'COM {locality} REMOTE COM OUTLET {radioFrequency} U/S', maxCount: 4 },
    { ...TOWER_LIGHT, maxCount: 8 },
  ],
};
