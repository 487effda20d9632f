import { useBottleFacts } from '../../components/bottle/useBottleFacts';
import { CheckRow } from '../../components/forms/CheckRow';
import { useDraft } from '../../components/forms/useDraft';
import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { describeBottle } from '../../domain/bottles/wording';
import { finishValues } from '../../domain/forms/bottleForm';
import { useAppDispatch } from '../../state/hooks';
import { draftClosed } from '../../state/slices/draftsSlice';
import type { Finishing } from '../../state/slices/finishingSlice';
import { saveFinish } from '../../state/thunks/finishing';
import { applyUndo } from '../../state/thunks/undo';
import { FinishSummary } from './components/FinishSummary';
import { VerdictFields } from './components/VerdictFields';

/** The bottle is already empty, so closing this any way but Undo keeps the answers. */
export function FinishSheet({ bottle, undo }: Finishing) {
  const { id } = bottle;
  const dispatch = useAppDispatch();
  const facts = useBottleFacts(id);
  const form = useDraft('finish', id, finishValues(bottle));
  if (!facts) {
    return null;
  }
  const { values, refusals, change } = form;
  const done = () => form.submit(draft => dispatch(saveFinish(id, draft)));

  return (
    <Sheet
      refusals={refusals}
      onDismiss={done}
      footer={
        <Row gap="sm">
          {undo && (
            <Button
              fill
              look="tonal"
              label="Undo"
              onPress={() => {
                dispatch(draftClosed({ kind: 'finish', id }));
                dispatch(applyUndo(undo));
              }}
            />
          )}
          <Button fill label="Done" onPress={done} />
        </Row>
      }
    >
      <FinishSummary facts={facts} emptiedOn={values.emptiedOn} />
      <VerdictFields {...form} />
      {facts.nextBackup && (
        <CheckRow
          label={`Open your sealed ${describeBottle(facts.nextBackup)}`}
          checked={values.openBackup}
          onChange={openBackup => change({ openBackup })}
        />
      )}
    </Sheet>
  );
}
