import { useAppNavigation } from '../../../components/navigation/routes';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { IconButton } from '../../../components/ui/IconButton';
import { UNDATED } from '../../../domain/shelf/movements';
import { counted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectShelves } from '../../../state/selectors/empties';
import { useAddPastEmpty } from './past/useAddPastEmpty';

const SHARE = 'Share a year’s shelf';

export function EmptiesActions() {
  const { navigate } = useAppNavigation();
  const { choose } = useDialogs();
  const add = useAddPastEmpty();
  const shelves = useAppSelector(selectShelves);
  const years = shelves
    .filter(({ key }) => key !== UNDATED)
    .map(({ key, items }) => ({
      value: key,
      label: String(key),
      note: counted(items.length, 'empty', 'empties'),
    }));

  async function share() {
    const year =
      years.length > 1
        ? await choose({ title: SHARE, items: years })
        : years[0]?.value;
    if (year) {
      navigate('Share', { subject: { kind: 'shelf', year } });
    }
  }

  return (
    <>
      {years.length > 0 && (
        <IconButton
          look="quiet"
          label={SHARE}
          icon="share-variant-outline"
          onPress={share}
        />
      )}
      {shelves.length > 0 && <IconButton look="primary" {...add} />}
    </>
  );
}
