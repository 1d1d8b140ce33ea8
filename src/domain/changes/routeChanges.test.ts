import { buildBriefingItem, buildNotam, NOW } from '@tests/support/factories';

import { describeRouteChanges, findRouteChanges } from './routeChanges';

const SUCCESSOR_FIELDS = {
  notamId: 'A0200/27',
  messageType: 'replacement',
  referencedNotamId: 'A0100/27',
} as const;
const UNCHANGED = buildBriefingItem({ notamId: 'A0001/27' });
const ADDED = buildBriefingItem({ notamId: 'A0300/27' }, { isNew: true });
const SUCCESSOR = buildBriefingItem(SUCCESSOR_FIELDS, { isNew: true });
const REPLACED = buildBriefingItem({
  notamId: 'A0100/27',
  withdrawal: { reason: 'replaced', byNotamId: 'A0200/27', withdrawnAt: NOW },
});
const CANCELLED = buildBriefingItem({
  withdrawal: { reason: 'cancelled', byNotamId: null, withdrawnAt: NOW },
});

describe('findRouteChanges', () => {
  it('lists each change under one kind', () => {
    const briefing = { items: [UNCHANGED, ADDED, SUCCESSOR], withdrawnItems: [REPLACED, CANCELLED] };

    expect(findRouteChanges(briefing, NOW)).toEqual({
      new: [{ item: ADDED }],
      replaced: [{ item: SUCCESSOR, previous: REPLACED.notam }],
      cancelled: [{ item: CANCELLED }],
    });
  });

  it('does not pair equal numbers of different issuers', () => {
    const foreignItem = buildBriefingItem({ ...SUCCESSOR_FIELDS, issuer: 'LSSNYNYX' }, { isNew: true });

    expect(findRouteChanges({ items: [foreignItem], withdrawnItems: [REPLACED] }, NOW)).toEqual({
      new: [{ item: foreignItem }],
      replaced: [{ item: REPLACED }],
      cancelled: [],
    });
  });

  it('finds a successor that is listed under another location', () => {
    const item = buildBriefingItem(
      { ...SUCCESSOR_FIELDS, location: 'EGKK' },
      { copies: [buildNotam(SUCCESSOR_FIELDS)] },
    );

    expect(findRouteChanges({ items: [item], withdrawnItems: [REPLACED] }, NOW).replaced).toEqual([
      { item, previous: REPLACED.notam },
    ]);
  });
});

describe('describeRouteChanges', () => {
  it('counts the kinds that occur', () => {
    expect(
      describeRouteChanges({ new: [{ item: ADDED }], replaced: [], cancelled: [{ item: CANCELLED }] }),
    ).toBe('1 new · 1 cancelled');
  });

  it('returns null without changes', () => {
    expect(describeRouteChanges({ new: [], replaced: [], cancelled: [] })).toBeNull();
  });
});
