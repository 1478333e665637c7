import type { ReactNode } from 'react';

import { IconBox } from '@/components/icon-box';
import { ListRow, type ListRowProps } from '@/components/list-row';
import type { Spot } from '@/domain/spot';
import { useFormatter } from '@/hooks/use-app-state';
import { describeTariff } from '@/lib/describe-tariff';
import { joinDetails } from '@/lib/format-text';

type Props = Pick<ListRowProps, 'trailing' | 'onPress' | 'isSelected'> & {
  spot: Spot;
  distanceM?: number;
};

export function SpotRow({ spot, distanceM, ...rowProps }: Props): ReactNode {
  const formatter = useFormatter();
  const distance = distanceM !== undefined && formatter.formatDistance(distanceM);
  return (
    <ListRow
      leading={<IconBox icon="business-outline" />}
      title={spot.name}
      subtitle={joinDetails([distance, describeTariff(spot, formatter)])}
      {...rowProps}
    />
  );
}
