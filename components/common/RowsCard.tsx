import { Children, type ReactNode } from 'react';

import { Card, ListCard } from './Card';
import { Text } from './Text';

interface RowsCardProps {
  title: string;
  accessory?: ReactNode;
  emptyMessage: string;
  children: ReactNode;
}

/** A titled `ListCard` that shows `emptyMessage` while it has no rows. */
export function RowsCard({ emptyMessage, children, ...cardProps }: RowsCardProps) {
  if (Children.count(children) > 0) return <ListCard {...cardProps}>{children}</ListCard>;
  return (
    <Card {...cardProps}>
      <Text variant="secondary">{emptyMessage}</Text>
    </Card>
  );
}
