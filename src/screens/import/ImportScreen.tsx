import { Segmented } from '../../components/forms/Segmented';
import { Flow } from '../../components/layout/Flow';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { StackHeader } from '../../components/layout/StackHeader';
import { useOpenInLibrary } from '../../components/navigation/useOpenInLibrary';
import { Button } from '../../components/ui/Button';
import type { Names } from '../../domain/records/names';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  importModeChosen,
  selectImporter,
  selectPreview,
  type ImportMode,
} from '../../state/slices/importerSlice';
import { acceptPreview } from '../../state/thunks/importer';
import { DescriptionSource } from './components/DescriptionSource';
import { JsonSource } from './components/JsonSource';
import { Review } from './components/Review';

const MODE_NAMES: Names<ImportMode> = {
  description: 'Paste text',
  json: 'Paste JSON',
};

export function ImportScreen() {
  const dispatch = useAppDispatch();
  const openInLibrary = useOpenInLibrary();
  const { mode } = useAppSelector(selectImporter);
  const preview = useAppSelector(selectPreview);

  const openEditor = () => {
    const perfumeId = dispatch(acceptPreview());
    if (perfumeId) {
      openInLibrary('PerfumeEditor', { perfumeId });
    }
  };

  return (
    <Screen
      header={<StackHeader title="Import a perfume" />}
      footer={preview && <Button label="Continue" onPress={openEditor} />}
    >
      <Scroll>
        <Flow narrowest={270}>
          <>
            <Segmented
              label="Way to import"
              names={MODE_NAMES}
              value={mode}
              onChange={chosen => dispatch(importModeChosen(chosen))}
            />
            {mode === 'json' ? <JsonSource /> : <DescriptionSource />}
          </>
          <Review />
        </Flow>
      </Scroll>
    </Screen>
  );
}
