import type { ReactNode } from 'react';

import { Card, Column } from '@ui/layout';
import { Text } from '@ui/Text';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="s">
      <Text role="heading" variant="label" tone="textSoft">
        {title}
      </Text>
      <Card gap="gutter">{children}</Card>
    </Column>
  );
}

interface Words {
  label: string;
  detail: string;
}

export function Setting({ label, detail, children }: Words & { children?: ReactNode }) {
  return (
    <Column gap="m">
      <Column>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" tone="textSoft">
          {detail}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
