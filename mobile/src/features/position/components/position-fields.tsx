import type { Coordinates } from '@fivetill/contract';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FieldRow } from '@/components/field-row';
import { Column } from '@/components/flex';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { parseCoordinatePair, type Axis } from '@/domain/coordinates';
import { useLocateAction } from '@/features/position/hooks/use-locate-action';
import {
  formatPosition,
  parsePosition,
  type PositionValues,
} from '@/features/position/position-form';
import { useAdapters, useUiAdapters } from '@/hooks/use-dependencies';
import { usePosition } from '@/hooks/use-position';
import { createStyleHook } from '@/hooks/use-theme';
import { parseForm } from '@/lib/form-parser';
import type { PinMapProps } from '@/ports/map';

const LOCATE_LABEL = 'Use my position';
const AXIS_LABELS: Record<Axis, string> = { lat: 'Latitude', lng: 'Longitude' };
const AXES: Axis[] = ['lat', 'lng'];

type Props = Pick<PinMapProps, 'circle'> & {
  /** Further fields for the row of coordinates. */
  children?: ReactNode;
};

/**
 * A map, "Use my position" and coordinate fields, for a `FormProvider` with `PositionValues`.
 * Empty fields take the phone's position as soon as it is known.
 */
export function PositionFields({ circle, children }: Props): ReactNode {
  const styles = useStyles();
  const { PinMap } = useUiAdapters();
  const { platform } = useAdapters();
  const { control, getValues, setValue, resetField, clearErrors } =
    useFormContext<PositionValues>();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const parsedPosition = parseForm({ lat, lng }, parsePosition);
  const { position: phonePosition } = usePosition();

  useEffect(() => {
    if (!phonePosition || getValues('lat') !== '' || getValues('lng') !== '') return;
    // As defaults, so that they do not count as unsaved input.
    for (const axis of AXES)
      resetField(axis, { defaultValue: formatPosition(phonePosition)[axis] });
  }, [getValues, phonePosition, resetField]);

  function setText(axis: Axis, text: string): void {
    setValue(axis, text, { shouldDirty: true });
    clearErrors(axis);
  }

  function setPosition(position: Coordinates): void {
    for (const axis of AXES) setText(axis, formatPosition(position)[axis]);
  }

  function splitPair(axis: Axis): void {
    const pair = parseCoordinatePair(getValues(axis));
    if (pair) setPosition(pair);
  }

  function handleChangeText(axis: Axis, text: string): void {
    // A pair typed key by key is split on blur, once its second number is complete.
    const isKeystroke = Math.abs(text.length - getValues(axis).length) === 1;
    setText(axis, text);
    if (!isKeystroke) splitPair(axis);
  }

  const locateAction = useLocateAction(setPosition);

  return (
    <>
      {PinMap ? (
        <Column gap="xxs">
          <View style={styles.map}>
            <PinMap
              position={'output' in parsedPosition ? parsedPosition.output : null}
              circle={circle}
              onPositionChange={setPosition}
            />
            <View style={styles.mapButton}>
              {locateAction.isRunning ? (
                <ActivityIndicator aria-label="Finding your position" />
              ) : (
                <IconButton icon="locate" label={LOCATE_LABEL} onPress={locateAction.run} />
              )}
            </View>
          </View>
          <AppText variant="caption" color="textTertiary">
            Tap to place the pin. Hold {circle ? 'the pin or the handle' : 'it'} to drag.
          </AppText>
        </Column>
      ) : (
        <>
          <Notice
            icon="map-outline"
            title="The map isn’t available"
            message="Use your position, or paste coordinates from a maps app."
          />
          <Button
            label={LOCATE_LABEL}
            icon="locate"
            variant="accent"
            size="compact"
            isLoading={locateAction.isRunning}
            onPress={locateAction.run}
          />
        </>
      )}
      <FieldRow>
        {AXES.map((axis) => (
          <FormField
            key={axis}
            name={axis}
            label={AXIS_LABELS[axis]}
            // The decimal pads have no minus key.
            keyboardType={platform === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
            autoCorrect={false}
            selectTextOnFocus
            onChangeText={(text) => handleChangeText(axis, text)}
            onBlur={() => splitPair(axis)}
          />
        ))}
        {children}
      </FieldRow>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  map: {
    height: 220,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  mapButton: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
}));
