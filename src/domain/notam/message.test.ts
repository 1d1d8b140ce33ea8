import { decodeDomesticText, decodeIcaoMessage, decodeRecord, decodeText } from '@tests/support/decodeRecord';

const LEADING_ITEMS =
  'A0101/27 NOTAMN\nQ) EGTT/QMXLC/IV/M/A/000/999/5130N00030W005\nA) EGLL B) 2703010900 C) PERM\n';

describe('text', () => {
  it.each([
    ['tags', '<pre>TWY A <b>CLSD</b><BR>DUE WIP</pre>', 'TWY A CLSD\nDUE WIP'],
    ['entities', 'ST MARY&apos;S &amp; TRESCO', "ST MARY'S & TRESCO"],
    ['carriage returns', 'TWY A \r CLSD\r\nDUE WIP\r', 'TWY A\nCLSD\nDUE WIP'],
    ['the end of an envelope', 'TWY A CLSD.)\nNNNN', 'TWY A CLSD.'],
  ])('removes %s', (_description, text, expected) => {
    expect(decodeText(text).text).toBe(expected);
  });

  it.each(['NO DEP WHEN VIS <600M OR WIND >30KT', 'TWY A CLSD (NORTH PART)', 'R&D APRON CLSD'])(
    'keeps %p whole',
    (text) => {
      expect(decodeText(text).text).toBe(text);
    },
  );

  it('keeps a text of 6,000 characters whole', () => {
    const text = 'STAND 1 CLSD. '.repeat(430).trim();

    expect(decodeIcaoMessage(`${LEADING_ITEMS}E) ${text}`).text).toBe(text);
  });

  it('shows the whole message when there is no body', () => {
    expect(decodeRecord({ text: '', icaoMessage: LEADING_ITEMS }).text).toBe(LEADING_ITEMS.trim());
  });

  it('says that the text is missing when there is no message either', () => {
    expect(decodeText('')).toMatchObject({ summary: 'Text missing from the source', severity: 'caution' });
  });
});

describe('ICAO items', () => {
  it('reads a message on one line, in an envelope, without spaces after its tags', () => {
    const notam = decodeIcaoMessage(
      'ORIGINAL NOTAM (A0101/27 NOTAMN Q)EGTT/QWPLW/IV/M/W/000/050/5130N00030W002 A)EGTT B)2703010900 C)2703021700 D)0900-1700 E)PJE F)SFC G)5000FT AMSL)',
    );

    expect(notam).toMatchObject({
      notamId: 'A0101/27',
      qCode: 'QWPLW',
      effectiveStart: Date.parse('2027-03-01T09:00Z'),
      schedule: '0900-1700',
      text: 'PJE',
      upperLimit: { label: '5,000 ft AMSL' },
    });
  });

  it('does not take a bracketed taxiway Q for a Q-line', () => {
    const text = 'TWY B(BTN P AND Q) C(NORTH OF Q) CLSD';

    expect(decodeIcaoMessage(`${LEADING_ITEMS}E) ${text}`)).toMatchObject({ text, qCode: 'QMXLC' });
  });

  it('does not take a lettered list for items', () => {
    const text = 'TAXI RULES: A) KEEP LEFT B) MAX 10KT C) FOLLOW MARSHALLER D) NO TURNS';

    expect(decodeIcaoMessage(`${LEADING_ITEMS}E) ${text}`)).toMatchObject({
      text,
      isPermanent: true,
      schedule: null,
    });
  });

  it('shows a SNOWTAM whole under its own number', () => {
    const icaoMessage = 'SWEG0012 EGLL 03010900\n(SNOWTAM 0012\nA)EGLL B)03010900\nC)09L H)3/3/3)';

    expect(decodeRecord({ number: 'OTHER:SWEG0012/27', text: 'C)09L H)3/3/3)', icaoMessage })).toMatchObject({
      notamId: 'SWEG0012/27',
      text: icaoMessage,
      summary: 'Runway condition report',
    });
  });
});

