import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/Flex';
import { Caption, Text } from '../../components/Text';

interface InsightCardProps {
  title: string;
  /** States in words what the chart shows, or why there is none. */
  summary: string;
  children?: ReactNode;
}

export function InsightCard({
  title,
  summary,
  children,
}: InsightCardProps): ReactElement {
  return (
    <Card>
      <Column>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Caption>{summary}</Caption>
      </Column>
      {children}
    </Card>
  );
}
