import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { DETECTION_SOURCES } from '@/domain/detection/availability';
import type { Activity } from '@/domain/detection/signal';
import type { DetectionSource } from '@/domain/session';
import { SESSION_SOURCES } from '@/features/history/session-sources';

import { ControlButton, ControlGroup } from './controls';
import { CAR_DEVICE, DEVICE_LISTS } from '../fakes/detection/fake-bluetooth-detector';
import { playArrival, playDrive, setCarConnected } from '../fakes/detection/trips';
import type { Runtime } from '../runtime';
import { GARAGE_SPOT } from '../sample-data';

const ACTIVITIES: Activity[] = ['driving', 'still', 'walking'];

export function DetectionControls({ runtime }: { runtime: Runtime }): ReactNode {
  const { device } = runtime;
  const { bluetooth, motion } = device.detectors;
  const [selectedList, setSelectedList] = useState(DEVICE_LISTS.paired);

  return (
    <>
      <ControlGroup title="Detection · moves the clock">
        {DETECTION_SOURCES.map((source) => (
          <ControlButton
            key={source}
            label={`Park: ${SESSION_SOURCES[source].label}`}
            onPress={() => playGarageArrival(runtime, source)}
          />
        ))}
        <ControlButton label="Drive away" onPress={() => playDrive(device)} />
      </ControlGroup>
      <ControlGroup title="Detection · single signals">
        {ACTIVITIES.map((activity) => (
          <ControlButton
            key={activity}
            label={`Motion: ${activity}`}
            onPress={() => motion.setActivity(activity)}
          />
        ))}
        <ControlButton label="Car connects" onPress={() => setCarConnected(device, true)} />
        <ControlButton label="Car disconnects" onPress={() => setCarConnected(device, false)} />
        {Object.entries(DEVICE_LISTS).map(([name, list]) => (
          <Chip
            key={name}
            label={`Bluetooth: ${name}`}
            isSelected={list === selectedList}
            onPress={() => {
              bluetooth.setDeviceList(list);
              setSelectedList(list);
            }}
          />
        ))}
      </ControlGroup>
    </>
  );
}

/** First saves the sample garage or chooses the sample car, if the detector needs it. */
async function playGarageArrival(
  { device, services }: Runtime,
  source: DetectionSource,
): Promise<void> {
  const { spots, settings, detection } = services;
  const savedGarage = (await spots.listSpots()).find(({ name }) => name === GARAGE_SPOT.name);
  if (!savedGarage && ['geofence', 'wifi'].includes(source)) await spots.createSpot(GARAGE_SPOT);
  if (source === 'bluetooth' && device.detectors.bluetooth.deviceIds.length === 0) {
    await settings.updateSettings({ carDevice: CAR_DEVICE });
  }

  await playArrival({ device, services }, source, savedGarage ?? GARAGE_SPOT);
  const { prompt } = await detection.getStatus();
  device.systemEvents.emit(
    prompt
      ? `Detected by ${prompt.source}`
      : 'No prompt. Check the detector’s switch and permissions, or Drive away and add 30 min.',
  );
}
