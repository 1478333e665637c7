import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/layout';
import { DependenciesContext } from '@/hooks/use-dependencies';
import { createStyleHook } from '@/hooks/use-theme';

import type { Runtime } from '../runtime';
import { loadSampleData } from '../sample-data';
import { BillingControls } from './billing-controls';
import { ClockControls } from './clock-controls';
import { ControlButton, ControlGroup } from './controls';
import { DetectionControls } from './detection-controls';
import {
  NetworkControls,
  PermissionControls,
  PhoneControls,
  PositionControls,
} from './device-controls';

export function SimulatorPanel({ runtime }: { runtime: Runtime }): ReactNode {
  const styles = useStyles();
  const { device, ui, services } = runtime;
  const [lastSystemEvent, setLastSystemEvent] = useState(
    'Controls the phone that the app runs on.',
  );
  useEffect(() => device.systemEvents.subscribe(setLastSystemEvent), [device]);

  return (
    <DependenciesContext value={{ adapters: device, uiAdapters: ui, services }}>
      <ScrollView role="complementary" style={styles.panel} contentContainerStyle={styles.content}>
        <AppText variant="heading">Simulator</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={6}>
          {lastSystemEvent}
        </AppText>
        <ClockControls device={device} />
        <ControlGroup title="Data">
          <ControlButton
            label="Load sample data"
            onPress={() => loadSampleData(device, services)}
          />
        </ControlGroup>
        <PositionControls device={device} />
        <NetworkControls device={device} />
        <DetectionControls runtime={runtime} />
        <PermissionControls device={device} />
        <BillingControls device={device} />
        <PhoneControls device={device} />
      </ScrollView>
    </DependenciesContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { backgroundColor: colors.background },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxl },
}));
