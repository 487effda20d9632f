import { BarRow } from '../../../../components/charts/BarRow';
import { useAppNavigation } from '../../../../components/navigation/routes';
import { useOpenOverlay } from '../../../../components/overlays/contexts';
import {
  MOVEMENT_NAMES,
  shareOfMost,
  type Movement,
} from '../../../../domain/shelf/movements';
import {
  describeAmount,
  describeUnsized,
} from '../../../../domain/shelf/wording';
import { spoken } from '../../../../domain/text/wording';
import { useAppSelector } from '../../../../state/hooks';
import { selectInAndOut } from '../../../../state/selectors/empties';
import { useColors } from '../../../../theme/useTheme';
import { MovedSheet } from './MovedSheet';

interface Props {
  movement: Movement;
  year: number;
}

const COLORS = {
  acquired: 'accent',
  emptied: 'primary',
  parted: 'muted',
} as const;

export function MovementBar({ movement, year }: Props) {
  const open = useOpenOverlay();
  const { navigate } = useAppNavigation();
  const color = useColors()[COLORS[movement]];
  const figures = useAppSelector(state => selectInAndOut(state, year));
  const amount = figures[movement];
  const label = MOVEMENT_NAMES[movement];
  const note = describeUnsized(amount);

  const showBottles = () =>
    open(
      <MovedSheet
        movement={movement}
        year={year}
        onPick={bottleId => navigate('Bottle', { bottleId })}
      />,
    );

  return (
    <BarRow
      label={label}
      note={note}
      value={describeAmount(amount)}
      name={spoken(`${label}: ${describeAmount(amount, spoken)}`, note)}
      fills={[{ amount: shareOfMost(figures, movement), color }]}
      most={1}
      onPress={amount.count > 0 ? showBottles : undefined}
    />
  );
}
