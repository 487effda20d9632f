import { useEffect } from 'react';
import { useServices } from '../../services/useServices';

/** Has the screen reader say a message when it appears. A role alone does not, on phones. */
export function useAnnouncement(message: string | undefined): void {
  const { display } = useServices();
  useEffect(() => {
    if (message) {
      display.announce(message);
    }
  }, [display, message]);
}
