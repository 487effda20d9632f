import { Keyboard } from 'react-native';
import { showToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { PROMPT } from '../../../domain/import/prompt';
import { useServices } from '../../../services/useServices';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectImporter } from '../../../state/slices/importerSlice';
import { previewFile, previewJson } from '../../../state/thunks/importer';
import { SourceField } from './SourceField';

export function JsonSource() {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const { sources } = useAppSelector(selectImporter);
  const description = sources.description.text.trim();

  const copyPrompt = () =>
    clipboard.copy(PROMPT + description).then(
      () => showToast('Prompt copied'),
      () => showToast('Could not copy the prompt. Try again.'),
    );

  return (
    <>
      <Card title="Ask any assistant">
        <Text variant="detail" color="muted">
          {description
            ? 'Give it our prompt. The text that you pasted is copied with it.'
            : 'Give it our prompt, followed by a description of the perfume.'}
        </Text>
        <Button
          look="tonal"
          icon="content-copy"
          label="Copy prompt"
          onPress={copyPrompt}
        />
      </Card>
      <Card title="Paste its reply">
        <SourceField
          mode="json"
          label="JSON"
          placeholder='{"name": "Cedar Dusk", …}'
        />
        <Row wrap gap="sm">
          <Button
            fill
            look="tonal"
            label="Choose file"
            onPress={() => dispatch(previewFile())}
          />
          <Button
            fill
            label="Preview"
            disabled={sources.json.text.trim() === ''}
            onPress={() => {
              Keyboard.dismiss();
              dispatch(previewJson());
            }}
          />
        </Row>
      </Card>
    </>
  );
}
