import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column } from '@/components/flex';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';

/** The width of a geohash6 cell at middle latitudes. */
const CELL_WIDTH_M = 1000;

type Props = {
  /** Called after the opt-in is saved and the sheet has been told to close. */
  onOptIn?: () => void;
  onClose: () => void;
};

export function OptInSheet({ onOptIn, onClose }: Props): ReactNode {
  const { tips } = useServices();
  const formatter = useFormatter();
  const optInAction = useAction(async () => {
    await tips.optIn();
    onClose();
    onOptIn?.();
  });

  return (
    <Sheet title="Join community tips" onClose={onClose}>
      <AppText color="textSecondary">No account needed. Fivetill sends:</AppText>
      <ListGroup>
        <ListRow
          leading={<Icon name="map-outline" />}
          title="Your approximate area"
          subtitle={`About ${formatter.formatDistance(CELL_WIDTH_M)} wide, to load tips while Home or Tips is open.`}
        />
        <ListRow
          leading={<Icon name="chatbubble-outline" />}
          title="What you post or report"
          subtitle="Category, text and a pin rounded to a block, or the tip you report."
        />
        <ListRow
          leading={<Icon name="key-outline" />}
          title="A random key"
          subtitle="To post, report or delete. Other drivers can’t link your tips."
        />
      </ListGroup>
      <AppText variant="caption" color="textTertiary">
        Your exact position, sessions, spots, Wi-Fi names and Bluetooth devices are never sent. Like
        any website, the service sees your IP address.
      </AppText>
      <Column gap="xxs">
        <Button label="Turn on community tips" onPress={optInAction.run} />
        <Button label="Not now" variant="plain" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
