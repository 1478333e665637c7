import { TERM_RANGES, type ParkingTerms } from '@/domain/parking-terms';
import type { Settings } from '@/domain/settings';
import type { Tariff } from '@/domain/tariff';
import {
  formatAmountField,
  formatMinutesField,
  parseAmountField,
  parseMinutesField,
  parseOptionalAmountField,
} from '@/lib/field-parsers';
import type { ParsedField, ReadField } from '@/lib/form-parser';

import { formatCustomRates, parseCustomRates, type CustomRatesValues } from './custom-rates-form';

/** The fields that Session Start, Rates and limits, and the spot editor share. */
export type TermsValues = {
  currency: string;
  hourlyRate: string;
  firstHourRate: string;
  /** Null selects the hourly tariff. */
  customRates: CustomRatesValues | null;
  dailyMax: string;
  graceMin: string;
  minStayMin: string;
  walkDurationMin: string;
  maxStayMin: string;
};

export function buildEmptyTermsValues(currency: string): TermsValues {
  return {
    currency,
    hourlyRate: '',
    firstHourRate: '',
    customRates: null,
    dailyMax: '',
    graceMin: '',
    minStayMin: '',
    walkDurationMin: '',
    maxStayMin: '',
  };
}

/** Prefills only the two rates. A remembered grace, minimum stay or maximum would silence alerts. */
export function buildRememberedTermsValues({ currency, rememberedRates }: Settings): TermsValues {
  const values = buildEmptyTermsValues(currency);
  if (rememberedRates?.currency !== currency) return values;
  return {
    ...values,
    hourlyRate: formatAmountField(rememberedRates.hourlyRate, currency),
    firstHourRate: formatAmountField(rememberedRates.firstHourRate, currency),
  };
}

export function formatTerms(terms: ParkingTerms): TermsValues {
  const { tariff, currency } = terms;
  const isHourly = tariff.kind === 'hourly';
  return {
    currency,
    hourlyRate: isHourly ? formatAmountField(tariff.hourlyRate, currency) : '',
    firstHourRate: isHourly ? formatAmountField(tariff.firstHourRate, currency) : '',
    customRates: isHourly ? null : formatCustomRates(tariff, currency),
    dailyMax: formatAmountField(tariff.dailyMax, currency),
    graceMin: formatMinutesField(terms.graceMin),
    minStayMin: formatMinutesField(terms.minStayMin),
    walkDurationMin: formatMinutesField(terms.walkDurationMin),
    maxStayMin: formatMinutesField(terms.maxStayMin),
  };
}

export function parseTerms(values: TermsValues, readField: ReadField): ParkingTerms {
  const readMinutes = (name: keyof typeof TERM_RANGES, subject: string): number =>
    readField(name, parseMinutesField(values[name], subject, TERM_RANGES[name]));

  return {
    tariff: parseTariff(values, readField),
    currency: values.currency,
    graceMin: readMinutes('graceMin', 'Grace'),
    minStayMin: readMinutes('minStayMin', 'The minimum stay'),
    walkDurationMin: readMinutes('walkDurationMin', 'The walk'),
    maxStayMin: values.maxStayMin.trim() ? readMinutes('maxStayMin', 'The maximum stay') : null,
  };
}

function parseTariff(values: TermsValues, readField: ReadField): Tariff {
  const { currency, customRates } = values;
  const dailyMax = readField('dailyMax', parseDailyMax(values.dailyMax, currency));
  if (customRates) return { ...parseCustomRates(customRates, currency, readField), dailyMax };
  return {
    kind: 'hourly',
    hourlyRate: readField('hourlyRate', parseAmountField(values.hourlyRate, currency)),
    firstHourRate: readField(
      'firstHourRate',
      parseOptionalAmountField(values.firstHourRate, currency),
    ),
    dailyMax,
  };
}

/** Refuses 0, which could mean either "no maximum" or "always free". */
function parseDailyMax(text: string, currency: string): ParsedField<number | null> {
  const field = parseOptionalAmountField(text, currency);
  return 'value' in field && field.value === 0
    ? { error: 'Leave this empty if there’s no maximum.' }
    : field;
}
