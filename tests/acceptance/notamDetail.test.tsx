import { screen, waitFor } from '@testing-library/react-native';

import type { NotamRecord } from '@/domain/notam/notamRecord';
import { buildNotamRecord } from '@tests/support/factories';
import { getRowName, openHomeRoute, renderOpenRoute } from '@tests/support/notamScreens';
import { buildSuccessorRecord, createLoadedRoute, RUNWAY_RECORD } from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl, renderApp, setSwitch } from '@tests/support/renderApp';

const AIRPORT_RECORD = buildNotamRecord({ location: 'LSZH', number: 'A0001/27' });
const FIR_RECORD = buildNotamRecord({ location: 'LSAS', number: 'W0002/27', text: 'DANGER AREA ACT' });

async function openDetail(record: NotamRecord): Promise<void> {
  await pressControl(getRowName(record));
  await screen.findByRole('heading', { name: record.number });
}

describe('with local time on', () => {
  beforeEach(async () => {
    const { context } = await createLoadedRoute([AIRPORT_RECORD, FIR_RECORD], ['LSZH']);
    await renderApp(context);
    await pressControl('Settings');
    await setSwitch('Local time', true);
    await pressControl('Back');
    await openHomeRoute();
  });

  it('check 6: shows an airport NOTAM in local time and UTC', async () => {
    await openDetail(AIRPORT_RECORD);

    expect(screen.getByText('28 Feb 2027 09:00Z')).toBeOnTheScreen();
    expect(screen.getByText('28 Feb 10:00 local (UTC+1)')).toBeOnTheScreen();
  });

  it('check 6: shows a FIR NOTAM in UTC only', async () => {
    await openDetail(FIR_RECORD);

    expect(screen.getByText('28 Feb 2027 09:00Z')).toBeOnTheScreen();
    expect(screen.queryByText(/\d local/)).toBeNull();
  });

  it('labels the local times on an airport card', async () => {
    expect(await screen.findByText('28 Feb 10:00 local – 11 Mar 10:00 local')).toBeOnTheScreen();
  });
});

describe('NOTAM detail', () => {
  it('check 11: opens the share sheet with the ID, location, times and text', async () => {
    const { context } = await renderOpenRoute([RUNWAY_RECORD]);
    const shareText = jest.spyOn(context.shareSheet, 'shareText');
    await openDetail(RUNWAY_RECORD);

    await pressControl('Share');

    await waitFor(() => expect(shareText).toHaveBeenCalledTimes(1));
    const [[{ message }]] = shareText.mock.calls;
    expect(message).toContain('EGLL A0102/27');
    expect(message).toContain('28 Feb 2027 09:00Z – 11 Mar 2027 09:00Z');
    expect(message).toContain('RWY 09L/27R CLSD');
  });

  it('reports a share sheet that fails to open', async () => {
    const { context } = await renderOpenRoute([RUNWAY_RECORD]);
    jest.spyOn(context.shareSheet, 'shareText').mockRejectedValue(new Error('No activity found'));
    await openDetail(RUNWAY_RECORD);

    await pressControl('Share');

    expect(await screen.findByText("Couldn't share the NOTAM. Try again.")).toBeOnTheScreen();
  });

  it('expands contractions under Plain language', async () => {
    const record = buildNotamRecord({ text: 'FUEL NOT AVBL' });
    await renderOpenRoute([record]);
    await openDetail(record);

    await pressControl('Plain language', 'radio');

    expect(screen.getByText('not available')).toBeOnTheScreen();
  });

  it('gives the active periods of the pressed day', async () => {
    const record = buildNotamRecord({ schedule: 'MON 0800-1000, WED 1300-1500' });
    await renderOpenRoute([record]);
    await openDetail(record);

    await pressControl(/^Wed 3 Mar/, 'radio');

    expect(screen.getByText('Wed 3 Mar · 13:00–15:00Z')).toBeOnTheScreen();
  });

  it('opens the alert form with the location filled in', async () => {
    await renderOpenRoute([RUNWAY_RECORD]);
    await openDetail(RUNWAY_RECORD);

    await pressControl('Alert for EGLL');

    await screen.findByRole('heading', { name: 'New alert' });
    expect(await screen.findByRole('button', { name: /EGLL.*Heathrow/ })).toBeOnTheScreen();
  });

  it('links a replacement to the NOTAM that it replaces', async () => {
    const successor = buildSuccessorRecord(RUNWAY_RECORD, 'R', 'A0200/27');
    const { refreshWith } = await renderOpenRoute([RUNWAY_RECORD]);
    await applyExternalChange(() => refreshWith([successor]));
    await openDetail(successor);

    await openDetail(RUNWAY_RECORD);

    expect(screen.getByText('Replaced by A0200/27.')).toBeOnTheScreen();
  });
});
