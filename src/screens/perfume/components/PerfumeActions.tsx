import { useAppNavigation } from '../../../components/navigation/routes';
import { showToast } from '../../../components/overlays/toast';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { IconButton } from '../../../components/ui/IconButton';
import type { Perfume } from '../../../domain/records/perfume';
import { counted } from '../../../domain/text/wording';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  selectBottlesOf,
  selectWearsOf,
} from '../../../state/selectors/records';
import { perfumeDeleted } from '../../../state/slices/journalSlice';

export function PerfumeActions({ perfume }: { perfume: Perfume }) {
  const { id: perfumeId, name } = perfume;
  const dispatch = useAppDispatch();
  const { navigate } = useAppNavigation();
  const { choose, confirm } = useDialogs();
  const bottles = useAppSelector(
    state => selectBottlesOf(state, perfumeId).length,
  );
  const wears = useAppSelector(state => selectWearsOf(state, perfumeId).length);

  const remove = async () => {
    const belongings =
      bottles + wears > 0
        ? `Its ${counted(bottles, 'bottle')} and ${counted(wears, 'wear')} go with it.`
        : 'It has no bottles or wears.';
    if (
      await confirm({
        title: `Delete ${name}?`,
        message: `${belongings} This cannot be undone.`,
        confirm: 'Delete',
        danger: true,
      })
    ) {
      dispatch(perfumeDeleted(perfumeId));
      showToast(`${name} deleted`);
    }
  };

  const showMore = async () => {
    const run = await choose({
      title: name,
      items: [
        {
          label: 'Make video',
          icon: 'movie-open-outline',
          value: () => navigate('Video', { perfumeId }),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          danger: true,
          value: remove,
        },
      ],
    });
    run?.();
  };

  return (
    <>
      <IconButton
        look="onGradient"
        label="Edit"
        icon="pencil-outline"
        onPress={() => navigate('PerfumeEditor', { perfumeId })}
      />
      <IconButton
        look="onGradient"
        label="Share image"
        icon="share-variant-outline"
        onPress={() =>
          navigate('Share', { subject: { kind: 'perfume', perfumeId } })
        }
      />
      <IconButton
        look="onGradient"
        label="More"
        icon="dots-vertical"
        onPress={showMore}
      />
    </>
  );
}
