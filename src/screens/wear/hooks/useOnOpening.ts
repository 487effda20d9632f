import { useState } from 'react';
import { useAppStore } from '../../../state/hooks';
import type { RootState } from '../../../state/store';

/** Reads the store once, so that nothing on the sheet moves under a finger. */
export function useOnOpening<Value>(select: (state: RootState) => Value) {
  const store = useAppStore();
  return useState(() => select(store.getState()))[0];
}
