import type { ReactNode } from 'react';

import { IconBox } from '@/components/icon-box';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import type { Template } from '@/features/rates/rate-templates';

type Props<Values> = {
  title: string;
  templates: Template<Values>[];
  onSelect: (values: Values) => void;
  onClose: () => void;
};

export function TemplateSheet<Values>({
  title,
  templates,
  onSelect,
  onClose,
}: Props<Values>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {templates.map((template) => (
          <ListRow
            key={template.title}
            leading={<IconBox icon={template.icon} />}
            title={template.title}
            subtitle={template.example}
            onPress={() => {
              onClose();
              onSelect(template.values);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
