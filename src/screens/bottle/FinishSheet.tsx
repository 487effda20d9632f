import { useBottleFacts } from '../../components/bottle/useBottleFacts';
import { CheckRow } from '../../components/forms/CheckRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { describeBottle } from '../../domain/bottles/wording';
import type { FinishValues } from '../../domain/forms/values';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  finishEdited,
  selectFinishing,
} from '../../state/slices/finishingSlice';
import { saveFinish } from '../../state/thunks/finishing';
import { applyUndo } from '../../state/thunks/undo';
import { FinishSummary } from './components/FinishSummary';
import { VerdictFields } from './components/VerdictFields';

/** The bottle is already empty, so closing this any way but Undo keeps the answers. */
export function FinishSheet() {
  const dispatch = useAppDispatch();
  const finishing = useAppSelector(selectFinishing);
  const facts = useBottleFacts(finishing?.bottle.id ?? '');
  if (!finishing || !facts) {
    return null;
  }
  const { values, errors, refusals } = finishing;
  const change = (answers: Partial<FinishValues>) =>
    dispatch(finishEdited(answers));
  const done = () => dispatch(saveFinish());

  return (
    <Sheet
      refusals={refusals}
      onDismiss={done}
      footer={
        <Row gap="sm">
          <Button
            fill
            look="tonal"
            label="Undo"
            onPress={() => dispatch(applyUndo(finishing.undo))}
          />
          <Button fill label="Done" onPress={done} />
        </Row>
      }
    >
      <FinishSummary facts={facts} emptiedOn={values.emptiedOn} />
      <VerdictFields values={values} errors={errors} change={change} />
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
