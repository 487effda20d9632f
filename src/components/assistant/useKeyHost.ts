import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectKeyHost } from '../../state/slices/assistantSlice';
import { readConnection } from '../../state/thunks/assistant';

/** The host that there is a key for. Asks the keystore, which may have lost it. */
export function useKeyHost(): string | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(readConnection());
  }, [dispatch]);
  return useAppSelector(selectKeyHost);
}
