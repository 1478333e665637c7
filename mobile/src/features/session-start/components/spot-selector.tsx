import type { ReactNode } from 'react';

import { IconBox } from '@/components/icon-box';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { TextButton } from '@/components/text-button';
import type { Spot } from '@/domain/spot';
import { SpotRow } from '@/features/spots/components/spot-row';
import { useSpots } from '@/features/spots/hooks/use-spots';
import { useDisclosure } from '@/hooks/use-disclosure';

const AD_HOC_ROW = {
  leading: <IconBox icon="location-outline" />,
  title: 'Current location',
  subtitle: 'Not a saved spot',
};

type Props = { spot: Spot | null; onChange: (spot: Spot | null) => void };

export function SpotSelector({ spot, onChange }: Props): ReactNode {
  const { data: spots = [] } = useSpots();
  const sheet = useDisclosure();
  const changeButton = spots.length > 0 && (
    <TextButton label="Change" accessibilityLabel="Change spot" onPress={sheet.open} />
  );

  function selectSpot(selectedSpot: Spot | null): void {
    sheet.close();
    if (selectedSpot?.id !== spot?.id) onChange(selectedSpot);
  }

  return (
    <>
      <ListGroup>
        {spot ? (
          <SpotRow spot={spot} trailing={changeButton} />
        ) : (
          <ListRow {...AD_HOC_ROW} trailing={changeButton} />
        )}
      </ListGroup>
      {sheet.isOpen && (
        <Sheet title="Where did you park?" onClose={sheet.close}>
          <ListGroup>
            <ListRow {...AD_HOC_ROW} isSelected={spot === null} onPress={() => selectSpot(null)} />
            {spots.map((savedSpot) => (
              <SpotRow
                key={savedSpot.id}
                spot={savedSpot}
                isSelected={savedSpot.id === spot?.id}
                onPress={() => selectSpot(savedSpot)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
