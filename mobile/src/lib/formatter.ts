import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { getCurrencySymbol, getDecimalCount } from '@/domain/currency';
import { convertToMajorUnits } from '@/domain/money';
import { setTimeOfDay, type TimeOfDay } from '@/domain/time';

export type DeviceLocale = {
  languageTag: string;
  currency: string;
  uses24HourClock: boolean;
  usesMetricUnits: boolean;
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const FOOT_M = 0.3048;
const MILE_M = 1609.344;

/** Formats money, times and distances in the phone's conventions. Times round down to the minute. */
export class Formatter {
  /** Constructing an `Intl.NumberFormat` is slow in Hermes, so there is one per currency. */
  private readonly moneyFormats = new Map<string, Intl.NumberFormat>();

  constructor(readonly locale: DeviceLocale) {}

  formatMoney(amount: number, currency: string): string {
    return this.getMoneyFormat(currency).format(convertToMajorUnits(amount, currency));
  }

  /** Like `formatMoney`, but 0 is "Free". */
  formatCost(amount: number, currency: string): string {
    return amount === 0 ? 'Free' : this.formatMoney(amount, currency);
  }

  getCurrencySymbol(currency: string): string {
    return getCurrencySymbol(currency, this.locale.languageTag);
  }

  formatTime(at: number): string {
    return format(at, this.locale.uses24HourClock ? 'HH:mm' : 'h:mm\u00A0a');
  }

  formatTimeOfDay(time: TimeOfDay): string {
    return this.formatTime(setTimeOfDay(0, time));
  }

  /** "10:00" today, otherwise with its day: "07:00 tomorrow". */
  formatRelativeTime(at: number, now: number): string {
    const dayOffset = differenceInCalendarDays(at, now);
    if (dayOffset === 0) return this.formatTime(at);
    const day = RELATIVE_DAY_NAMES[dayOffset]?.toLowerCase() ?? format(at, "'on' d MMM");
    return `${this.formatTime(at)} ${day}`;
  }

  /** "Today" or "Thursday 7 January", with the year if it is not the current one. */
  formatDay(at: number, now: number, datePattern = 'EEEE d MMMM'): string {
    const pattern = isSameYear(at, now) ? datePattern : `${datePattern} yyyy`;
    return RELATIVE_DAY_NAMES[differenceInCalendarDays(at, now)] ?? format(at, pattern);
  }

  /** "Today 10:00" or "7 Jan 10:00". */
  formatDayAndTime(at: number, now: number): string {
    return `${this.formatDay(at, now, 'd MMM')} ${this.formatTime(at)}`;
  }

  formatDistance(distanceM: number): string {
    if (this.locale.usesMetricUnits) {
      const meters = roundToTens(distanceM);
      return meters < 1000 ? `${meters} m` : `${this.formatTenths(distanceM / 1000)} km`;
    }
    const feet = roundToTens(distanceM / FOOT_M);
    return feet < 1000 ? `${feet} ft` : `${this.formatTenths(distanceM / MILE_M)} mi`;
  }

  private formatTenths(value: number): string {
    return value.toLocaleString(this.locale.languageTag, { maximumFractionDigits: 1 });
  }

  private getMoneyFormat(currency: string): Intl.NumberFormat {
    let moneyFormat = this.moneyFormats.get(currency);
    if (!moneyFormat) {
      moneyFormat = new Intl.NumberFormat(this.locale.languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: getDecimalCount(currency),
        maximumFractionDigits: getDecimalCount(currency),
      });
      this.moneyFormats.set(currency, moneyFormat);
    }
    return moneyFormat;
  }
}

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}
