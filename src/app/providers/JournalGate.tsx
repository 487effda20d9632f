import type { PropsWithChildren } from 'react';

export function JournalGate({ children }: PropsWithChildren) {
  return children;
}
