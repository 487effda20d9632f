import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { tagLabelsOf } from '../../../domain/perfumes/tags';
import { NOTE_LAYER_NAMES } from '../../../domain/records/names';
import { NOTE_LAYERS, type Perfume } from '../../../domain/records/perfume';
import { PYRAMID_BOX, PYRAMID_TIERS } from '../../../theme/pyramidShape';
import { swatchOf } from '../../../theme/swatches';

export function NotesCard({ perfume }: { perfume: Perfume }) {
  const tags = tagLabelsOf(perfume);

  return (
    <Card title="Notes">
      <Row gap="md">
        <Svg aria-hidden {...PYRAMID_BOX}>
          {Object.values(PYRAMID_TIERS).map(({ path, shade, opacity }) => (
            <Path
              key={path}
              d={path}
              fill={swatchOf(perfume)[shade]}
              opacity={opacity}
            />
          ))}
        </Svg>
        <Column fill gap="xs">
          {NOTE_LAYERS.map(layer => (
            <View key={layer} accessible>
              <Text variant="label" color="muted">
                {NOTE_LAYER_NAMES[layer]}
              </Text>
              <Text color={perfume[layer].length > 0 ? 'text' : 'muted'}>
                {perfume[layer].join(', ') || 'None noted'}
              </Text>
            </View>
          ))}
        </Column>
      </Row>
      {tags.length > 0 && (
        <Row wrap gap="sm">
          {tags.map(tag => (
            <Badge key={tag} large tone="primary" label={tag} />
          ))}
        </Row>
      )}
      {perfume.perfumer ? (
        <Text variant="detail" color="muted">
          Composed by {perfume.perfumer}
        </Text>
      ) : null}
    </Card>
  );
}
