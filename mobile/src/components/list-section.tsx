import type { ReactNode } from 'react';

import { ListGroup } from './list-group';
import { SectionHeader } from './section-header';

export function ListSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}
