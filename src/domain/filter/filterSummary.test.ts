import { range } from 'es-toolkit';

import { addHoursToNow, buildBriefingItem, NOW } from '@tests/support/factories';

import { DEFAULT_FILTER } from './filter';
import { countByCategory, listClosureNames } from './filterSummary';

describe('countByCategory', () => {
  it('applies every criterion except the categories', () => {
    const items = [
      buildBriefingItem({ category: 'runway' }),
      buildBriefingItem({ category: 'navaid' }),
      buildBriefingItem({ category: 'navaid', effectiveStart: addHoursToNow(3) }),
    ];

    const counts = countByCategory(
      items,
      { ...DEFAULT_FILTER, categories: ['runway'], status: 'active' },
      NOW,
    );

    expect(counts).toEqual({ runway: 1, navaid: 1 });
  });
});

describe('listClosureNames', () => {
  it('names the unexpired closures, the aerodrome first', () => {
    const items = [
      buildBriefingItem({ summary: 'Taxiway A closed' }),
      buildBriefingItem({ summary: 'Runway 09 closed', closure: 'runway' }),
      buildBriefingItem({ summary: 'Runway 18 closed', closure: 'runway', effectiveEnd: addHoursToNow(-1) }),
      buildBriefingItem({ summary: 'Aerodrome closed', closure: 'aerodrome' }),
    ];

    expect(listClosureNames(items, NOW)).toEqual(['EGLL Aerodrome closed', 'EGLL Runway 09 closed']);
  });

  it('counts the closures after the first six', () => {
    const items = range(10).map((index) =>
      buildBriefingItem({ summary: `Runway ${index} closed`, closure: 'runway' }),
    );

    expect(listClosureNames(items, NOW).slice(6)).toEqual(['4 more closures']);
  });
});
