import { Flow } from '../../components/layout/Flow';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import {
  useAppNavigation,
  useParams,
} from '../../components/navigation/routes';
import { useLeaveWhen } from '../../components/navigation/useLeaveWhen';
import { useWearSheet } from '../../components/overlays/useWearSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { newId } from '../../state/fresh';
import { useAppSelector } from '../../state/hooks';
import { selectPerfume } from '../../state/selectors/records';
import { BottlesCard } from './components/BottlesCard';
import { NotesCard } from './components/NotesCard';
import { PerfumeHeader } from './components/PerfumeHeader';
import { WearsCard } from './components/WearsCard';

export function PerfumeScreen() {
  const { perfumeId } = useParams<'Perfume'>();
  const { navigate } = useAppNavigation();
  const openWearSheet = useWearSheet();
  const perfume = useAppSelector(state => selectPerfume(state, perfumeId));
  useLeaveWhen(!perfume);

  return (
    perfume && (
      <Screen header={<PerfumeHeader perfume={perfume} />}>
        <Scroll>
          <Row wrap gap="sm">
            <Button
              fill
              icon="spray"
              label="Log wear"
              onPress={() => openWearSheet({ perfumeId })}
            />
            <Button
              fill
              look="tonal"
              icon="plus"
              label="Add bottle"
              onPress={() =>
                navigate('BottleEditor', {
                  bottleId: newId(),
                  preset: { perfumeId },
                })
              }
            />
          </Row>
          <Flow>
            <>
              <NotesCard perfume={perfume} />
              <BottlesCard perfume={perfume} />
              {perfume.memory ? (
                <Card title="Memory">
                  <Text variant="quote" selectable>
                    {perfume.memory}
                  </Text>
                </Card>
              ) : null}
            </>
            <WearsCard perfumeId={perfumeId} />
          </Flow>
        </Scroll>
      </Screen>
    )
  );
}
