import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import {
  useAppNavigation,
  useParams,
} from '../../components/navigation/routes';
import { useLeaveWhen } from '../../components/navigation/useLeaveWhen';
import { useWearSheet } from '../../components/overlays/useWearSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { counted, dotted } from '../../domain/text/wording';
import { historyRows } from '../../domain/wears/history';
import { useAppSelector } from '../../state/hooks';
import { selectPerfume, selectWearsOf } from '../../state/selectors/records';
import { HistoryItem } from './components/HistoryItem';

export function HistoryScreen() {
  const { perfumeId } = useParams<'History'>();
  const perfume = useAppSelector(state => selectPerfume(state, perfumeId));
  const wears = useAppSelector(state => selectWearsOf(state, perfumeId));
  const { navigate } = useAppNavigation();
  const openWearSheet = useWearSheet();
  useLeaveWhen(!perfume);

  const header = (
    <StackHeader
      title="Wear history"
      subtitle={dotted(perfume?.name, counted(wears.length, 'wear'))}
      actions={
        wears.length > 0 && (
          <IconButton
            look="onGradient"
            label="Share"
            icon="share-variant-outline"
            onPress={() =>
              navigate('Share', { subject: { kind: 'history', perfumeId } })
            }
          />
        )
      }
    />
  );

  return (
    <Screen narrow header={header}>
      <List
        data={historyRows(wears)}
        getItemType={row => row.kind}

        renderItem={({ item }) => <HistoryItem row={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title="Not worn yet"
            message="Each wear you log is kept here, month by month."
          >
            <Button
              icon="spray"
              label="Log wear"
              onPress={() => openWearSheet({ perfumeId })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