describe('replacements and cancellations', () => {
  it('reads the target of a NOTAMR', () => {
    expect(decodeIcaoMessage('A0102/27 NOTAMR A0101/27 A) EGLL E) TWY A CLSD')).toMatchObject({
      messageType: 'replacement',
      referencedNotamId: 'A0101/27',
    });
  });

  it('reads a NOTAMC for several locations that has no item C', () => {
    expect(decodeIcaoMessage('B0210/27 NOTAMC B0190/27 A) EGTT EGPX B) 2703010900')).toMatchObject({
      messageType: 'cancellation',
      referencedNotamId: 'B0190/27',
      hasUnreadableStart: false,
    });
  });

  it('finds no closure in a NOTAMC that repeats one', () => {
    expect(decodeText('A0101/27 NOTAMC A0099/27 RWY 09L/27R CLSD CANCELED', 'QMRLC')).toMatchObject({
      messageType: 'cancellation',
      summary: 'Cancels A0099/27',
      closure: null,
      closedRunways: [],
    });
  });

  it('does not take a quoted header for its own', () => {
    expect(decodeText('A0090/27 NOTAMC A0080/27 WAS SENT IN ERROR. RWY 09L/27R CLSD')).toMatchObject({
      messageType: 'new',
      referencedNotamId: null,
      closure: 'runway',
    });
  });

  it('marks a record with a past cancellation date as cancelled', () => {
    expect(decodeRecord({ cancellationDate: '2027-03-01T08:00:00Z' }).withdrawal).toEqual({
      reason: 'cancelled',
      withdrawnAt: Date.parse('2027-03-01T08:00Z'),
      byNotamId: null,
    });
  });

  it('keeps a record with a future cancellation date in force', () => {
    expect(decodeRecord({ cancellationDate: '2027-03-02T08:00:00Z' }).withdrawal).toBeNull();
  });
});

describe('domestic format', () => {
  it('takes the body from between the header and the validity', () => {
    expect(decodeDomesticText('TWY A CLSD')).toMatchObject({
      format: 'domestic',
      text: 'TWY A CLSD',
      rawText: '!BOS 03/014 BED TWY A CLSD 2702280900-2703110900',
    });
  });

  it('restores the hours that the text field lacks', () => {
    expect(decodeDomesticText('TWY A CLSD MON TUE 0300-0900', { text: 'TWY A CLSD MON' }).schedule).toBe(
      'MON TUE 0300-0900',
    );
  });

  it('does not take the header of its international copy for its own', () => {
    expect(
      decodeDomesticText('TWY A CLSD', { icaoMessage: 'A0102/27 NOTAMR A0101/27 A) KBED E) TWY A CLSD' }),
    ).toMatchObject({ format: 'domestic', notamId: '03/014', referencedNotamId: null });
  });

  it('ignores the NOTAMR of a generated translation', () => {
    expect(
      decodeDomesticText('TWY A CLSD', { icaoMessage: '03/014 NOTAMR A) KBED E) TWY A CLSD' }).messageType,
    ).toBe('new');
  });
});

describe('malformed record', () => {
  it('keeps its text and says that it is not decoded', () => {
    expect(decodeRecord({ text: 'TWY A CLSD', isMalformed: true })).toMatchObject({
      text: 'TWY A CLSD',
      isDecoded: false,
      summary: 'Not decoded: read the text',
    });
  });

  it('still reports a closure in its text', () => {
    expect(decodeRecord({ text: 'AD CLSD', isMalformed: true })).toMatchObject({
      closure: 'aerodrome',
      severity: 'critical',
    });
  });
});

it.each(['F) SFC\rG) FL120\rEND PART 1', 'F) SFC \r\n G) FL120', 'F) \tSFC G)\tFL120'])(
  'reads the items of %j',
  (items) => {
    expect(decodeIcaoMessage(`${LEADING_ITEMS}E) PJE ${items}`)).toMatchObject({
      lowerLimit: { label: 'SFC' },
      upperLimit: { label: 'FL120' },
    });
  },
);
