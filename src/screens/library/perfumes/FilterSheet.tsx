import { MultiChips } from '../../../components/forms/ChoiceChips';
import { useOverlay } from '../../../components/overlays/contexts';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import {
  countFilters,
  NO_FILTERS,
  type Filters,
} from '../../../domain/library/filters';
import {
  OWNERSHIP_NAMES,
  SEASON_NAMES,
  TIME_OF_DAY_NAMES,
} from '../../../domain/records/names';
import { counted } from '../../../domain/text/wording';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectShownPerfumes } from '../../../state/selectors/library';
import { selectLabelsInUse } from '../../../state/selectors/suggestions';
import {
  filtersChanged,
  selectFilters,
  selectSearch,
} from '../../../state/slices/librarySlice';

export function FilterSheet() {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const filters = useAppSelector(selectFilters);
  const shown = useAppSelector(
    state => selectShownPerfumes(state, selectSearch(state)).length,
  );
  const inUse = {
    scentTypes: useAppSelector(state => selectLabelsInUse(state, 'scentTypes')),
    scenes: useAppSelector(state => selectLabelsInUse(state, 'scenes')),
  };

  const group = <Name extends keyof Filters>(name: Name) => ({
    values: filters[name],
    onChange: (values: Filters[Name]) =>
      dispatch(filtersChanged({ [name]: values })),
  });

  const labelGroup = (name: keyof typeof inUse, label: string) => {
    // A chosen label stays on offer after its last perfume goes, so that it can be turned off.
    const options = [...new Set([...inUse[name], ...filters[name]])];
    return (
      options.length > 0 && (
        <MultiChips label={label} options={options} {...group(name)} />
      )
    );
  };

  return (
    <Sheet
      title="Filter"
      footer={
        <Row wrap gap="sm">
          <Button
            look="tonal"
            label="Clear"
            disabled={countFilters(filters) === 0}
            onPress={() => dispatch(filtersChanged(NO_FILTERS))}
          />
          <Button
            fill
            label={`Show ${counted(shown, 'perfume')}`}
            onPress={close}
          />
        </Row>
      }
    >
      <MultiChips
        label="Ownership"
        options={OWNERSHIP_NAMES}
        {...group('ownership')}
      />
      {labelGroup('scentTypes', 'Scent type')}
      <MultiChips label="Season" options={SEASON_NAMES} {...group('seasons')} />
      <MultiChips
        label="Time of day"
        options={TIME_OF_DAY_NAMES}
        {...group('timesOfDay')}
      />
      {labelGroup('scenes', 'Scene')}
    </Sheet>
  );
}
