import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppSelector } from '../../state/hooks';
import { selectPerfumeCount } from '../../state/selectors/records';
import { selectView } from '../../state/slices/librarySlice';

const WORDS = {
  welcome: {
    icon: 'book-open-page-variant-outline',
    title: 'Your perfume journal',
    message:
      'Each perfume you add opens here. Nothing leaves this device unless you send it.',
  },
  perfumes: {
    icon: 'flower-tulip-outline',
    title: 'Choose a perfume',
    message: 'Its notes, bottles and wears open here.',
  },
  bottles: {
    icon: 'bottle-tonic-outline',
    title: 'Choose a bottle',
    message: 'See how much is left, and how long that will last.',
  },
  empties: {
    icon: 'check-decagram-outline',
    title: 'Choose an empty',
    message: 'See how long it lasted, and what each wear cost.',
  },
} as const;

export function LibraryPlaceholder() {
  const words = useAppSelector(
    state =>
      WORDS[selectPerfumeCount(state) > 0 ? selectView(state) : 'welcome'],
  );
  return (
    <Screen>
      <Scroll>
        <EmptyState {...words} />
      </Scroll>
    </Screen>
  );
}
