import type { PropsWithChildren } from 'react';
import { Column } from '../../../components/ui/Stack';
import { Heading } from '../../../components/ui/Text';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="xs">
      <Heading aria-level={3} variant="label" color="muted">
        {title}
      </Heading>
      {children}
    </Column>
  );
}
