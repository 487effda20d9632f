import { useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { OpeningScreen } from '../../screens/settings/OpeningScreen';
import { RecoveryScreen } from '../../screens/settings/RecoveryScreen';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLoadStatus } from '../../state/slices/storageSlice';
import { loadJournal, saveNow } from '../../state/thunks/storage';

/** Shows the app only once the stored journal has loaded. */
export function JournalGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLoadStatus);

  useEffect(() => {
    dispatch(loadJournal());
    // Saves wait on a timer, and Android pauses timers in the background.
    const subscription = AppState.addEventListener('change', () =>
      dispatch(saveNow()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  if (status === 'idle' || status === 'loading') {
    return <OpeningScreen />;
  }
  return status === 'ready' ? children : <RecoveryScreen fault={status} />;
}
