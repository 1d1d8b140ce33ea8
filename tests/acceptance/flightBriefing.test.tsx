import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FlightDetails } from '@/domain/flight/flight';
import { MAX_SHARED_TEXT_LENGTH } from '@/domain/share/briefingText';
import { MS_PER_HOUR } from '@/domain/time/time';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { saveFlightDetails } from '@/services/routes/routeActions';
import { saveRoute } from '@/services/routes/saveRoute';
import { buildFlight, buildFlightPath, buildNotamRecord, buildRouteDraft } from '@tests/support/factories';
import { chooseMenuAction, getRowName, renderOpenRoute } from '@tests/support/notamScreens';
import { applyExternalChange, pressControl, renderApp, setSwitch } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testPorts';

const FLIGHT = buildFlight();

async function openRoute({ flight = null as FlightDetails | null, text = 'LVP WHEN VIS <800M' } = {}) {
  const records = [
    buildNotamRecord({ location: 'EGKA', text }),
    buildNotamRecord({ location: 'EGKA', number: 'A0102/27', startHours: 48 }),
  ];
  const context = await createTestContext({ records });
  const geometry = buildFlightPath({ departureIcao: 'EGKA', arrivalIcao: 'EGBJ', corridorNm: 10 });
  const route = await saveRoute(context, { draft: buildRouteDraft({ name: 'Westbound', geometry }) });
  await saveFlightDetails(context, { routeId: route.id, flight });
  await refreshRoutes(context);
  await renderApp(context);
  await pressControl(/^Westbound, /);
  return context;
}

async function submitFlight(altitudeText: string, flightRules: string) {
  await pressControl(/^Flight details/);
  fireEvent.changeText(await screen.findByLabelText('Duration'), '1h35');
  fireEvent.changeText(screen.getByLabelText('Highest level'), altitudeText);
  await pressControl(flightRules, 'radio');
  await pressControl('Save flight');
}

describe('flight details', () => {
  it('shows a saved flight on the chip', async () => {
    await openRoute();

    await submitFlight('fl 110', 'IFR');

    expect(await screen.findByText('09:15Z · FL110 · IFR')).toBeOnTheScreen();
  });

  it('names the cause when the level is unreadable', async () => {
    await openRoute();

    await submitFlight('high', 'IFR');

    expect(await screen.findByText(/^Enter a level above sea level/)).toBeOnTheScreen();
  });

  it('fetches the airports that choosing VFR adds', async () => {
    const { notamSource } = await openRoute();
    expect(notamSource.requestedCodes).not.toContain('EGVN');

    await submitFlight('4500', 'VFR');

    await screen.findByText('09:15Z · 4,500 ft · VFR');
    await waitFor(() => expect(notamSource.requestedCodes).toContain('EGVN'));
  });

  it('collapses an exercise above the flight, and shows its levels on request', async () => {
    const icaoMessage = 'A) EGTT E) AIR REFUELLING\nF) FL240 G) FL310';
    const record = buildNotamRecord({ location: 'EGTT', text: 'AIR REFUELLING', icaoMessage });
    const { context, route } = await renderOpenRoute([record]);
    await applyExternalChange(() => saveFlightDetails(context, { routeId: route.id, flight: FLIGHT }));

    await pressControl('1 above your flight');

    expect(screen.getByRole('button', { name: getRowName(record) })).toHaveTextContent(/FL240 – FL310/);
  });

  it('clears a saved flight', async () => {
    await openRoute({ flight: FLIGHT });

    await pressControl(/^Flight details/);
    await pressControl('Clear');

    expect(await screen.findByText('Add flight')).toBeOnTheScreen();
  });

  it('says when the flight has ended', async () => {
    const { clock } = await openRoute({ flight: FLIGHT });

    await applyExternalChange(() => clock.advanceBy(MS_PER_HOUR));

    expect(await screen.findByText('Flight ended')).toBeOnTheScreen();
  });
});

describe('sharing a briefing', () => {
  it('shares text that names what the flight left out', async () => {
    const shareText = jest.spyOn((await openRoute({ flight: FLIGHT })).shareSheet, 'shareText');

    await chooseMenuAction('Share briefing');
    await pressControl('As text');

    expect(shareText.mock.lastCall?.[0].message).toContain('Left out: 1 outside your flight time (A0102/27)');
  });

  it('includes collapsed NOTAMs on request', async () => {
    const shareText = jest.spyOn((await openRoute({ flight: FLIGHT })).shareSheet, 'shareText');

    await chooseMenuAction('Share briefing');
    await setSwitch('Include everything', true);
    await pressControl('As text');

    expect(shareText.mock.lastCall?.[0].message).toContain('TWY A CLSD');
  });

  it('shares a PDF in which NOTAM text stays text', async () => {
    const sharePdf = jest.spyOn((await openRoute()).shareSheet, 'sharePdf');

    await chooseMenuAction('Share briefing');
    await pressControl('As PDF');

    expect(sharePdf.mock.lastCall?.[0].html).toContain('VIS &lt;800M');
  });

  it('offers only the PDF when the text is too long to share', async () => {
    await openRoute({ text: 'WIP '.repeat(MAX_SHARED_TEXT_LENGTH / 4) });

    await chooseMenuAction('Share briefing');

    expect(await screen.findByRole('button', { name: 'As text' })).toBeDisabled();
  });

  it('reports a failure in the sheet', async () => {
    jest
      .spyOn((await openRoute()).shareSheet, 'sharePdf')
      .mockRejectedValue(new Error('Simulated print failure'));

    await chooseMenuAction('Share briefing');
    await pressControl('As PDF');

    expect(await screen.findByText("The briefing wasn't shared. Try again.")).toBeOnTheScreen();
  });
});
