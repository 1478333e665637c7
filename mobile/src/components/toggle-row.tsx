import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './list-row';
import { Toggle } from './toggle';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function ToggleRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle label={rowProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
