import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/icon-button';
import { ThemeProvider } from '@/components/theme-provider';
import { RADII, SPACING } from '@/constants/layout';
import { SECOND_MS } from '@/domain/time';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStyleHook } from '@/hooks/use-theme';

import { FakeDialogHost } from '../fakes/ui/fake-dialogs';
import { runtimeStore, type Runtime } from '../runtime';
import { NotificationBanners } from './notification-banners';
import { SimulatorPanel } from './simulator-panel';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_SIDE_BY_SIDE_WIDTH = 800;

export function SimulatorFrame(): ReactNode {
  const runtime = useStore(runtimeStore);
  return (
    <ThemeProvider choice="system">
      {runtime && <RunningFrame key={runtime.id} runtime={runtime} />}
    </ThemeProvider>
  );
}

/** On a wide window, a phone-sized app beside the panel. Otherwise the panel opens over the app. */
function RunningFrame({ runtime }: { runtime: Runtime }): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const panel = useDisclosure();
  const { App, device, ui } = runtime;

  useEffect(() => {
    const timer = setInterval(() => device.clock.ticked.emit(), SECOND_MS);
    return () => clearInterval(timer);
  }, [device]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      ui.backButton.sendPress(),
    );
    return () => subscription.remove();
  }, [ui]);

  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View role="main" style={isWide ? styles.phone : styles.fullScreen}>
        <App />
        <FakeDialogHost dialogs={ui.dialogs} />
        <NotificationBanners device={device} />
      </View>
      {(isWide || panel.isOpen) && (
        <View style={isWide ? styles.phone : StyleSheet.absoluteFill}>
          <SimulatorPanel runtime={runtime} />
        </View>
      )}
      {!isWide && (
        <View testID="simulator-toggle" style={styles.toggle}>
          <IconButton
            icon={panel.isOpen ? 'close' : 'flask-outline'}
            label="Simulator"
            onPress={panel.isOpen ? panel.close : panel.open}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  window: { flex: 1, backgroundColor: colors.border },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.md,
  },
  fullScreen: { flex: 1, overflow: 'hidden' },
  phone: { ...PHONE_SIZE, maxHeight: '100%', overflow: 'hidden', borderRadius: RADII.sheet },
  toggle: {
    position: 'absolute',
    top: '22%',
    right: -SPACING.xs,
    opacity: 0.7,
    borderRadius: RADII.control,
    backgroundColor: colors.track,
  },
}));
