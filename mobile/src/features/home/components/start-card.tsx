import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/flex';
import { IconBox } from '@/components/icon-box';
import { TextButton } from '@/components/text-button';
import { useNearbySpots } from '@/features/home/hooks/use-nearby-spots';
import { useSettings } from '@/hooks/use-app-state';
import { usePosition, type PositionState } from '@/hooks/use-position';
import { useRequestPermission } from '@/hooks/use-request-permission';

const POSITION_TITLES: Record<PositionState['status'], string> = {
  found: 'Just parked?',
  locating: 'Finding your position…',
  no_fix: 'No GPS signal here',
  no_permission: 'Location is off',
};

export function StartCard(): ReactNode {
  const navigation = useNavigation();
  const { leadMin } = useSettings();
  const requestPermission = useRequestPermission();
  const { status, position } = usePosition();
  const { data: nearbySpots } = useNearbySpots(position);
  const currentSpot = nearbySpots?.find(({ spot, distanceM }) => distanceM <= spot.radiusM)?.spot;

  return (
    <Card>
      <Row>
        <IconBox
          icon={position ? 'navigate' : 'navigate-outline'}
          tone={position ? 'accent' : 'neutral'}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {currentSpot ? `Near ${currentSpot.name}` : POSITION_TITLES[status]}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {position
              ? `We’ll warn you ${leadMin} min before each charge.`
              : 'Alerts work without it.'}
          </AppText>
        </View>
        {status === 'no_permission' && (
          <TextButton
            label="Turn on"
            accessibilityLabel="Turn on location"
            onPress={() => requestPermission('location')}
          />
        )}
      </Row>
      <Button
        label="Start parking here"
        icon="play"
        onPress={() => navigation.navigate('SessionStart', { spotId: currentSpot?.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
