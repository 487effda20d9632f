import { useState } from 'react';
import { useKeyHost } from '../../../components/assistant/useKeyHost';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { TextField } from '../../../components/forms/TextField';
import { showToast } from '../../../components/overlays/toast';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { hostOf, PROVIDER_NAMES } from '../../../domain/import/provider';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  providerEdited,
  selectConnectionErrors,
  selectProviderFields,
} from '../../../state/slices/assistantSlice';
import { removeKey, saveConnection } from '../../../state/thunks/assistant';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function AssistantCard() {
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const fields = useAppSelector(selectProviderFields);
  const errors = useAppSelector(selectConnectionErrors);
  const keyHost = useKeyHost();
  // Kept out of the store, where any action or row could carry it off.
  const [key, setKey] = useState('');
  const host = hostOf(fields.endpoint);

  const changeEndpoint = (endpoint: string) => {
    if (host && host !== hostOf(endpoint)) {
      setKey('');
    }
    dispatch(providerEdited({ endpoint }));
  };

  const save = async () => {
    try {
      if (await dispatch(saveConnection({ ...fields, key }))) {
        setKey('');
        showToast('Assistant saved');
      }
    } catch {
      showToast('Could not save the key. Try again.');
    }
  };

  const remove = async () => {
    const sure = await confirm({
      title: 'Remove the key?',
      message: 'Extract will be off until you enter a key again.',
      confirm: 'Remove',
      danger: true,
    });
    if (sure) {
      dispatch(removeKey()).then(
        () => showToast('Key removed'),
        () => showToast('Could not remove the key. Try again.'),
      );
    }
  };

  return (
    <Card title="AI assistant">
      <Text variant="detail" color="muted">
        Optional. With a key of your own, Import can turn a description into a
        perfume. Your journal is never sent.
      </Text>
      <ChoiceChips
        label="Provider"
        options={PROVIDER_NAMES}
        value={fields.endpoint}
        onChange={changeEndpoint}
      />
      <TextField
        {...VERBATIM}
        label="Endpoint"
        placeholder="Or any https:// address"
        inputMode="url"
        value={fields.endpoint}
        error={errors?.endpoint}
        onChange={changeEndpoint}
      />
      <TextField
        {...VERBATIM}
        label="Model"
        placeholder="As your provider names it"
        value={fields.model}
        error={errors?.model}
        onChange={model => dispatch(providerEdited({ model }))}
      />
      <TextField
        {...VERBATIM}
        secureTextEntry
        label="AI key"
        placeholder={keyHost && host === keyHost ? '••••••••••••' : undefined}
        hint={
          keyHost
            ? `A key for ${keyHost} is in secure storage.`
            : 'No key is stored.'
        }
        value={key}
        error={errors?.key}
        onChange={setKey}
      />
      {keyHost && host && host !== keyHost && (
        <Notice
          tone="warning"
          message="Saving another provider removes that key."
        />
      )}
      <Row wrap gap="sm">
        {keyHost && (
          <Button fill look="quiet" label="Remove key" onPress={remove} />
        )}
        <Button fill look="tonal" label="Save" onPress={save} />
      </Row>
    </Card>
  );
}
