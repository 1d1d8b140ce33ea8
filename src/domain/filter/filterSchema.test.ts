import { addHoursToNow } from '@tests/support/factories';

import { DEFAULT_FILTER } from './filter';
import { filterSchema } from './filterSchema';

describe('filterSchema', () => {
  it('trims the search text', () => {
    expect(filterSchema.parse({ ...DEFAULT_FILTER, text: ' ils ' }).text).toBe('ils');
  });

  it('rejects a custom window that ends before it starts', () => {
    const filter = { ...DEFAULT_FILTER, windowStartAt: addHoursToNow(2), windowEndAt: addHoursToNow(1) };

    expect(filterSchema.safeParse(filter).error?.issues).toMatchObject([
      { path: ['windowEndAt'], message: 'The end must be after the start' },
    ]);
  });
});
