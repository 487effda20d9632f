import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/routes';
import type { Form } from './useDraft';

/** Asks before an unsaved form's screen goes: by Back, a swipe, or a choice beside it. */
export function useLeaveGuard({
  isUnsaved,
  discard,
}: Pick<Form<unknown>, 'isUnsaved' | 'discard'>): void {
  const navigation = useAppNavigation();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        const asks = isUnsaved();
        if (asks) {
          event.preventDefault();
        }
        if ((await discard()) && asks) {
          navigation.dispatch(event.data.action);
        }
      }),
    [navigation, isUnsaved, discard],
  );
}
