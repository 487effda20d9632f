import { suggest } from '../../domain/suggestions/suggest';
import type { SuggestedField } from '../../domain/suggestions/vocabulary';
import { useAppSelector } from '../../state/hooks';
import { selectVocabulary } from '../../state/selectors/suggestions';
import { Chip, ChipRow } from '../ui/Chip';

interface Props {
  field: SuggestedField;
  typed: string;
  taken: readonly string[];
  limit?: number;
  onPick(label: string): void;
}

export function Suggestions({ field, typed, taken, limit = 3, onPick }: Props) {
  const vocabulary = useAppSelector(state => selectVocabulary(state, field));
  const labels = suggest(vocabulary, typed, taken, limit);
  return (
    labels.length > 0 && (
      <ChipRow>
        {labels.map(label => (
          <Chip
            key={label}
            label={label}
            aria-label={`Use ${label}`}
            onPress={() => onPick(label)}
          />
        ))}
      </ChipRow>
    )
  );
}
