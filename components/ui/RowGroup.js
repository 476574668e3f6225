import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

/** Rows in one card, with hairlines between them, under an optional small heading. */
export function RowGroup({ title, children }) {
  return (
    <Column gap="s">
      {title && (
        <Text variant="caps" tone="secondary" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <Card padding={null} gap={null}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
