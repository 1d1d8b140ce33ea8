import { INACTIVE_ENTITLEMENT } from '@/domain/billing/billing';
import { createTestContext } from '@tests/support/testPorts';

import { buyPlan, checkEntitlement } from './entitlement';

afterEach(() => jest.useRealTimers());

it('keeps the stored entitlement when the store does not answer in 20 s', async () => {
  const context = await createTestContext();
  context.billing.setState({ subscription: 'none', availability: 'unresponsive' });
  jest.useFakeTimers();

  const [check] = await Promise.allSettled([
    checkEntitlement(context),
    jest.advanceTimersByTimeAsync(20_000),
  ]);

  expect(check.status).toBe('rejected');
  expect(context.entitlementStore.getState().active).toBe(true);
});

it('ignores an inactive answer that predates a purchase', async () => {
  const context = await createTestContext({ isSubscribed: false });
  let resolveQuery;
  context.billing.getEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));
  const check = checkEntitlement(context);
  await buyPlan(context, 'clearway.subscription.2_months');

  resolveQuery(INACTIVE_ENTITLEMENT);
  await check;

  expect(context.entitlementStore.getState().active).toBe(true);
});
