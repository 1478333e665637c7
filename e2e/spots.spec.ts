import { expect } from '@playwright/test';

import { test } from './preview';

test('dragging the handle on the map changes the radius', async ({ preview }) => {
  const { phone, tapControls, tapSimulator } = preview;
  await tapSimulator('Load sample data');
  await tapControls('Spots', 'Market Street Garage');
  const map = phone.getByLabel('Map', { exact: true });
  const { width, height } = await map.boundingBox();

  // The map draws 1.6 m per pixel, so the handle of a 120 m radius is 75 px from the center.
  await map.dragTo(map, {
    sourcePosition: { x: width / 2 + 75, y: height / 2 },
    targetPosition: { x: width / 2 + 125, y: height / 2 },
  });

  await expect(phone.getByLabel('Radius')).toHaveValue('200');
});
