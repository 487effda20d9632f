import type { PropsWithChildren } from 'react';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';

/** A few quiet lines, under a small title if they need one. */
export function Explanation({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <Column gap="xs">
      {title ? <Text variant="strong">{title}</Text> : null}
      <Text variant="detail" color="muted">
        {children}
      </Text>
    </Column>
  );
}
