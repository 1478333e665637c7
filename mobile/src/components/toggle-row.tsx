import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './list-row';
import { Toggle, type ToggleProps } from './toggle';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & Omit<ToggleProps, 'label'>;

export function ToggleRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle label={rowProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
