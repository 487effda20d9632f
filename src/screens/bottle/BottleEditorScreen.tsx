import { useDeleteBottle } from '../../components/bottle/useDeleteBottle';
import { CheckRow } from '../../components/forms/CheckRow';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Flow } from '../../components/layout/Flow';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { StackHeader } from '../../components/layout/StackHeader';
import {
  useAppNavigation,
  useParams,
} from '../../components/navigation/routes';
import { useLeaveWhen } from '../../components/navigation/useLeaveWhen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import {
  notOwnedWarning,
  offersToMarkOwned,
} from '../../domain/perfumes/warnings';
import { useAppDispatch } from '../../state/hooks';
import { saveBottle } from '../../state/thunks/bottles';
import { ContentsFields } from './components/ContentsFields';
import { PurchaseFields } from './components/PurchaseFields';
import { VerdictFields } from './components/VerdictFields';
import { useBottleForm } from './hooks/useBottleForm';

export function BottleEditorScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const deleteBottle = useDeleteBottle();
  const { bottleId, preset } = useParams<'BottleEditor'>();
  const { form, saved, perfume, settled } = useBottleForm(bottleId, preset);
  useLeaveGuard(form);
  useLeaveWhen(!perfume);
  if (!perfume) {
    return null;
  }

  // For a bottle that this Save empties, the finishing sheet asks instead.
  const wasEmptiedEarlier =
    settled.status === 'empty' && (!saved || saved.status === 'empty');

  const save = () => {
    if (form.submit(state => dispatch(saveBottle(bottleId, state)))) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      header={
        <StackHeader
          title={saved ? 'Edit bottle' : 'New bottle'}
          subtitle={perfume.name}
        />
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Scroll refusals={form.refusals}>
        {!saved && offersToMarkOwned(perfume, settled.status) && (
          <CheckRow
            label="Mark the perfume as owned"
            note={notOwnedWarning(perfume)}
            checked={form.values.markOwned}
            onChange={markOwned => form.change({ markOwned })}
          />
        )}
        <Flow>
          <>
            <ContentsFields form={form} settled={settled} />
            {wasEmptiedEarlier && (
              <Card title="Last word">
                <VerdictFields {...form} />
              </Card>
            )}
          </>
          <>
            <PurchaseFields {...form} />
            {saved && (
              <Button
                look="danger"
                icon="trash-can-outline"
                label="Delete bottle"
                onPress={() => deleteBottle(bottleId)}
              />
            )}
          </>
        </Flow>
      </Scroll>
    </Screen>
  );
}
