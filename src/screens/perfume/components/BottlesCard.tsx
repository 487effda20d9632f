import { useState } from 'react';
import { BottleRow } from '../../../components/bottle/BottleRow';
import { OwnershipBadge } from '../../../components/perfume/OwnershipBadge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divided } from '../../../components/ui/Divided';
import { Row } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { currentFirst } from '../../../domain/bottles/order';
import { useAppSelector } from '../../../state/hooks';
import { selectBottlesOf } from '../../../state/selectors/records';
import type { Perfume } from '../../../domain/records/perfume';

const SHOWN_AT_FIRST = 4;

export function BottlesCard({ perfume }: { perfume: Perfume }) {
  const bottles = useAppSelector(state => selectBottlesOf(state, perfume.id));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Heading>Bottles</Heading>
        <OwnershipBadge ownership={perfume.ownership} />
      </Row>
      {bottles.length === 0 ? (
        <Text variant="detail" color="muted">
          Add a bottle, decant or sample to follow it to its last drop.
        </Text>
      ) : (
        <Divided>
          {currentFirst(bottles)
            .slice(0, shown)
            .map(({ id }) => (
              <BottleRow key={id} bottleId={id} />
            ))}
        </Divided>
      )}
      {bottles.length > shown && (
        <Button
          look="tonal"
          label={`Show all ${bottles.length} bottles`}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Card>
  );
}
