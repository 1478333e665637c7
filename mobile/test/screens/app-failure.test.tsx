import { createFakeUi } from '@fivetill/dev/fakes/ui/fake-ui';
import { screen } from '@testing-library/react-native';

import { pressControl, pressControls, renderApp } from '../support/render-app';

it('starts after a retry when storage failed at launch', async () => {
  const { device } = await renderApp({
    prepare: async (_services, { state }) => state.setState({ isStorageFailing: true }),
  });
  device.state.setState({ isStorageFailing: false });

  await pressControl('Try again');

  expect(screen.getByText('Ready to park')).toBeOnTheScreen();
});

it('recovers from a rendering error', async () => {
  // React reports the caught error on the console.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function FailingMap() {
    throw new Error('Simulated rendering failure');
  }
  await renderApp({ ui: { ...createFakeUi(), PinMap: FailingMap } });
  await pressControls('Spots', 'Add a spot');

  await pressControl('Try again');

  expect(screen.getByText('Ready to park')).toBeOnTheScreen();
});
