import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/formatter';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    currency: locale.currencyCode ?? 'USD',
    uses24HourClock: calendar.uses24hourClock ?? true,
    usesMetricUnits: (locale.measurementSystem ?? 'metric') === 'metric',
  };
}
