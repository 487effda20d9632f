import { useState } from 'react';
import { SearchBox } from '../../../components/forms/SearchBox';
import { Swatch } from '../../../components/perfume/Swatch';
import { Card } from '../../../components/ui/Card';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { CONCENTRATION_NAMES } from '../../../domain/records/names';
import { fold } from '../../../domain/text/fold';
import { matcherFor } from '../../../domain/text/search';
import { counted, dotted } from '../../../domain/text/wording';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  previewChosen,
  selectImporter,
} from '../../../state/slices/importerSlice';

const MOST_SHOWN = 5;

export function FoundPerfumes() {
  const dispatch = useAppDispatch();
  const { previews, chosen } = useAppSelector(selectImporter);
  const [search, setSearch] = useState('');
  const title = `Choose one of ${counted(previews.length, 'perfume')}`;
  useAnnouncement(title);

  const isMatch = matcherFor(search);
  const matches = previews
    .map(({ values }, index) => ({ values, index }))
    .filter(({ values }) => isMatch(fold(`${values.name} ${values.brand}`)));
  const unshown = matches.length - MOST_SHOWN;

  return (
    <Card title={title}>
      {previews.length > MOST_SHOWN && (
        <SearchBox value={search} onChange={setSearch} />
      )}
      <Column role="radiogroup" aria-label={title}>
        {matches.slice(0, MOST_SHOWN).map(({ values, index }) => (
          <MenuRow
            key={index}
            role="radio"
            aria-checked={index === chosen}
            label={values.name || 'No name'}
            note={dotted(
              values.brand,
              values.concentration && CONCENTRATION_NAMES[values.concentration],
            )}
            picture={<Swatch perfume={values} size={40} />}
            endIcon={index === chosen ? 'radiobox-marked' : 'radiobox-blank'}
            onPress={() => dispatch(previewChosen(index))}
          />
        ))}
      </Column>
      {(unshown > 0 || matches.length === 0) && (
        <Text variant="detail" color="muted">
          {unshown > 0
            ? `Search to find ${counted(unshown, 'other')}.`
            : 'No matches. Try fewer or shorter words.'}
        </Text>
      )}
    </Card>
  );
}
