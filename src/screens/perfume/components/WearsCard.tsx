import { useAppNavigation } from '../../../components/navigation/routes';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divided } from '../../../components/ui/Divided';
import { Text } from '../../../components/ui/Text';
import { WearRow } from '../../../components/wear/WearRow';
import { counted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectWearsOf } from '../../../state/selectors/records';

const SHOWN = 10;

export function WearsCard({ perfumeId }: { perfumeId: string }) {
  const { navigate } = useAppNavigation();
  const wears = useAppSelector(state => selectWearsOf(state, perfumeId));

  return (
    <Card title="Recent wears">
      {wears.length === 0 ? (
        <Text variant="detail" color="muted">
          Each wear you log is kept here, with its note.
        </Text>
      ) : (
        <>
          <Divided>
            {wears
              .slice(-SHOWN)
              .reverse()
              .map(wear => (
                <WearRow key={wear.id} wear={wear} />
              ))}
          </Divided>
          <Button
            look="tonal"
            label={`Full history (${counted(wears.length, 'wear')})`}
            onPress={() => navigate('History', { perfumeId })}
          />
        </>
      )}
    </Card>
  );
}
