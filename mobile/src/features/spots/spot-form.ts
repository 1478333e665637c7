import { normalizeNumericText } from '@/domain/numeric-text';
import { isInRange } from '@/domain/range';
import { getCarPosition, MAX_NOTE_LENGTH, type Session } from '@/domain/session';
import type { BluetoothDevice } from '@/domain/settings';
import {
  DEFAULT_RADIUS_M,
  RADIUS_M_RANGE,
  SPOT_NAME_LENGTH_RANGE,
  type Spot,
  type SpotDraft,
} from '@/domain/spot';
import {
  formatPosition,
  parsePosition,
  type PositionValues,
} from '@/features/position/position-form';
import {
  buildEmptyTermsValues,
  formatTerms,
  parseTerms,
  type TermsValues,
} from '@/features/rates/terms-form';
import { parseNameField, parseOptionalTextField } from '@/lib/field-parsers';
import type { ParsedField, ReadField } from '@/lib/form-parser';

export type SpotValues = TermsValues &
  PositionValues &
  Pick<Spot, 'wifiSsid' | 'paymentApp' | 'isDetectionEnabled' | 'isAutoEndEnabled'> & {
    name: string;
    radiusM: string;
    bluetoothDevice: BluetoothDevice | null;
    notes: string;
  };

export function buildEmptySpotValues(currency: string): SpotValues {
  return {
    ...buildEmptyTermsValues(currency),
    ...formatPosition(null),
    name: '',
    radiusM: String(DEFAULT_RADIUS_M),
    wifiSsid: null,
    bluetoothDevice: null,
    paymentApp: null,
    notes: '',
    isDetectionEnabled: true,
    isAutoEndEnabled: true,
  };
}

export function buildSpotValuesFromSession(session: Session): SpotValues {
  return {
    ...buildEmptySpotValues(session.currency),
    ...formatTerms(session),
    ...formatPosition(getCarPosition(session)),
    paymentApp: session.paymentApp,
  };
}

export function formatSpot(spot: Spot): SpotValues {
  const { btDeviceId, btDeviceName } = spot;
  return {
    ...formatTerms(spot),
    ...formatPosition(spot),
    name: spot.name,
    radiusM: String(spot.radiusM),
    wifiSsid: spot.wifiSsid,
    bluetoothDevice:
      btDeviceId === null ? null : { id: btDeviceId, name: btDeviceName ?? btDeviceId },
    paymentApp: spot.paymentApp,
    notes: spot.notes ?? '',
    isDetectionEnabled: spot.isDetectionEnabled,
    isAutoEndEnabled: spot.isAutoEndEnabled,
  };
}

export function parseSpot(values: SpotValues, readField: ReadField): SpotDraft {
  return {
    ...parseTerms(values, readField),
    ...parsePosition(values, readField),
    name: readField('name', parseNameField(values.name, SPOT_NAME_LENGTH_RANGE.max)),
    radiusM: readField('radiusM', parseRadiusField(values.radiusM)),
    wifiSsid: values.wifiSsid,
    btDeviceId: values.bluetoothDevice?.id ?? null,
    btDeviceName: values.bluetoothDevice?.name ?? null,
    paymentApp: values.paymentApp,
    notes: readField('notes', parseOptionalTextField(values.notes, MAX_NOTE_LENGTH)),
    isDetectionEnabled: values.isDetectionEnabled,
    isAutoEndEnabled: values.isAutoEndEnabled,
  };
}

export function parseRadiusField(text: string): ParsedField<number> {
  const radiusM = Number(/^(\d+) ?m?$/i.exec(normalizeNumericText(text))?.[1]);
  if (isInRange(radiusM, RADIUS_M_RANGE)) return { value: radiusM };
  return { error: `Enter whole meters from ${RADIUS_M_RANGE.min} to ${RADIUS_M_RANGE.max}.` };
}
