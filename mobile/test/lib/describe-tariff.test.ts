import { createDeviceStore } from '@fivetill/dev/fakes/device-state';

import { describeTariff } from '@/lib/describe-tariff';
import { Formatter } from '@/lib/formatter';

import {
  buildCustomTariff,
  buildFlatPeriod,
  buildHourlyTariff,
  buildStep,
} from '../support/builders';

const formatter = new Formatter(createDeviceStore().getState().locale);

it.each([
  ['$2.00/h · max\u00A0$18.00', buildHourlyTariff({ dailyMax: 1800 })],
  ['Free', buildHourlyTariff({ hourlyRate: 0 })],
  ['First hour free, then $2.00/h', buildHourlyTariff({ firstHourRate: 0 })],
  ['$5.00 flat', buildCustomTariff([buildStep(0, null, 500)])],
  [
    'First 2 h free, then $1.50/30\u00A0min',
    buildCustomTariff([buildStep(0, null, 0), buildStep(120, 30, 150)]),
  ],
  [
    '$0.05/min · rates vary',
    buildCustomTariff([buildStep(0, 1, 5)], { periods: [buildFlatPeriod('18:00', '07:00', 0)] }),
  ],
])('describes a tariff as "%s"', (expectedText, tariff) => {
  expect(describeTariff({ tariff, currency: 'USD' }, formatter)).toBe(expectedText);
});
