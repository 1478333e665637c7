import { calculateDistanceM, type Coordinates } from '@fivetill/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { convertMetersToDegrees } from '@/domain/coordinates';
import { createStyleHook, useTheme } from '@/hooks/use-theme';
import type { PinMapProps } from '@/ports/map';

const MIN_VISIBLE_SPAN_M = 400;

export function GooglePinMap({ position, onPositionChange, circle }: PinMapProps): ReactNode {
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const lat = position?.lat;
  const lng = position?.lng;
  const spanM = Math.max(MIN_VISIBLE_SPAN_M, 3 * (circle?.radiusM ?? 0));

  useEffect(() => {
    if (!isMapReady || lat === undefined || lng === undefined) return;
    mapRef.current?.animateToRegion(buildRegion({ lat, lng }, spanM));
  }, [isMapReady, lat, lng, spanM]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={scheme}
      initialRegion={position ? buildRegion(position, spanM) : undefined}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPositionChange(convertFromLatLng(nativeEvent.coordinate));
      }}
      style={StyleSheet.absoluteFill}
    >
      {position && circle && <RadiusCircle center={position} {...circle} />}
      {position && (
        <Marker
          identifier="pin"
          draggable
          coordinate={convertToLatLng(position)}
          pinColor={colors.accentFill}
          onDragEnd={({ nativeEvent }) =>
            onPositionChange(convertFromLatLng(nativeEvent.coordinate))
          }
        />
      )}
    </MapView>
  );
}

type CircleProps = NonNullable<PinMapProps['circle']> & { center: Coordinates };

/** Only markers can be dragged, so the radius has its own marker on the circle's east edge. */
function RadiusCircle({ center, radiusM, onRadiusChange }: CircleProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // A new key returns the handle to the edge even when a clamped drag left radiusM unchanged.
  const [dragCount, setDragCount] = useState(0);
  const { lngDelta } = convertMetersToDegrees(radiusM, center.lat);

  function handleDragEnd(coordinate: LatLng): void {
    onRadiusChange(calculateDistanceM(center, convertFromLatLng(coordinate)));
    setDragCount(dragCount + 1);
  }

  return (
    <>
      <Circle
        center={convertToLatLng(center)}
        radius={radiusM}
        strokeWidth={2}
        strokeColor={colors.accentFill}
        fillColor={colors.accentOverlay}
      />
      <Marker
        key={dragCount}
        identifier="radius"
        draggable
        anchor={{ x: 0.5, y: 0.5 }}
        coordinate={convertToLatLng({ lat: center.lat, lng: center.lng + lngDelta })}
        onDragEnd={({ nativeEvent }) => handleDragEnd(nativeEvent.coordinate)}
      >
        <View collapsable={false} style={styles.handleTarget}>
          <View style={styles.handle} />
        </View>
      </Marker>
    </>
  );
}

function buildRegion(center: Coordinates, spanM: number): Region {
  const { latDelta, lngDelta } = convertMetersToDegrees(spanM, center.lat);
  return { ...convertToLatLng(center), latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

const useStyles = createStyleHook((colors) => ({
  handleTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.sm },
  handle: {
    flex: 1,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.accentFill,
    backgroundColor: colors.textOnAccent,
  },
}));
