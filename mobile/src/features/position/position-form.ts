import type { Coordinates } from '@fivetill/contract';

import { formatDegrees, MAX_DEGREES, parseDegrees, type Axis } from '@/domain/coordinates';
import type { ParsedField, ReadField } from '@/lib/form-parser';

export type PositionValues = Record<Axis, string>;

export function formatPosition(position: Coordinates | null): PositionValues {
  if (!position) return { lat: '', lng: '' };
  return { lat: formatDegrees(position.lat), lng: formatDegrees(position.lng) };
}

export function parsePosition(values: PositionValues, readField: ReadField): Coordinates {
  return {
    lat: readField('lat', parseDegreesField(values.lat, 'lat')),
    lng: readField('lng', parseDegreesField(values.lng, 'lng')),
  };
}

function parseDegreesField(text: string, axis: Axis): ParsedField<number> {
  const result = parseDegrees(text, axis);
  if ('degrees' in result) return { value: result.degrees };
  const messages = {
    empty: 'Type it, or use your position.',
    not_a_number: `Enter degrees, like ${axis === 'lat' ? '48.858' : '2.294'}.`,
    out_of_range: `Enter a value from −${MAX_DEGREES[axis]} to ${MAX_DEGREES[axis]}.`,
  };
  return { error: messages[result.error] };
}
