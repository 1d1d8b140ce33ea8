import type { NotamTemplate, TemplateSet } from './template';

const CRANE: NotamTemplate = {
  qCode: 'QOBCE',
  text: 'TOWER CRANE ERECTED PSN {position}, HGT {height}FT AGL, ELEV {elevation}FT AMSL. MARKED AND LGTD.',
  radiusNm: [1, 1],
};

const INSTRUMENT_AIRPORT_TEMPLATES: NotamTemplate[] = [
  { ...CRANE, maxCount: 3 },
  {
    qCode: 'QOBCE',
    text: 'MOBILE CRANE OPR PSN {position}, MAX HGT {height}FT AGL. JIB LOWERED ON ATC REQ.',
    schedule: 'MON-FRI 0630-1700',
    radiusNm: [1, 1],
    maxCount: 3,
  },
  {
    qCode: 'QOLAS',
    text: 'OBST LGT ON MAST PSN {position} U/S. HGT {height}FT AGL.',
    radiusNm: [1, 1],
    maxCount: 2,
  },
  { qCode: 'QMXLC', text: 'TWY {taxiway} CLSD FOR PAVEMENT REPAIR.', maxCount: 4 },
  { qCode: 'QMXLT', text: 'TWY {taxiway} LTD TO ACFT WITH WINGSPAN UP TO 36M.', maxCount: 2 },
  { qCode: 'QLXAS', text: 'TWY {taxiway} CL LGT U/S. FOLLOW-ME AVBL O/R.', maxCount: 2 },
  { qCode: 'QMPLC', text: 'ACFT STAND {stand} CLSD DUE TO DRAINAGE WORKS.', maxCount: 4 },
  { qCode: 'QLPAS', text: 'PAPI RWY {runwayEnd} U/S.' },
  { qCode: 'QLAAS', text: 'APCH LGT RWY {runwayEnd} U/S. CHECK LANDING MINIMA.' },
  { qCode: 'QNDAS', text: 'DME {navaid} CH{stand}X U/S DUE TO MAINT.' },
  {
    qCode: 'QNVCT',
    text: 'VOR {navaid} {navFrequency}MHZ ON TEST, DO NOT USE.',
    schedule: 'TUE THU 0800-1400',
  },
  { qCode: 'QSACF', text: 'ATIS FREQ CHANGED TO {radioFrequency}MHZ.' },
  {
    qCode: 'QFAHX',
    text: 'INCREASED BIRD ACTIVITY IN VCY OF AD, MAINLY GULLS AND GEESE UP TO 1500FT AGL.',
    schedule: 'DAILY SR-SS',
  },
  {
    qCode: 'QPICH',
    text: 'RNP APCH RWY {runwayEnd}: LNAV OCA RAISED TO {elevation}FT FOR ALL ACFT CAT DUE TO TEMPO OBST.',
    traffic: 'I',
    maxCount: 2,
  },
  { qCode: 'QFWAS', text: 'WDI RWY {runwayEnd} NOT LGTD.' },
  { qCode: 'QFULT', text: 'JET A1 AVBL BY BOWSER ONLY. EXP DLA OF UP TO 30 MIN FOR REFUELLING.' },
  {
    qCode: 'QMRHW',
    text: 'GRASS CUTTING IN PROGRESS ALONG RWY {runway} STRIP. MOWERS VACATE ON TWR REQ.',
    schedule: 'MON-FRI 0700-1500',
  },
];

