import { useEffect, useMemo, type ReactNode } from 'react';

import { ThemeProvider } from '@/components/theme-provider';
import { FormatterContext, PermissionsContext, SettingsContext } from '@/hooks/use-app-state';
import { useAdapters, useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import { Formatter } from '@/lib/formatter';

import { FailureScreen } from './failure-screen';

/** Loads the settings, permissions and locale, and rereads them after every change and wake. */
export function AppStateProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { getLocale } = useAdapters();
  const { setSystemTheme } = useUiAdapters();
  const { data, isError, refetch } = useLocalQuery(['app-state'], async () => {
    const [settings, permissions] = await Promise.all([
      services.settings.getSettings(),
      services.permissions.getStatuses(),
    ]);
    return { settings, permissions, locale: getLocale() };
  });
  const locale = data?.locale;
  const formatter = useMemo(() => locale && new Formatter(locale), [locale]);
  const themeChoice = data?.settings.theme ?? 'system';

  useEffect(() => {
    setSystemTheme(themeChoice);
  }, [setSystemTheme, themeChoice]);

  if (!data || !formatter) return isError ? <FailureScreen onRetry={refetch} /> : null;
  return (
    <SettingsContext value={data.settings}>
      <PermissionsContext value={data.permissions}>
        <FormatterContext value={formatter}>
          <ThemeProvider choice={themeChoice}>{children}</ThemeProvider>
        </FormatterContext>
      </PermissionsContext>
    </SettingsContext>
  );
}
