import { StyleSheet } from 'react-native';
import { useOpenOverlay } from '../../../components/overlays/contexts';
import { PerfumePicker } from '../../../components/perfume/PerfumePicker';
import { Swatch } from '../../../components/perfume/Swatch';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import {
  MOST_PERFUMES,
  suits,
  type VideoKind,
} from '../../../domain/video/timeline';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectVideoPerfumes } from '../../../state/selectors/video';
import {
  videoPerfumeAdded,
  videoPerfumeRemoved,
} from '../../../state/slices/videoSlice';
import { space } from '../../../theme/spacing';

export function ChosenPerfumes({ kind }: { kind: VideoKind }) {
  const dispatch = useAppDispatch();
  const open = useOpenOverlay();
  const chosen = useAppSelector(selectVideoPerfumes);

  const pickAnother = () =>
    open(
      <PerfumePicker
        only={perfume => suits(kind, perfume) && !chosen.includes(perfume)}
        onPick={({ id }) => dispatch(videoPerfumeAdded(id))}
      />,
    );

  return (
    <Card
      title={`Perfumes (${chosen.length} of ${MOST_PERFUMES})`}
      actions={
        <IconButton
          look="text"
          label="Add perfume"
          icon="plus"
          disabled={chosen.length === MOST_PERFUMES}
          onPress={pickAnother}
        />
      }
    >
      {chosen.map(perfume => (
        <Row key={perfume.id} gap="md" style={styles.row}>
          <Swatch perfume={perfume} size={40} />
          <Column fill>
            <Text variant="name">{perfume.name}</Text>
            {!suits(kind, perfume) && (
              <Text variant="caption" color="warning">
                Left out: it has no notes
              </Text>
            )}
          </Column>
          <IconButton
            label={`Remove ${perfume.name}`}
            icon="close"
            onPress={() => dispatch(videoPerfumeRemoved(perfume.id))}
          />
        </Row>
      ))}
    </Card>
  );
}

// Lines each Remove up under Add.
const styles = StyleSheet.create({ row: { marginRight: -space.md } });
