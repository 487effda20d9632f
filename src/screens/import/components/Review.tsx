import { ActivityIndicator } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../state/hooks';
import {
  selectImporter,
  selectPreview,
} from '../../../state/slices/importerSlice';
import { useColors } from '../../../theme/useTheme';
import { FoundPerfumes } from './FoundPerfumes';
import { PreviewFields } from './PreviewFields';
import { Revealed } from './Revealed';

/** What the text gave: nothing yet, a wait, or perfumes to check. */
export function Review() {
  const { primary } = useColors();
  const { requestId, previews, chosen, attempt } =
    useAppSelector(selectImporter);
  const preview = useAppSelector(selectPreview);

  if (requestId) {
    return (
      <Revealed cue={requestId}>
        <Card>
          <Row gap="md">
            <ActivityIndicator aria-hidden color={primary} />
            <Text role="status">Reading the description…</Text>
          </Row>
        </Card>
      </Revealed>
    );
  }
  if (previews.length === 0) {
    return (
      <EmptyState
        icon="text-box-search-outline"
        title="You check it first"
        message="The name, notes and character will show here. Nothing joins your library until you save it."
      />
    );
  }
  return (
    <Revealed key={attempt} cue={chosen}>
      {previews.length > 1 && <FoundPerfumes />}
      {preview && <PreviewFields {...preview} />}
    </Revealed>
  );
}
