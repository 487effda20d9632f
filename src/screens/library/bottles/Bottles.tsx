import { useSelection } from '../../../components/navigation/selection';
import { STANDING_NAMES } from '../../../domain/shelf/supply';
import { useAppSelector } from '../../../state/hooks';
import { selectHoldings } from '../../../state/selectors/supply';
import { CardSections } from '../CardSections';
import { BottleCard } from './BottleCard';
import { NoBottles } from './NoBottles';
import { SupplyCard } from './SupplyCard';

export function Bottles() {
  const sections = useAppSelector(selectHoldings);
  const { bottleId } = useSelection();

  return sections.length === 0 ? (
    <NoBottles />
  ) : (
    <CardSections
      header={<SupplyCard />}
      sections={sections}
      titles={STANDING_NAMES}
      cardFor={({ bottle }) => (
        <BottleCard bottleId={bottle.id} selected={bottle.id === bottleId} />
      )}
    />
  );
}