export const LARGE_AIRPORT_TEMPLATES: TemplateSet = {
  required: [
    {
      qCode: 'QMRLC',
      text: 'RWY {lastRunway} CLSD FOR RUBBER REMOVAL AND LGT MAINT. TIMES MAY VARY, MONITOR ATIS.',
      timing: 'inForce',
      schedule: 'SUN-THU 2230-0430',
    },
    {
      qCode: 'QMXLC',
      text: 'TWY {taxiway} CLSD DUE TO WIP. BARRIERS AND RED LGT IN PLACE.',
      timing: 'inForce',
    },
    {
      qCode: 'QICAS',
      text: 'ILS RWY {runwayEnd} U/S DUE TO ANTENNA REPLACEMENT. EXP RNP APCH.',
      timing: 'soon',
      traffic: 'I',
    },
    { ...CRANE, timing: 'estimated' },
    { qCode: 'QMRLC', text: 'RWY {firstRunway} CLSD FOR FRICTION TESTING.', timing: 'soon' },
    {
      qCode: 'QMNCH',
      text: 'APN {digit} PUSHBACK PROC CHANGED: ALL ACFT FACE WEST UNLESS OTHERWISE INSTRUCTED. AMEND AIP AD 2.20.',
      timing: 'permanent',
    },
    { qCode: 'QMXLC', text: 'TWY {taxiway} CLSD FOR LINE PAINTING.', timing: 'ended' },
  ],
  optional: [
    ...INSTRUMENT_AIRPORT_TEMPLATES,
    { qCode: 'QFALC', text: 'AD CLSD FOR POWER SUPPLY WORKS. NOT AVBL AS ALTN.', timing: 'tonight' },
    {
      qCode: 'QMXLC',
      text: 'TWY {taxiway} CLSD BTN TWY {taxiway} AND RWY {runway}.',
      schedule: 'DAILY 2300-0500',
      maxCount: 4,
    },
    {
      qCode: 'QMDCH',
      text: 'RWY {runwayEnd} DECLARED DIST CHANGED DUE TO WIP:\nTORA 2480M\nTODA 2540M\nASDA 2480M\nLDA 2310M',
    },
    {
      qCode: 'QMOAS',
      text: 'STOP BAR ON TWY {taxiway} U/S. HOLDING POINT NOT AVBL DURING LVP.',
      maxCount: 3,
    },
    { qCode: 'QLCAS', text: 'RWY {runway} CL LGT U/S.' },
    { qCode: 'QIGAS', text: 'ILS GP RWY {runwayEnd} U/S. LOC APCH AVBL.', traffic: 'I' },
    { qCode: 'QFDAS', text: 'DOCKING GUIDANCE AT STAND {stand} U/S. WAIT FOR MARSHALLER.', maxCount: 4 },
    {
      qCode: 'QPDCH',
      text: 'SID {waypoint} {digit}A RWY {runwayEnd}: MNM CLIMB GRADIENT 5.2 PERCENT UNTIL PASSING 3000FT AGL. ADVISE ATC BEFORE START-UP IF UNABLE.',
      traffic: 'I',
      maxCount: 4,
    },
    {
      qCode: 'QPAAU',
      text: 'STAR {waypoint} {digit}B NOT AVBL. EXP RADAR VECTORS.',
      traffic: 'I',
      maxCount: 3,
    },
    {
      qCode: 'QFFCG',
      text: 'RFFS DOWNGRADED TO CAT 8. CAT 9 AVBL WITH 2 HR PN.',
      schedule: 'DAILY 2300-0430',
    },
    { qCode: 'QCMAS', text: 'SFC MOVEMENT RADAR U/S. EXP TAXI DLA IN LOW VIS.' },
    {
      qCode: 'QFATT',
      text: 'TRIGGER NOTAM - AIP SUP {stand}: APN EXTENSION IN THREE PHASES.\nPHASE 1: STANDS {stand} AND {stand} WITHDRAWN, TEMPO TAXI ROUTE VIA TWY {taxiway}.\nPHASE 2: DE-ICING PAD MOVED TO TWY {taxiway}. USE MNM THRUST ABEAM THE WORK AREA.\nPHASE 3: NEW MARKINGS AND SIGNS. CODE F ACFT REQUIRE FOLLOW-ME.\nTHE START OF EACH PHASE WILL BE ANNOUNCED BY NOTAM.',
    },
  ],
};

export const MEDIUM_AIRPORT_TEMPLATES: TemplateSet = {
  required: [
    { qCode: 'QFAAH', text: 'AD OPR HR MON-FRI 0700-1900, SAT SUN 0830-1700. OTHER TIMES PPR 24 HR.' },
  ],
  optional: [
    ...INSTRUMENT_AIRPORT_TEMPLATES,
    { qCode: 'QMRLC', text: 'RWY {runway} CLSD FOR RESURFACING.' },
    {
      qCode: 'QSTAH',
      text: 'TWR NOT MANNED. BCST INTENTIONS ON {radioFrequency}MHZ.',
      schedule: 'SAT SUN 1200-1330',
    },
    { qCode: 'QFUAU', text: 'AVGAS 100LL NOT AVBL.' },
  ],
};

export const SMALL_AIRPORT_TEMPLATES: TemplateSet = {
  required: [],
  optional: [
    CRANE,
    { qCode: 'QMRLC', text: 'RWY {runway} CLSD DUE TO SOFT GROUND.' },
    { qCode: 'QFALC', text: 'AD CLSD EXC FOR HOME BASED ACFT.', timing: 'future' },
    { qCode: 'QFUAU', text: 'AVGAS 100LL NOT AVBL.' },
    { qCode: 'QFAAP', text: 'AD STRICTLY PPR DUE TO HANGAR CONSTRUCTION.' },
    { qCode: 'QFWAS', text: 'WDI AT THE SIGNAL SQUARE U/S.' },
    { qCode: 'QCACF', text: 'A/G FREQ CHANGED TO {radioFrequency}MHZ.', timing: 'permanent' },
    { qCode: 'QFAHX', text: 'LARGE FLOCKS OF BIRDS ON FIELDS NORTH OF AD.' },
    {
      qCode: 'QFAXX',
      text: 'GLIDER WINCH LAUNCHING UP TO 2000FT AGL. NO OVERHEAD JOINS.',
      schedule: 'SAT SUN SR-SS',
      traffic: 'V',
    },
  ],
};
