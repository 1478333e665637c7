import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  addServerTip,
  createDeviceWithTip,
  NEARBY_TIP_TEXT,
  OWN_TIP_TEXT,
  postTip,
  renderTipsTab,
  setOnline,
} from './support';
import { pressControl, pressControls, renderApp, runAndSettle } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const DISTANT_POSITION = { lat: 37.83, lng: -122.27 };

function reopenAppAt(device, position) {
  device.state.setState({ position });
  return runAndSettle(() => device.lifecycle.enterForeground());
}

describe('before opt-in', () => {
  it('reads once for one tap, and shares the result between Home and Tips', async () => {
    const { device } = await renderApp({ device: createDeviceWithTip() });

    await pressControls('Show nearby tips', 'See all tips');

    expect(screen.getByLabelText(`Report tip, ${NEARBY_TIP_TEXT}`)).toBeOnTheScreen();
    expect(device.tips.server.listRequestedRoutes()).toEqual(['list']);
  });

  it('asks again in a new area', async () => {
    const { device } = await renderApp();
    await pressControl('Show nearby tips');

    await reopenAppAt(device, DISTANT_POSITION);

    expect(screen.getByText('Show nearby tips')).toBeOnTheScreen();
    expect(device.tips.server.listRequestedRoutes()).toEqual(['list']);
  });

  it('shows the opt-in sheet for a report', async () => {
    await renderApp({ device: createDeviceWithTip() });

    await pressControls('Tips', 'Show nearby tips', 'Report tip');

    expect(screen.getByText('Join community tips')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('shows the nearest tip on Home without a tap after opt-in', async () => {
    await renderApp({ device: createDeviceWithTip(), prepare: ({ tips }) => tips.optIn() });

    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });

  it('lists the tips within 1 km, nearest first', async () => {
    const device = createTestDevice();
    addServerTip(device, { lat: 37.792, text: 'Tip at 880 m' });
    addServerTip(device, { lat: 37.794, text: 'Tip at 1100 m' });
    addServerTip(device, { lat: 37.785, text: 'Tip at 110 m' });

    await renderTipsTab(device);

    const texts = screen.getAllByText(/^Tip at/).map((element) => element.props.children);
    expect(texts).toEqual(['Tip at 110 m', 'Tip at 880 m']);
  });

  it('shows distances in the locale’s units', async () => {
    const device = createDeviceWithTip();
    device.state.setState(({ locale }) => ({ locale: { ...locale, usesMetricUnits: false } }));

    await renderTipsTab(device);

    expect(screen.getByText('360 ft · today')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    const device = createDeviceWithTip();
    addServerTip(device, { category: 'entrance', text: 'Use the north ramp.' });
    await renderTipsTab(device);

    await pressControl('Entrance');

    expect(screen.getByText('Use the north ramp.')).toBeOnTheScreen();
    expect(screen.queryByText(NEARBY_TIP_TEXT)).toBeNull();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderTipsTab();

    await pressControls('Validation', 'Show all tips');

    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });

  it('reads again on pull to refresh', async () => {
    const { device } = await renderTipsTab();
    addServerTip(device, { text: 'Posted a moment ago.' });

    await runAndSettle(() => RefreshControl.latestRef.props.onRefresh());

    expect(screen.getByText('Posted a moment ago.')).toBeOnTheScreen();
  });
});

describe('the position', () => {
  it('updates distances without a request after a short move', async () => {
    const { device, server } = await renderTipsTab();

    await reopenAppAt(device, { lat: 37.7845, lng: -122.407 });

    expect(screen.getByText('60 m · today')).toBeOnTheScreen();
    expect(server.listRequestedRoutes()).toEqual(['list']);
  });

  it('reads a new area once', async () => {
    const { device, server } = await renderTipsTab();

    await reopenAppAt(device, DISTANT_POSITION);

    expect(screen.getByText('No tips here yet')).toBeOnTheScreen();
    expect(server.listRequestedRoutes()).toEqual(['list', 'list']);
  });

  it('keeps the list on screen while a new fix is pending', async () => {
    const { device } = await renderTipsTab();
    jest.spyOn(device.location, 'getPosition').mockReturnValue(new Promise(() => undefined));

    await runAndSettle(() => void device.lifecycle.enterForeground());

    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });

  it('says that the list is for the last position when the fix is lost', async () => {
    const { device } = await renderTipsTab();

    await reopenAppAt(device, null);

    expect(screen.getByText('Near last position')).toBeOnTheScreen();
  });

  it('explains that there is no fix', async () => {
    await renderTipsTab(createTestDevice({ position: null }));

    expect(screen.getByText('Can’t tell what’s nearby')).toBeOnTheScreen();
  });

  it('loads once location is allowed', async () => {
    const device = createDeviceWithTip();
    device.permissions.setStatus('location', 'denied');
    await renderTipsTab(device);

    await pressControl('Use my location');

    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('shows the offline message when the server refuses, until a reload succeeds', async () => {
    const device = createDeviceWithTip();
    device.tips.server.refuseRequests('list', 'unavailable');
    const { server } = await renderTipsTab(device);
    expect(screen.getByText('Tips unavailable offline')).toBeOnTheScreen();
    server.clearFaults();

    await pressControl('Reload');

    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });

  it('keeps loaded tips under the offline message', async () => {
    const { device } = await renderTipsTab();

    await runAndSettle(() => setOnline(device, false));

    expect(screen.getByText('Tips unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });

  it('loads on reconnect', async () => {
    const device = createDeviceWithTip();
    await setOnline(device, false);
    await renderTipsTab(device);

    await runAndSettle(() => setOnline(device, true));

    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });

  it('does not read on a reconnect in the background', async () => {
    const { device, server } = await renderTipsTab(createTestDevice({ isOnline: false }));
    device.lifecycle.enterBackground();

    await runAndSettle(() => setOnline(device, true));

    expect(server.requests).toEqual([]);
  });

  it('shows tips as unavailable in a build without a server', async () => {
    const device = createTestDevice();
    device.tips.httpClient = null;

    await renderTipsTab(device);

    expect(screen.getByText('Tips unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Add tip')).toBeNull();
  });

  it('still lists tips when the outbox is from a newer version', async () => {
    const device = createDeviceWithTip();
    await device.tips.storage.setItem('tips.outbox', '{"version":2}');

    await renderTipsTab(device);

    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
    expect(screen.getByText(NEARBY_TIP_TEXT)).toBeOnTheScreen();
  });
});

describe('reporting and deleting', () => {
  it('hides a reported tip before the server answers', async () => {
    const { server } = await renderTipsTab();
    server.blockRequests('report');

    await pressControls('Report tip', 'Report');

    expect(screen.queryByText(NEARBY_TIP_TEXT)).toBeNull();
  });

  it('keeps a reported tip hidden after a restart', async () => {
    const { device } = await renderTipsTab();
    await pressControls('Report tip', 'Report');
    await screen.unmount();

    await renderTipsTab(device);

    expect(screen.getByText('No tips here yet')).toBeOnTheScreen();
  });

  it('deletes the user’s posted tip', async () => {
    const { tips, server } = await renderTipsTab(createTestDevice());
    await runAndSettle(() => postTip(tips));

    await pressControls('Delete tip', 'Delete');

    expect(screen.queryByText(OWN_TIP_TEXT)).toBeNull();
    expect(server.tips.size).toBe(0);
  });

  it('shows a refused tip with its reason until it is deleted', async () => {
    const { tips, server } = await renderTipsTab();
    server.refuseRequests('post', 'invalid_request');
    await runAndSettle(() => postTip(tips));
    expect(screen.getByText(/^The tips service refused it/)).toBeOnTheScreen();

    await pressControls('Delete tip', 'Delete');

    expect(screen.queryByText(OWN_TIP_TEXT)).toBeNull();
  });
});
