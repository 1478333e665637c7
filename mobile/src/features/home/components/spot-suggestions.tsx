import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { IconBox } from '@/components/icon-box';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { QueryFallback } from '@/components/query-content';
import type { Spot } from '@/domain/spot';
import { useNearbySpots } from '@/features/home/hooks/use-nearby-spots';
import { SpotRow } from '@/features/spots/components/spot-row';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useAdapters, useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import { usePosition } from '@/hooks/use-position';
import { NEARBY_DISTANCE_M } from '@/services/spot-service';

/** Offers the nearest saved spots, or the most recently used ones while there is no fix. */
export function SpotSuggestions(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { spots } = useServices();
  const { position } = usePosition();
  const { data: nearbySpots } = useNearbySpots(position);
  const recentQuery = useLocalQuery(['recent-spots'], () => spots.listRecentSpots());

  if (!recentQuery.data) return <QueryFallback query={recentQuery} />;
  if (recentQuery.data.length === 0) {
    return (
      <ListSection title="Saved spots">
        <ListRow
          leading={<IconBox icon="bookmark-outline" />}
          title="Save a regular spot"
          subtitle="Then start there with one tap."
          onPress={() => navigation.navigate('SpotEditor', {})}
        />
      </ListSection>
    );
  }
  if (!nearbySpots) {
    return (
      <ListSection title="Recent spots">
        {recentQuery.data.map((spot) => (
          <StartableSpotRow key={spot.id} spot={spot} />
        ))}
      </ListSection>
    );
  }
  return (
    <ListSection title="Saved spots nearby">
      {nearbySpots.map((nearbySpot) => (
        <StartableSpotRow key={nearbySpot.spot.id} {...nearbySpot} />
      ))}
      {nearbySpots.length === 0 && (
        <ListRow
          leading={<IconBox icon="bookmark-outline" tone="neutral" />}
          title={`None within ${formatter.formatDistance(NEARBY_DISTANCE_M)}`}
          subtitle="See all your spots"
          onPress={() => navigation.navigate('Tabs', { screen: 'Spots' })}
        />
      )}
    </ListSection>
  );
}

function StartableSpotRow({ spot, distanceM }: { spot: Spot; distanceM?: number }): ReactNode {
  const { clock } = useAdapters();
  const { haptics } = useUiAdapters();
  const { sessions } = useServices();
  const startAction = useAction(async () => {
    await sessions.startSession({ spot, terms: spot, arrivalAt: clock.getNow() });
    haptics.playLightImpact();
  });

  return (
    <SpotRow
      spot={spot}
      distanceM={distanceM}
      trailing={
        <Button
          label="Start"
          accessibilityLabel={`Start at ${spot.name}`}
          variant="accent"
          size="compact"
          onPress={startAction.run}
        />
      }
    />
  );
}
