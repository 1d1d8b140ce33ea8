import { noop } from 'es-toolkit';

import { hasAccess } from '@/domain/billing/access';
import { syncAlerts } from '@/services/alerts/syncAlerts';
import { checkEntitlement } from '@/services/billing/entitlement';
import type { ServiceContext } from '@/services/serviceContext';
import { getFetchStates } from '@/storage/locationRepository';

import { postRouteNotifications } from './postRouteNotifications';
import { refreshCodes } from './refreshCodes';
import { getUsedCodes } from './usedCodes';

/** Holds `started` from the start of a run until its end, so the next run can detect an interruption. */
const RUN_STATE_KEY = 'backgroundRunState';

/** A subscription can renew or lapse while the app stays closed, so a passed expiry is checked first. */
async function confirmAccess(context: ServiceContext): Promise<boolean> {
  const { entitlementStore, clock } = context;
  const { active, expiresAt } = entitlementStore.getState();
  if (active && expiresAt !== null && expiresAt <= clock.getNow())
    await checkEntitlement(context).catch(noop);
  return hasAccess(entitlementStore.getState(), clock.getNow());
}

function loadCodesStalestFirst({ database, clock }: ServiceContext): Promise<string[]> {
  return database.read(async (orm) => {
    const statesByCode = await getFetchStates(orm);
    const getFetchTime = (code: string): number => statesByCode.get(code)?.fetchedAt ?? 0;
    const codes = await getUsedCodes(orm, clock.getNow());
    return codes.sort((first, second) => getFetchTime(first) - getFetchTime(second));
  });
}

/** The background task. The system can stop it at any point, and each finished step is kept. */
export async function runBackgroundRefresh(context: ServiceContext): Promise<void> {
  const { settingsStore, keyValueStorage, clock } = context;
  if (!settingsStore.getState().backgroundRefresh || !(await confirmAccess(context))) return;

  await settingsStore.saveChanges({ lastBackgroundRunAt: clock.getNow() });
  // This run can be stopped as early as the last one, so what that one stored is announced before any fetch.
  if ((await keyValueStorage.getItem(RUN_STATE_KEY)) === 'started') {
    await Promise.allSettled([postRouteNotifications(context), syncAlerts(context)]);
  }

  await keyValueStorage.setItem(RUN_STATE_KEY, 'started');
  try {
    await refreshCodes(context, await loadCodesStalestFirst(context));
  } finally {
    await postRouteNotifications(context);
  }
  await keyValueStorage.setItem(RUN_STATE_KEY, 'finished');
}
