import { act, render } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';

import { GooglePinMap } from '@/adapters/google-pin-map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: () => null,
  Marker: jest.fn(() => null),
  PROVIDER_GOOGLE: 'google',
}));

const onPositionChange = jest.fn();
const onRadiusChange = jest.fn();

beforeEach(() =>
  render(
    <GooglePinMap
      position={{ lat: 0, lng: 0 }}
      onPositionChange={onPositionChange}
      circle={{ radiusM: 120, onRadiusChange }}
    />,
  ),
);

function dragMarker(identifier: string, coordinate: object) {
  const [props] = Marker.mock.calls.findLast(([candidate]) => candidate.identifier === identifier);
  return act(async () => props.onDragEnd({ nativeEvent: { coordinate } }));
}

it('uses Google as the provider', () => {
  expect(MapView.mock.lastCall[0].provider).toBe('google');
});

it('reports where the pin is dropped', async () => {
  await dragMarker('pin', { latitude: 1, longitude: 2 });

  expect(onPositionChange).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it('reports the distance of the dropped handle as the radius', async () => {
  await dragMarker('radius', { latitude: 0.002, longitude: 0 });

  expect(onRadiusChange).toHaveBeenCalledWith(223);
});
