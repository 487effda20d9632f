import type { LibrarySort } from '../../domain/library/sorting';
import { newId } from '../../state/fresh';
import { useAppStore } from '../../state/hooks';
import { selectPerfumeCount } from '../../state/selectors/records';
import { useOpenOverlay } from '../overlays/contexts';
import { NewPerfumeSheet } from './NewPerfumeSheet';
import { PerfumePicker } from './PerfumePicker';

/** Asks for a perfume, which need not be in the library yet. */
export function usePickOrAddPerfume(sort: LibrarySort, title?: string) {
  const store = useAppStore();
  const open = useOpenOverlay();

  return (onChosen: (perfumeId: string) => void) => {
    const add = (name = '') =>
      open(<NewPerfumeSheet id={newId()} name={name} onAdded={onChosen} />);
    if (selectPerfumeCount(store.getState()) === 0) {
      add();
      return;
    }
    open(
      <PerfumePicker
        title={title}
        sort={sort}
        onPick={perfume => onChosen(perfume.id)}
        onNew={add}
      />,
    );
  };
}
