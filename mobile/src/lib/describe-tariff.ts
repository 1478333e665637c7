import type { ParkingTerms } from '@/domain/parking-terms';
import type { CustomTariff, HourlyTariff, RateStep } from '@/domain/tariff';

import { formatMinutes } from './format-duration';
import { joinDetails } from './format-text';
import type { Formatter } from './formatter';

type FormatPrice = (amount: number) => string;

/** Summarizes a tariff in one line, such as "$3.00/h · max $18.00". */
export function describeTariff(
  { tariff, currency }: Pick<ParkingTerms, 'tariff' | 'currency'>,
  formatter: Formatter,
): string {
  const formatPrice: FormatPrice = (amount) =>
    amount === 0 ? 'free' : formatter.formatMoney(amount, currency);
  const text = joinDetails([
    tariff.kind === 'hourly'
      ? describeHourly(tariff, formatPrice)
      : describeCustom(tariff, formatPrice),
    tariff.dailyMax !== null && `max\u00A0${formatPrice(tariff.dailyMax)}`,
  ]);
  return text.replace(/^f(?=irst|ree)/, 'F');
}

function describeHourly(tariff: HourlyTariff, formatPrice: FormatPrice): string {
  const { hourlyRate, firstHourRate } = tariff;
  const rate = describeStep({ unitMin: 60, price: hourlyRate }, formatPrice);
  if (firstHourRate === null || firstHourRate === hourlyRate) return rate;
  return `first hour ${formatPrice(firstHourRate)}, then ${rate}`;
}

function describeCustom(tariff: CustomTariff, formatPrice: FormatPrice): string {
  const [firstStep, secondStep] = tariff.steps;
  const prices = tariff.steps.slice(0, 2).map((step) => describeStep(step, formatPrice));
  const prefix = secondStep ? `first ${formatMinutes(secondStep.startOffsetMin)} ` : '';
  const isFlatFee = !secondStep && firstStep?.unitMin === null && firstStep.price > 0;
  const hasMoreRates = tariff.steps.length > 2 || tariff.periods.length > 0;
  return joinDetails([
    `${prefix}${prices.join(', then ')}${isFlatFee ? ' flat' : ''}`,
    hasMoreRates && 'rates vary',
  ]);
}

function describeStep(
  { unitMin, price }: Pick<RateStep, 'unitMin' | 'price'>,
  formatPrice: FormatPrice,
): string {
  if (unitMin === null || price === 0) return formatPrice(price);
  const unit = formatMinutes(unitMin).replace(/^1 (h|min)$/, '$1');
  return `${formatPrice(price)}/${unit.replaceAll(' ', '\u00A0')}`;
}
