import type { ReactElement, ReactNode } from 'react';
import { CardGroup } from './Card';
import { Column } from './Flex';
import { Caption, SectionLabel } from './Text';

interface SettingsGroupProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

/** A titled card of rows. */
export function SettingsGroup({
  title,
  footnote,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <CardGroup>{children}</CardGroup>
      {footnote ? <Caption>{footnote}</Caption> : null}
    </Column>
  );
}
