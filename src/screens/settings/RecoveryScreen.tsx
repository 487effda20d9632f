import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { TabHeader } from '../../components/layout/TabHeader';
import { showToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Flow } from '../../components/layout/Flow';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppDispatch } from '../../state/hooks';
import type { LoadFault } from '../../state/persistence/loadError';
import { loadJournal } from '../../state/thunks/storage';
import { DeleteAllCard } from './components/DeleteAllCard';
import { RescueCard } from './components/RescueCard';

const CAUSES: Record<LoadFault, string> = {
  unreadable:
    'The device’s storage could not be read. This often passes, so retry, or restart the device.',
  damaged:
    'Part of what is stored is damaged or missing. The rest can still be rescued.',
  newer:
    'It was saved by a newer version of Lastdrop. Update the app to open it.',
  migration:
    'It could not be brought up to date for this version of Lastdrop. Check for an update.',
};

export function RecoveryScreen({ fault }: { fault: LoadFault }) {
  const dispatch = useAppDispatch();

  async function onRetry() {
    if (!(await dispatch(loadJournal()))) {
      showToast('It still does not open');
    }
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Recovery"
          subtitle="Nothing is changed until you choose"
        />
      }
    >
      <Scroll>
        <Flow>
          <Card>
            <EmptyState
              icon="book-alert-outline"
              title="Your journal did not open"
              message={CAUSES[fault]}
            >
              <Button icon="refresh" label="Retry" onPress={onRetry} />
            </EmptyState>
          </Card>
          <>
            <RescueCard />
            <DeleteAllCard />
          </>
        </Flow>
      </Scroll>
    </Screen>
  );
}
