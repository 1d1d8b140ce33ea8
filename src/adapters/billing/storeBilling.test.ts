import { createSwitchableNetwork } from '@dev/fakes/switchableNetwork';

import { createStoreBilling } from './storeBilling';

const YEARLY_ID = 'clearway.subscription.12_months';
const TWO_MONTH_ID = 'clearway.subscription.2_months';
const YEARLY_PRODUCT = { productId: YEARLY_ID, displayPrice: '29,99 €', price: 29.99, currencyCode: 'EUR' };

function setUpBilling(purchases = []) {
  const nativeModule = {
    getProducts: jest.fn().mockResolvedValue([YEARLY_PRODUCT]),
    purchaseProduct: jest.fn().mockResolvedValue('purchased'),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    getUnfinishedTransactionIds: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  const network = createSwitchableNetwork();
  return { nativeModule, network, billing: createStoreBilling(nativeModule, network, 'appStore') };
}

function buildPurchase(overrides = {}) {
  return { productId: YEARLY_ID, isPending: false, ...overrides };
}

describe('getPlans', () => {
  it('adds the month count to the store price', async () => {
    expect(await setUpBilling().billing.getPlans()).toEqual([{ ...YEARLY_PRODUCT, monthCount: 12 }]);
  });

  it('rejects when the store knows none of the products', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow(YEARLY_ID);
  });
});

describe('getEntitlement', () => {
  it('selects the purchase that expires last', async () => {
    const { billing } = setUpBilling([
      buildPurchase({ productId: TWO_MONTH_ID, expiresAt: 1000 }),
      buildPurchase({ expiresAt: 2000 }),
    ]);

    expect(await billing.getEntitlement()).toEqual({ active: true, productId: YEARLY_ID, expiresAt: 2000 });
  });

  it('has no expiry for a Google Play purchase', async () => {
    expect(await setUpBilling([buildPurchase()]).billing.getEntitlement()).toMatchObject({
      active: true,
      expiresAt: null,
    });
  });

  it.each([
    ['a pending payment', { isPending: true }],
    ['another product', { productId: 'other' }],
  ])('is inactive for %s', async (_, overrides) => {
    expect((await setUpBilling([buildPurchase(overrides)]).billing.getEntitlement()).active).toBe(false);
  });

  it('accepts a cached purchase offline', async () => {
    const { billing, network } = setUpBilling([buildPurchase()]);
    network.setAirplaneMode(true);

    expect((await billing.getEntitlement()).active).toBe(true);
  });

  it('rejects an empty cache offline instead of reporting a lapse', async () => {
    const { billing, network } = setUpBilling();
    network.setAirplaneMode(true);

    await expect(billing.getEntitlement()).rejects.toThrow('no connection');
  });

  it('rejects an empty cache when the device is online but the store is unreachable', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getProducts.mockRejectedValue(new Error('networkError'));

    await expect(billing.getEntitlement()).rejects.toThrow('networkError');
  });

  it('finishes every transaction that completed outside the app', async () => {
    const { billing, nativeModule } = setUpBilling([buildPurchase()]);
    nativeModule.getUnfinishedTransactionIds.mockResolvedValue(['7', '8']);

    await billing.getEntitlement();

    expect(nativeModule.finishTransaction.mock.calls).toEqual([['7'], ['8']]);
  });

  it('stays active when finishing a transaction fails', async () => {
    const { billing, nativeModule } = setUpBilling([buildPurchase()]);
    nativeModule.getUnfinishedTransactionIds.mockResolvedValue(['7']);
    nativeModule.finishTransaction.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));

    expect((await billing.getEntitlement()).active).toBe(true);
  });
});

describe('buy', () => {
  it('returns the new entitlement', async () => {
    const result = await setUpBilling([buildPurchase()]).billing.buy(YEARLY_ID);

    expect(result).toMatchObject({
      status: 'purchased',
      entitlement: { active: true, productId: YEARLY_ID },
    });
  });

  it('finishes the transaction', async () => {
    const { billing, nativeModule } = setUpBilling([buildPurchase()]);
    nativeModule.getUnfinishedTransactionIds.mockResolvedValue(['7']);

    await billing.buy(YEARLY_ID);

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('7');
  });

  it.each(['cancelled', 'pending'])('returns the native status %s', async (status) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchaseProduct.mockResolvedValue(status);

    expect(await billing.buy(YEARLY_ID)).toEqual({ status });
  });

  it('returns pending for a Google Play purchase that is not paid yet', async () => {
    const { billing } = setUpBilling([buildPurchase({ isPending: true })]);

    expect(await billing.buy(YEARLY_ID)).toEqual({ status: 'pending' });
  });

  it('rejects a purchase that the store does not list afterwards', async () => {
    await expect(setUpBilling().billing.buy(YEARLY_ID)).rejects.toThrow('no verified purchase');
  });
});

it('reads the purchases after the sync when restoring', async () => {
  const { billing, nativeModule } = setUpBilling();
  nativeModule.syncPurchases.mockImplementation(
    async () => void nativeModule.getPurchases.mockResolvedValue([buildPurchase()]),
  );

  expect((await billing.restore()).active).toBe(true);
});

it('removes the native subscription with the transaction listener', () => {
  const { billing, nativeModule } = setUpBilling();

  billing.addTransactionListener(jest.fn())();

  expect(nativeModule.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
