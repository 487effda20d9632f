import { Keyboard } from 'react-native';
import { useKeyHost } from '../../../components/assistant/useKeyHost';
import { useAppNavigation } from '../../../components/navigation/routes';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useServices, useSignal } from '../../../services/useServices';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  importModeChosen,
  selectImporter,
} from '../../../state/slices/importerSlice';
import { extractDescription } from '../../../state/thunks/importer';
import { SourceField } from './SourceField';

const OFFLINE = 'You are offline, and Extract needs a connection.';
const NO_KEY = 'Extract needs a key for an AI provider of your own.';

export function DescriptionSource() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const online = useSignal(useServices().online);
  const host = useKeyHost();
  const { sources, requestId } = useAppSelector(selectImporter);
  const { text, problem } = sources.description;
  const obstacle = online ? !host && NO_KEY : OFFLINE;

  return (
    <Card>
      <SourceField
        mode="description"
        label="Description"
        placeholder="Paste a product page, a review or your own notes"
      />
      {obstacle ? (
        <Notice tone="info" message={obstacle} />
      ) : (
        <Text variant="detail" color="muted">
          Extract sends only this text and our prompt to {host}.
        </Text>
      )}
      <Button
        label="Extract"
        icon="auto-fix"
        disabled={Boolean(obstacle || requestId) || text.trim() === ''}
        onPress={() => {
          Keyboard.dismiss();
          dispatch(extractDescription());
        }}
      />
      {(obstacle || problem) && (
        <Button
          look="tonal"
          label="Paste JSON instead"
          onPress={() => dispatch(importModeChosen('json'))}
        />
      )}
      {obstacle === NO_KEY && (
        <Button
          look="text"
          label="Add a key in Settings"
          onPress={() => navigation.popTo('Tabs', { screen: 'Settings' })}
        />
      )}
    </Card>
  );
}
