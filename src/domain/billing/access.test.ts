import { addHoursToNow, NOW } from '@tests/support/factories';

import { hasAccess } from './access';

function buildEntitlement(overrides) {
  return {
    active: true,
    productId: 'plan',
    expiresAt: NOW,
    checkedAt: addHoursToNow(-5),
    wasEverActive: true,
    ...overrides,
  };
}

it('holds for 72 h past the expiry', () => {
  expect(hasAccess(buildEntitlement({}), addHoursToNow(72) - 1)).toBe(true);
});

it('ends 72 h past the expiry', () => {
  expect(hasAccess(buildEntitlement({}), addHoursToNow(72))).toBe(false);
});

it('ends at once after a confirmed lapse', () => {
  expect(hasAccess(buildEntitlement({ active: false, expiresAt: addHoursToNow(100) }), NOW)).toBe(false);
});

it('holds without a known expiry', () => {
  expect(hasAccess(buildEntitlement({ expiresAt: null }), addHoursToNow(5000))).toBe(true);
});

it('holds while the store confirms an entitlement past its expiry', () => {
  expect(hasAccess(buildEntitlement({ expiresAt: addHoursToNow(-200), checkedAt: NOW }), NOW)).toBe(true);
});
