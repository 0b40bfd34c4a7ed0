import type { ReactElement } from 'react';
import { Card } from './Card';
import { Text } from './Text';

/** The empty state of a list that shares its screen with other content. */
export function EmptyCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}
