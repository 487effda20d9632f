import { useDialogs } from '../../../components/overlays/useDialogs';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { valuesOf } from '../../../domain/records/names';
import { KIND_FILTER_NAMES } from '../../../domain/shelf/shelves';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  emptiesFiltered,
  selectEmptiesFilters,
} from '../../../state/slices/shelfSlice';

const KINDS = valuesOf(KIND_FILTER_NAMES).map(value => ({
  value,
  label: KIND_FILTER_NAMES[value],
}));

export function EmptiesFilters() {
  const dispatch = useAppDispatch();
  const { choose } = useDialogs();
  const { kind, buyAgain } = useAppSelector(selectEmptiesFilters);

  async function chooseKind() {
    const chosen = await choose({ title: 'Show', items: KINDS, chosen: kind });
    dispatch(emptiesFiltered({ kind: chosen ?? kind }));
  }

  return (
    <ChipRow>
      <Chip
        label={KIND_FILTER_NAMES[kind]}
        aria-label={`Kind: ${KIND_FILTER_NAMES[kind]}`}
        icon="chevron-down"
        look={kind === 'any' ? 'quiet' : 'primary'}
        onPress={chooseKind}
      />
      <Chip
        role="checkbox"
        label="Would buy again"
        aria-checked={buyAgain}
        icon={buyAgain ? 'check' : 'repeat'}
        look={buyAgain ? 'primary' : 'quiet'}
        onPress={() => dispatch(emptiesFiltered({ buyAgain: !buyAgain }))}
      />
    </ChipRow>
  );
}
