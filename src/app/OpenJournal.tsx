import { useFinishSheet } from './hooks/useFinishSheet';
import { useOfferToContinue } from './hooks/useOfferToContinue';
import { useTodayKeeper } from './hooks/useTodayKeeper';
import { RootNavigator } from './navigation/RootNavigator';

/** The app once its journal has loaded. */
export function OpenJournal() {
  return (
    <>
      <RootNavigator />
      <Watchers />
    </>
  );
}

// Apart from the navigator, so that what they watch never re-renders it.
function Watchers() {
  useTodayKeeper();
  useFinishSheet();
  useOfferToContinue();
  return null;
}
