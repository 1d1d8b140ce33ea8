import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MS_PER_HOUR } from '@/domain/time/time';
import { saveRoute } from '@/services/routes/saveRoute';
import { buildRouteDraft } from '@tests/support/factories';
import { applyExternalChange, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testPorts';

async function renderPaywall(billingState = {}) {
  const context = await createTestContext({ isSubscribed: false });
  context.billing.setState(billingState);
  await renderApp(context);
  return context;
}

async function renderPastExpiry(hourCount, billingState) {
  const context = await createTestContext();
  const route = await saveRoute(context, { draft: buildRouteDraft({ name: 'Home' }) });
  context.clock.setNow(context.entitlementStore.getState().expiresAt + hourCount * MS_PER_HOUR);
  context.billing.setState(billingState);
  await renderApp(context);
  return { context, route };
}

it('check 12: an expired entitlement shows the paywall, and Restore unlocks the routes unchanged', async () => {
  await renderPastExpiry(1, { subscription: 'restorable' });
  expect(await screen.findByText('Your subscription has ended. Your routes are kept.')).toBeOnTheScreen();
  expect(screen.queryByText('Home')).not.toBeOnTheScreen();

  await pressControl('Restore purchases');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

describe('entitlement guard', () => {
  it('keeps the routes open 71 h past the expiry while the store is unreachable', async () => {
    await renderPastExpiry(71, { availability: 'unreachable' });

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });

  it('locks 73 h past the expiry while the store is unreachable', async () => {
    await renderPastExpiry(73, { availability: 'unreachable' });

    expect(await screen.findByText(/^Go online so that we can confirm/)).toBeOnTheScreen();
  });

  it('starts without waiting for the store', async () => {
    const context = await createTestContext();
    const entitlement = await context.billing.getEntitlement();
    let resolveQuery;
    context.billing.getEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));

    await renderApp(context);

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
    await applyExternalChange(() => resolveQuery(entitlement));
  });

  it('locks an open screen as soon as the store confirms a lapse', async () => {
    const context = await createTestContext();
    await renderApp(context);
    await pressControl('Bookmarks');

    await applyExternalChange(() => context.billing.setState({ subscription: 'none' }));

    expect(await screen.findByRole('button', { name: 'Buy 12 months' })).toBeOnTheScreen();
  });

  it('stays on the paywall after a tap on a notification', async () => {
    const { context, route } = await renderPastExpiry(100, { subscription: 'none' });

    await applyExternalChange(() => context.notifier.tapNotification({ type: 'route', routeId: route.id }));

    expect(await screen.findByRole('button', { name: 'Buy 12 months' })).toBeOnTheScreen();
    expect(screen.queryByText('Home', { includeHiddenElements: true })).toBeNull();
  });

  it('opens Settings from the paywall', async () => {
    await renderPaywall();

    await pressControl('Settings');

    expect(await screen.findByText('No active subscription')).toBeOnTheScreen();
  });
});

describe('paywall', () => {
  it('buys the selected plan', async () => {
    const context = await renderPaywall();

    await pressControl(/^2 months, /, 'radio');
    await pressControl('Buy 2 months');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
    expect(context.entitlementStore.getState().productId).toBe('clearway.subscription.2_months');
  });

  it('computes the saving from the store prices', async () => {
    await renderPaywall();

    expect(await screen.findByText('Save 28%')).toBeOnTheScreen();
  });

  it.each([
    ['pending', /waiting for approval/],
    ['cancelled', /Purchase cancelled/],
    ['failed', /didn't go through/],
  ])('explains a %s purchase', async (purchaseOutcome, expectedMessage) => {
    await renderPaywall({ purchaseOutcome });

    await pressControl('Buy 12 months');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('unlocks when a pending purchase is approved', async () => {
    const context = await renderPaywall({ purchaseOutcome: 'pending' });
    await pressControl('Buy 12 months');

    await applyExternalChange(() => context.billing.setState({ subscription: 'active' }));

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressControl('Restore purchases');

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('loads the plans on a retry after the store was unreachable', async () => {
    const context = await renderPaywall({ availability: 'unreachable' });
    await screen.findByText("Can't reach the store");
    context.billing.setState({ availability: 'available' });

    await pressControl('Try again');

    const [{ displayPrice }] = await context.billing.getPlans();
    expect(await screen.findByText(displayPrice)).toBeOnTheScreen();
  });

  it('opens the configured terms', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderPaywall();

    await pressControl('Terms', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/terms');
  });
});
