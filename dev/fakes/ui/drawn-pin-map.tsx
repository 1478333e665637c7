import type { Coordinates } from '@fivetill/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { convertMetersToDegrees } from '@/domain/coordinates';
import { useTheme } from '@/hooks/use-theme';
import type { PinMapProps } from '@/ports/map';

import { GARAGE_POSITION } from '../device-state';

const HANDLE_REACH_PX = 22;
const MAX_RADIUS_PX = 90;
const MIN_METERS_PER_PIXEL = 1.6;
const STREETS_PATH =
  'M-300 -48L300 -76M-300 46L300 18M-108 -150L-78 150M58 -150L88 150M-190 -150L-170 150';
const PARK_PATH = 'M-300 -150H-116L-107 -66L-300 -57Z';
const PIN_PATH = 'M0 0C-6 -9 -12 -15 -12 -23a12 12 0 0 1 24 0C12 -15 6 -9 0 0Z';

/** Pixels from the map's center. */
type Point = { x: number; y: number };
type Drag = { target: 'pin' | 'handle'; point: Point };

/** Stands in for Google Maps. It keeps the pin centered except while it is being dragged. */
export function DrawnPinMap({ position, onPositionChange, circle }: PinMapProps): ReactNode {
  const { colors } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const radiusM = circle?.radiusM ?? 0;
  const metersPerPixel = Math.max(MIN_METERS_PER_PIXEL, radiusM / MAX_RADIUS_PX);
  const pin = drag?.target === 'pin' ? drag.point : { x: 0, y: 0 };
  const radiusPx =
    drag?.target === 'handle' ? Math.hypot(drag.point.x, drag.point.y) : radiusM / metersPerPixel;

  function readPoint({ nativeEvent }: GestureResponderEvent): Point {
    return {
      x: nativeEvent.locationX - size.width / 2,
      y: nativeEvent.locationY - size.height / 2,
    };
  }

  function startDrag(event: GestureResponderEvent): void {
    const point = readPoint(event);
    const isOnHandle = circle && Math.hypot(point.x - radiusPx, point.y) <= HANDLE_REACH_PX;
    setDrag({ target: isOnHandle ? 'handle' : 'pin', point });
  }

  function finishDrag(): void {
    if (drag?.target === 'handle') circle?.onRadiusChange(radiusPx * metersPerPixel);
    else onPositionChange(offsetPosition(position ?? GARAGE_POSITION, pin, metersPerPixel));
    setDrag(null);
  }

  return (
    <View
      aria-label="Map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => setDrag(drag && { ...drag, point: readPoint(event) })}
      onResponderRelease={finishDrag}
      style={[StyleSheet.absoluteFill, styles.map]}
    >
      <Svg width={size.width} height={size.height}>
        <G transform={`translate(${size.width / 2} ${size.height / 2})`}>
          <Path d={PARK_PATH} fill={colors.successBorder} opacity={0.6} />
          <Path d={STREETS_PATH} stroke={colors.card} strokeWidth={12} />
          {(position ?? drag) && (
            <G transform={`translate(${pin.x} ${pin.y})`}>
              {circle && (
                <Circle
                  r={radiusPx}
                  fill={colors.accentOverlay}
                  stroke={colors.accentFill}
                  strokeWidth={2}
                />
              )}
              {circle && (
                <Circle
                  cx={radiusPx}
                  r={10}
                  fill={colors.textOnAccent}
                  stroke={colors.accentFill}
                  strokeWidth={3}
                />
              )}
              <Path d={PIN_PATH} fill={colors.accentFill} />
              <Circle cy={-23} r={4} fill={colors.textOnAccent} />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}

function offsetPosition(origin: Coordinates, offset: Point, metersPerPixel: number): Coordinates {
  const { latDelta, lngDelta } = convertMetersToDegrees(metersPerPixel, origin.lat);
  return { lat: origin.lat - offset.y * latDelta, lng: origin.lng + offset.x * lngDelta };
}

const styles = StyleSheet.create({
  // Touch locations are relative to the touched view, so the drawing must not receive them.
  map: { pointerEvents: 'box-only' },
});
