import { Segmented } from '../../components/forms/Segmented';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectView, viewChosen } from '../../state/slices/librarySlice';
import { bottlesView } from './bottles/bottlesView';
import { emptiesView } from './empties/emptiesView';
import { perfumesView } from './perfumes/perfumesView';

const VIEWS = {
  perfumes: perfumesView,
  bottles: bottlesView,
  empties: emptiesView,
};
const VIEW_NAMES = {
  perfumes: 'Perfumes',
  bottles: 'Bottles',
  empties: 'Empties',
};

export function LibraryScreen() {
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectView);
  const { selectSubtitle, Actions, Body } = VIEWS[view];
  const subtitle = useAppSelector(selectSubtitle);

  return (
    <Screen
      header={
        <TabHeader title="Library" subtitle={subtitle} actions={<Actions />}>
          <Segmented
            label="View"
            names={VIEW_NAMES}
            value={view}
            onChange={chosen => dispatch(viewChosen(chosen))}
          />
        </TabHeader>
      }
    >
      <Body />
    </Screen>
  );
}
