import type { LibrarySort } from '../../domain/library/sorting';
import { newId } from '../../state/fresh';
import { useAppStore } from '../../state/hooks';
import { selectPerfumeCount } from '../../state/selectors/records';
import { useOpenOverlay } from '../overlays/contexts';
import { Button } from '../ui/Button';
import { NewPerfumeSheet } from './NewPerfumeSheet';
import { PerfumePicker } from './PerfumePicker';

/** Asks for a perfume, which need not be in the library yet. */
export function usePickOrAddPerfume(sort: LibrarySort, title?: string) {
  const store = useAppStore();
  const open = useOpenOverlay();

  return (onChosen: (perfumeId: string) => void) => {
    const add = () => open(<NewPerfumeSheet id={newId()} onAdded={onChosen} />);
    if (selectPerfumeCount(store.getState()) === 0) {
      add();
      return;
    }
    const closePicker = open(
      <PerfumePicker
        title={title}
        sort={sort}
        onPick={perfume => onChosen(perfume.id)}
        footer={
          <Button
            look="tonal"
            icon="plus"
            label="New perfume"
            onPress={() => {
              closePicker();
              add();
            }}
          />
        }
      />,
    );
  };
}
