import { List } from '../../../../components/layout/List';
import { useOverlay } from '../../../../components/overlays/contexts';
import { Sheet } from '../../../../components/overlays/Sheet';
import type { Movement } from '../../../../domain/shelf/movements';
import {
  describeMoved,
  describeMovement,
} from '../../../../domain/shelf/wording';
import { useAppSelector } from '../../../../state/hooks';
import { selectMoved } from '../../../../state/selectors/empties';
import { MovedRow } from './MovedRow';

interface Props {
  movement: Movement;
  year: number;
  onPick(bottleId: string): void;
}

/** The bottles behind one of a year's figures. */
export function MovedSheet({ movement, year, onPick }: Props) {
  const { close } = useOverlay();
  const bottles = useAppSelector(state => selectMoved(state, movement, year));

  return (
    <Sheet tall title={describeMovement(movement, year)}>
      <List
        data={bottles}

        renderItem={({ item }) => (
          <MovedRow
            bottleId={item.id}
            note={describeMoved(movement, item)}
            onPress={() => {
              close();
              onPick(item.id);
            }}
          />
        )}
      />
    </Sheet>
  );
}
